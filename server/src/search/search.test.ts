import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { containsWords, findPostcode, KM_PER_DEGREE } from '../places';
import { rows } from '../platform/database';
import { newRecruiter, publish } from '../testing/people';
import { testServer } from '../testing/server';

const server = await testServer();
const { guest } = server;
const titles = async (query) => (await guest.all('searchPostings', { query })).map(({ title }) => title).sort();
const markers = async (query) => (await guest.ok('getMarkers', { query })).markers;

describe('text as typed', async () => {
  const recruiter = await newRecruiter(server, { name: 'Müller & Söhne' });
  const all = [
    'Bäcker/in',
    'Softwareentwickler',
    'Videoentwickler',
    '100% Einsatz',
    '1000 Ideen',
    'Straßenbauer',
    'Café-Leitung',
    'C++_Profi',
    'CAD\\CAM',
    'Œnologe',
    'Повар',
  ];
  for (const title of all) await publish(recruiter, { title, address: 'Musterweg 1, 01097 Dresden' });

  test.each([
    ...['baecker', 'BÄCKER', 'backer', 'Ba\u0308cker', ' bäcker  mueller ', 'r/i'].map((q) => [q, ['Bäcker/in']]),
    ['entwickler', ['Softwareentwickler', 'Videoentwickler']],
    ['entwickler soft', ['Softwareentwickler']],
    ['100%', ['100% Einsatz']],
    ['%', ['100% Einsatz']],
    ['_', ['C++_Profi']],
    ['c++', ['C++_Profi']],
    ['\\', ['CAD\\CAM']],
    ...['strassenbauer', 'STRAẞENBAUER'].map((q) => [q, ['Straßenbauer']]),
    ['cafe', ['Café-Leitung']],
    ['œnologe', ['Œnologe']],
    ['повар', ['Повар']],
    ['soehne', all],
    ['', all],
    ['bäcker entwickler', []],
    ["'; --", []],
  ])('%j finds %j, near and far', async (q, expected) => {
    for (const place of [
      { postcode: '01097' },
      { postcode: '01097', radiusKm: 200 },
      { companyId: recruiter.companyId },
    ]) {
      expect(await titles({ q, ...place })).toEqual(expected.toSorted());
    }
  });

  test('any part of a text finds it, in any case', async () => {
    const letters = fc.array(fc.constantFrom(...'aeouäöüsßéİıłçΣςж%_\\ -'), { minLength: 1, maxLength: 5 });
    const piece = letters.map((chosen) => chosen.join(''));
    await fc.assert(
      fc.asyncProperty(piece, piece, piece, async (before, part, after) => {
        const isFound = containsWords(sql`${before + part + after}`, part.toUpperCase());
        expect(await rows(server.db, sql`select ${isFound} as found`)).toEqual([{ found: true }]);
      }),
      { seed: 1, numRuns: 500 }
    );
  });

  test('finds the longest title of a company with the longest name', async () => {
    const letters = (length, from) => String.fromCodePoint(...Array.from({ length }, (_, index) => from + index * 41));
    const title = `${'aeoeue'.repeat(20)}${letters(40, 0xac01)}`;
    await publish(await newRecruiter(server, { name: letters(120, 0xb001) }), { title, address: '24103 Kiel' });
    expect(await titles({ q: letters(40, 0xac01), postcode: '24103' })).toEqual([title]);
  });
});

test('three firms at one address are three markers at one point, each with its postings', async () => {
  const names = ['Erste GmbH', 'Zweite GmbH', 'Dritte GmbH'];
  for (const name of names) {
    await publish(await newRecruiter(server, { name }), { title: name, address: 'Musterweg 1, 80331 München' });
  }
  const found = await markers({ postcode: '80331' });
  expect(found.map(({ name }) => name).sort()).toEqual(names.sort());
  for (const { siteId, name, lat, lng } of found) {
    expect({ lat, lng }).toEqual(findPostcode('80331')!.geo);
    expect(await titles({ siteId })).toEqual([name]);
  }
});

