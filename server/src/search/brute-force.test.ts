import { distanceKm, limits } from '@nahstelle/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testServer } from '../testing/server';
import { bruteForce } from './testing/brute-force';
import { filters, places, postings } from './testing/country';
import { plant } from './testing/plant';

const { guest, context } = await testServer();
await plant(context.database, postings);

const searches = fc
  .tuple(places, fc.oneof({ arbitrary: fc.constant({}), weight: 1 }, { arbitrary: filters, weight: 4 }))
  .map(([place, filter]) => ({ ...place, ...filter }));
const sorts = fc.constantFrom(undefined, 'distance', 'newest');

const compare = (a, b) => Number(a > b) - Number(a < b);

function expectedIds(query) {
  const byDistance = (a, b) => distanceKm(query, a.site) - distanceKm(query, b.site) || compare(a.id, b.id);
  const byDate = (a, b) => compare(b.published_at, a.published_at) || compare(b.id, a.id);
  const order = query.lat !== undefined && query.sort !== 'newest' ? byDistance : byDate;
  return bruteForce(postings, query)
    .sort(order)
    .map(({ id }) => id);
}

test('the first page and the total are those of a brute-force filter', async () => {
  await fc.assert(
    fc.asyncProperty(searches, sorts, async ({ bbox, ...search }, sort) => {
      const query = { ...search, sort };
      const ids = expectedIds(query);
      const { items, total, nextCursor } = await guest.ok('searchPostings', { query });
      expect(items.map(({ id }) => id)).toEqual(ids.slice(0, limits.pageDefault));
      expect([total, nextCursor !== null]).toEqual([ids.length, ids.length > limits.pageDefault]);
      expect(await guest.ok('countPostings', { query: search })).toEqual({ total });
    }),
    { seed: 1, numRuns: 200 }
  );
});

test('paging drops and repeats nothing, in either order', async () => {
  await fc.assert(
    fc.asyncProperty(searches, sorts, async ({ bbox, ...search }, sort) => {
      const ids = expectedIds({ ...search, sort });
      const query = { ...search, sort, limit: Math.min(limits.pageMax, Math.ceil(ids.length / 7) || 1) };
      expect((await guest.all('searchPostings', { query })).map(({ id }) => id)).toEqual(ids);
    }),
    { seed: 2, numRuns: 40 }
  );
});

test('markers are the matching sites, grouped past the limit, with exact counts', async () => {
  let grouped = 0;
  await fc.assert(
    fc.asyncProperty(searches, async (query) => {
      const matches = bruteForce(postings, query);
      const expected = new Map();
      for (const { site } of matches)
        expected.set(site.id, { ...site, count: (expected.get(site.id)?.count ?? 0) + 1 });
      const { markers, total } = await guest.ok('getMarkers', { query });

      expect([total, markers.reduce((sum, { count }) => sum + count, 0)]).toEqual([matches.length, matches.length]);
      expect(markers.length).toBeLessThanOrEqual(limits.markers);
      const single = markers.filter(({ siteId }) => siteId);
      const isRight = ({ siteId, companyId, name, count, ...geo }) => {
        const site = expected.get(siteId);
        const { company } = site ?? {};
        return (
          count === site?.count && companyId === company.id && name === company.name && distanceKm(geo, site) < 1e-4
        );
      };
      expect(single.filter((marker) => !isRight(marker))).toEqual([]);
      expect(new Set(single.map(({ siteId }) => siteId)).size).toBe(single.length);
      if (expected.size <= limits.markers) return void expect(single.length).toBe(expected.size);

      grouped++;
      const stray = markers.filter((marker) => !matches.some(({ site }) => distanceKm(marker, site) < 40));
      expect(stray).toEqual([]);
    }),
    { seed: 3, numRuns: 300 }
  );
  expect(grouped).toBeGreaterThan(20);
});

test('a group keeps its place and count while the viewport pans', async () => {
  const at = async (west) =>
    (await guest.ok('getMarkers', { query: { bbox: [west, 50.4, west + 1.6, 51.5] } })).markers;
  const inMiddle = ({ lng }) => lng > 6.6 && lng < 7.3;
  const before = (await at(6.1)).filter(inMiddle);
  expect(before.filter(({ siteId }) => !siteId).length).toBeGreaterThan(10);
  expect((await at(6.2)).filter(inMiddle)).toEqual(before);
});
