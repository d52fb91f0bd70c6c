import { distanceKm } from '@nahstelle/contract';
import { describe, expect, test } from 'vitest';
import { testServer } from '../testing/server';
import { contains } from './geohash';
import { GERMANY, nearestPostcode, postcodeAreasWithin } from './postcodes';
import { findPostcode, listPostcodes, listTowns, townsOfPostcode } from './table';
import { geoOf, hasPublicData, quantile, readPublicData } from './testing/public-data';

const { guest } = await testServer();
const english = { 'accept-language': 'en' };
const suggest = async (q: string) => (await guest.ok('suggestPlaces', { query: { q } })).items;

describe('a postcode', () => {
  test('keeps its leading zero, and needs five digits', async () => {
    expect(await guest.ok('getPostcode', { params: { code: '01097' } })).toMatchObject({
      postcode: '01097',
      place: 'Dresden',
    });
    expect(await guest.faults('getPostcode', { params: { code: '1097' }, headers: english })).toEqual({
      code: 'A postcode has five digits.',
    });
  });

  test('that is unknown says so, also as the centre of a search', async () => {
    expect(await guest.outcome('getPostcode', { params: { code: '00000' } })).toBe('404 postcode_unknown');
    expect(await suggest('00000')).toEqual([]);
    expect(await guest.faults('getMarkers', { query: { postcode: '00000' }, headers: english })).toEqual({
      postcode: 'This postcode is unknown.',
    });
  });

  test.each([' 50667 ', 'D-50667', '50667 Köln'])('is read from %j', async (typed) => {
    const cologne = { postcode: '50667', place: 'Köln' };
    expect(await guest.ok('getPostcode', { params: { code: typed } })).toMatchObject(cologne);
    expect(await suggest(typed)).toMatchObject([cologne]);
  });

  test('is suggested from its first digits', async () => {
    expect((await suggest('5066')).map(({ postcode }) => postcode)).toEqual(['50667', '50668']);
  });
});

describe('a town', () => {
  test.each([
    ['Köln', 'Köln'],
    ['koeln', 'Köln'],
    ['KOLN', 'Köln'],
    ['Ko\u0308ln', 'Köln'],
    ['Cologne', 'Köln'],
    ['Köln-Ehrenfeld', 'Köln'],
    ['Köln Deutz', 'Deutz'],
    ['münch', 'München'],
    ['giessen', 'Gießen'],
    ['Frankfurt/Oder', 'Frankfurt (Oder)'],
    ['Frankfurt a. M.', 'Frankfurt am Main'],
    ['St. Augustin', 'Sankt Augustin'],
    ['gladbach', 'Bergisch Gladbach'],
  ])('typed as %j is first %s', async (typed, place) => {
    expect((await suggest(typed))[0]).toMatchObject({ place, postcode: null });
  });

  test('with namesakes is a choice that can be told apart', async () => {
    const choices = (await suggest('Neustadt')).map(({ place, region }) => `${place}, ${region}`);
    expect(choices).toContain('Neustadt an der Weinstraße, Rheinland-Pfalz');
    expect(choices).toContain('Neustadt in Holstein, Schleswig-Holstein');
    expect(new Set(choices).size).toBe(choices.length);
  });

  test.each(['Xyzzy', '%', '.*', '__proto__'])('%j is nowhere', async (typed) => {
    expect(await suggest(typed)).toEqual([]);
  });
});

test('a position has a nearest postcode in Germany, and none abroad', async () => {
  expect(await guest.ok('getNearestPlace', { query: { lat: 50.94, lng: 6.955 } })).toMatchObject({ postcode: '50667' });
  expect(await guest.outcome('getNearestPlace', { query: { lat: 48.857, lng: 2.351 } })).toBe('404 not_found');
});

test('an area is within a radius when any of its postcodes is', () => {
  const centre = findPostcode('50667')!.geo;
  for (const radiusKm of [5, 25, 200]) {
    const inside = listPostcodes().filter(({ geo }) => distanceKm(centre, geo) <= radiusKm);
    expect(new Set(postcodeAreasWithin(centre, radiusKm))).toEqual(
      new Set(inside.map(({ postcode }) => postcode.slice(0, 2)))
    );
  }
});

describe('the bundled table', () => {
  test('gives every postcode a town and every town a postcode, all in Germany', () => {
    expect(
      listPostcodes().filter(({ postcode, geo }) => !townsOfPostcode(postcode).length || !contains(GERMANY, geo))
    ).toEqual([]);
    expect(listTowns().filter(({ postcodes }) => !postcodes.length || !postcodes.every(findPostcode))).toEqual([]);
  });

  test.runIf(hasPublicData)('has at least 8,160 of the reference postcodes, within 3 km at p95', () => {
    const errors = readPublicData('postcodes-reference.csv').flatMap((row) => {
      const entry = findPostcode(row.postcode);
      return entry ? distanceKm(entry.geo, geoOf(row)) : [];
    });
    expect(errors.length).toBeGreaterThanOrEqual(8160);
    expect(quantile(errors, 0.95)).toBeLessThanOrEqual(3);
  });

  test.runIf(hasPublicData)('knows a postcode near every reference point', () => {
    expect(readPublicData('postcodes-reference.csv').filter((row) => !nearestPostcode(geoOf(row)))).toEqual([]);
  });
});

test('a city is meant by its name, and only a name that similar towns share asks for a choice', async () => {
  const ask = (q: string) => guest.ok('suggestPlaces', { query: { q } });
  for (const { name } of listTowns().filter(({ population }) => population >= 150_000)) {
    const { items, isAmbiguous } = await ask(name);
    // These two share their name with towns of over 10,000.
    expect([items[0].place, isAmbiguous]).toEqual([name, ['Münster', 'Hagen'].includes(name)]);
  }
  for (const name of ['Neustadt', 'Frankfurt']) expect((await ask(name)).isAmbiguous, name).toBe(true);
});