test('one firm in Köln and Bonn is two markers and one company page', async () => {
  const recruiter = await newRecruiter(server);
  const { companyId } = recruiter;
  for (const address of ['Venloer Str. 12a, 50672 Köln', '50672 Köln, Venloer Strasse 12A', 'Markt 1, 53111 Bonn']) {
    await publish(recruiter, { address });
  }
  const found = (await markers({ postcode: '50667', radiusKm: 50 })).sort((a, b) => b.lat - a.lat);
  expect(found).toMatchObject([
    { companyId, count: 2 },
    { companyId, count: 1 },
  ]);
  const { sites } = await guest.ok('getCompany', { id: companyId });
  expect(sites.map(({ id }) => id).sort()).toEqual(found.map(({ siteId }) => siteId).sort());
});

describe('around Freiburg', async () => {
  const centre = findPostcode('79098')!.geo;
  const recruiter = await newRecruiter(server);
  for (const [km, town] of [
    [10, 'Denzlingen'],
    [30, 'Ettenheim'],
    [80, 'Rheinmünster'],
  ]) {
    const geo = { ...centre, lat: centre.lat + km / KM_PER_DEGREE };
    await publish(recruiter, { title: `${km} km`, address: `Musterweg 1, ${town}`, geo, salaryMin: 1000 });
  }
  const hints = async (query) => (await guest.ok('getSearchHints', { query: { ...centre, ...query } })).hints;

  test('the radius is 25 km unless given, and each result says how far it is', async () => {
    const { items } = await guest.ok('searchPostings', { query: { postcode: '79098', types: 'apprenticeship' } });
    const company = { id: recruiter.companyId, name: 'Musterholz GmbH' };
    expect(items).toMatchObject([{ title: '10 km', distanceKm: expect.closeTo(10, 6), company }]);
  });

  test('a posting exactly on the circle is inside', async () => {
    expect(await titles({ ...centre, radiusKm: 30 })).toEqual(['10 km', '30 km']);
    expect(await titles({ ...centre, radiusKm: 29.99999 })).toEqual(['10 km']);
  });

  test('an empty search is told the smallest radius, and each filter, that would find something', async () => {
    expect(await hints({ q: '30' })).toEqual([
      { change: 'radiusKm', radiusKm: 50, total: 1 },
      { change: 'q', total: 1 },
    ]);
    expect(await hints({ radiusKm: 100, minSalary: 1001, industries: 'crafts' })).toEqual([
      { change: 'minSalary', total: 3 },
    ]);
  });

  test('there is no hint where something is found, or where no single change helps', async () => {
    expect(await hints({})).toEqual([]);
    expect(await hints({ types: 'skilled', remote: true })).toEqual([]);
  });
});

describe('a 400 names the field', () => {
  const centre = { lat: 50.9, lng: 6.9 };
  test.each([
    ['radiusKm', 4.9],
    ['radiusKm', 201],
    ['radiusKm', 'far'],
    ['lat', 91],
    ['lng', -181],
    ['lat', 'NaN'],
    ['lng', undefined],
    ['postcode', '1097'],
    ['geohash', 'u1a'],
    ['geohash', 'u'.repeat(13)],
    ['q', 'x'.repeat(101)],
    ['q', 'a\0b'],
    ['types', 'skilled,boss'],
    ['industries', 'mining'],
    ['minExperience', -1],
    ['minSalary', 100_001],
    ['includeUnknownSalary', 'maybe'],
    ['qualification', 'phd'],
    ['languages', 'xx'],
    ['languages', 'de:Z9'],
    ['remote', 'yes'],
    ['startFrom', '2027-02-30'],
    ['companyId', 'a b'],
    ['siteId', '%'],
  ])('%s=%j', async (name, value) => {
    for (const route of ['searchPostings', 'getMarkers', 'countPostings', 'getSearchHints'] as const) {
      const faults = await guest.faults(route, { query: { ...centre, [name]: value } });
      expect(Object.keys(faults)).toEqual([name]);
    }
  });

  test.each([
    ['searchPostings', 'sort', 'salary'],
    ['searchPostings', 'limit', 101],
    ['searchPostings', 'cursor', 'nonsense'],
    ['getMarkers', 'bbox', '6,50,7'],
    ['getMarkers', 'bbox', '7,50,6,51'],
    ['getMarkers', 'bbox', '6,50,7,91'],
    ['getMarkers', 'bbox', '6,50,x,51'],
  ])('%s with %s=%j', async (route, name, value) => {
    expect(Object.keys(await guest.faults(route, { query: { ...centre, [name]: value } }))).toEqual([name]);
  });
});
