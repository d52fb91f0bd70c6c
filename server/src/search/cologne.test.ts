import { expect, test } from 'vitest';
import { geoOf, hasPublicData, readPublicData } from '../places/testing/public-data';
import { Random } from '../sample/random';
import { testServer } from '../testing/server';
import { bruteForce } from './testing/brute-force';
import { plant, postingAt } from './testing/plant';

const { guest, context } = await testServer();

test.runIf(hasPublicData)(
  '200 circles over the businesses of Cologne hold what a brute-force haversine finds',
  async () => {
    const random = new Random('cologne');
    const company = { id: random.id(), name: 'Musterholz GmbH' };
    const postings = readPublicData('cologne-businesses.csv').map((row) =>
      postingAt(random.id(), { id: random.id(), ...geoOf(row), company })
    );
    expect(postings).toHaveLength(3079);
    await plant(context.database, postings);

    let cutThrough = 0;
    for (let run = 0; run < 200; run++) {
      const circle = {
        lat: random.between(50.77, 51.12),
        lng: random.between(6.7, 7.25),
        radiusKm: random.between(5, 9),
      };
      const found = await guest.all('searchPostings', { query: { ...circle, limit: 100 } });
      const expected = bruteForce(postings, circle);
      expect(found.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
      cutThrough += Number(expected.length > 0 && expected.length < postings.length);
    }
    expect(cutThrough).toBeGreaterThan(150);
  }
);
