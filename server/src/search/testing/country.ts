// Seeded postings in the places where a search goes wrong, and searches that go there.
import {
  distanceKm,
  employmentTypes,
  industries,
  languageCodes,
  languageLevels,
  postingStatuses,
  qualifications,
  type Geo,
} from '@nahstelle/contract';
import fc from 'fast-check';
import { encodeGeohash, geohashCell } from '../../places';
import { Random } from '../../sample/random';
import { postingAt } from './plant';

const random = new Random('country');
const times = <T>(count: number, make: () => T): T[] => Array.from({ length: count }, make);

const COLOGNE = { lat: 50.938, lng: 6.957 };
/** Four 2-character cells meet here. */
const CORNER = { lat: 50.625, lng: 11.25 };

const around = ({ lat, lng }: Geo, degrees: number): Geo => ({
  lat: lat + random.between(-degrees, degrees),
  lng: lng + random.between(-degrees, degrees),
});

function onCellBorder(geo: Geo): Geo {
  const { south, west } = geohashCell(encodeGeohash(geo, random.pick([3, 4, 5, 6, 7, 10])));
  return random.pick([
    { ...geo, lat: south },
    { ...geo, lng: west },
    { lat: south, lng: west },
  ]);
}

const points = [
  ...times(800, () => around(COLOGNE, 0.2)),
  ...times(400, () => around({ lat: 51, lng: 10.4 }, 3.9)),
  ...times(100, () => around(CORNER, 0.1)),
  ...times(200, () => onCellBorder(around(random.pick([COLOGNE, CORNER]), 0.5))),
  ...times(20, () => random.pick([COLOGNE, CORNER])),
];

const names = ['Musterholz GmbH', 'Beispiel Bau AG', 'Probe & Partner', 'Pflegedienst Platzhalter'];
const titles = ['Tischler/in', 'Softwareentwickler/in', 'Bauelektriker 100%', 'Pflegefachkraft', 'IT-Kaufmann', 'Koch'];
const words = ['tischler', 'ENTWICKLER', 'elektriker', 'bau', 'pflege', 'it', 'e', '%', 'gmbh', 'holz', 'nirgends'];
const years = [0, 0.1, 1, 2.5, 5];
const salaries = [0, 900, 1100, 3000, 100_000];
const days = ['2027-07-31', '2027-08-01', '2028-02-01'];
const codes = ['de', 'de', 'en', 'tr', languageCodes.at(-1)!] as const;

const companies = times(40, () => ({ id: random.id(), name: random.pick(names) }));
export const sites = points.map((geo) => ({ ...geo, id: random.id(), company: random.pick(companies, 3) }));

export const postings = [...sites, ...times(2000, () => random.pick(sites, 2))].map((site) => {
  const [low, high] = times(2, () => random.pick(salaries)).sort((a, b) => a - b);
  const needed = new Set(times(random.pick([0, 1, 1, 2]), () => random.pick(codes)));
  return postingAt(random.id(), site, {
    title: random.pick(titles),
    type: random.pick(employmentTypes),
    industry: random.pick(industries, 2),
    status: random.chance(0.85) ? 'published' : random.pick(postingStatuses),
    min_experience_years: random.pick(years, 2),
    salary_min: random.chance(0.6) ? low : null,
    salary_max: random.chance(0.6) ? high : null,
    required_qualification: random.pick(qualifications, 2),
    languages: [...needed].map((code) => ({ code, level: random.pick(languageLevels) })),
    remote_possible: random.chance(0.5),
    start_date: random.pick([null, ...days]),
    published_at: new Date(Date.UTC(2027, 0, 1) + Math.floor(random.between(0, 300))).toISOString(),
  });
});

const sometimes = <T>(arbitrary: fc.Arbitrary<T>, outOf: number) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: outOf - 1 }, { arbitrary, weight: 1 });
const anyOf = <T>(values: readonly T[]) => fc.noBias(fc.constantFrom(...values));
const someOf = <T>(values: readonly T[], maxLength: number) => fc.array(anyOf(values), { minLength: 1, maxLength });
const between = (min: number, max: number) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((thousandths) => thousandths / 1000);

export const filters = fc.record({
  q: sometimes(
    someOf(words, 2).map((chosen) => chosen.join(' ')),
    4
  ),
  types: sometimes(someOf(employmentTypes, 3), 4),
  industries: sometimes(someOf(industries, 10), 4),
  minExperience: sometimes(anyOf(years), 5),
  minSalary: sometimes(anyOf(salaries), 5),
  includeUnknownSalary: sometimes(fc.boolean(), 5),
  qualification: sometimes(anyOf(qualifications), 5),
  languages: sometimes(
    someOf(
      codes.flatMap((code) => [code, ...languageLevels.map((level) => `${code}:${level}`)]),
      4
    ),
    5
  ),
  remote: sometimes(fc.boolean(), 5),
  startFrom: sometimes(anyOf(days), 5),
});

/** Circles, viewports, prefixes and ids that have one site inside them, outside them or exactly on their border. */
export const places = anyOf(sites).chain((site) => {
  const near = (degrees: number) =>
    fc.record({
      lat: between(-degrees, degrees).map((north) => site.lat + north),
      lng: between(-degrees, degrees).map((east) => site.lng + east),
    });
  const touching = near(1)
    .map((centre) => ({ ...centre, radiusKm: distanceKm(centre, site) }))
    .filter(({ radiusKm }) => radiusKm >= 5);
  const free = fc.tuple(near(0.2), fc.oneof(between(5, 30), between(5, 200), fc.constant(undefined)));
  const circle = fc.oneof(
    { arbitrary: touching, weight: 2 },
    { arbitrary: free.map(([centre, radiusKm]) => ({ ...centre, radiusKm })), weight: 3 },
    { arbitrary: fc.constant({}), weight: 1 }
  );
  const reach = anyOf([0, 0.001, 0.05, 0.3, 2, 30]);
  const others = fc.record({
    bbox: sometimes(
      fc
        .tuple(reach, reach, reach, reach)
        .map(([west, south, east, north]) => [site.lng - west, site.lat - south, site.lng + east, site.lat + north]),
      2
    ),
    geohash: sometimes(
      fc.integer({ min: 1, max: 12 }).map((length) => encodeGeohash(site, length)),
      8
    ),
    companyId: sometimes(fc.constant(site.company.id), 12),
    siteId: sometimes(fc.constant(site.id), 20),
  });
  return fc.tuple(circle, others).map(([first, second]) => ({ ...first, ...second }));
});
