import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Geo, PostcodePlace } from '@nahstelle/contract';
import { paths } from '../paths';
import { nameKey } from './names';

export type LocalityRow = [name: string, lat: number, lng: number, population: number];

/** `server/data/places.json`, as `npm run data` writes it: postcodes by number, towns largest first. */
export interface PlaceFile {
  postcodes: [postcode: string, place: string, lat: number, lng: number][];
  towns: [
    name: string,
    region: string,
    lat: number,
    lng: number,
    population: number,
    postcodes: string[],
    localities: LocalityRow[],
  ][];
}

/** A municipality. */
export interface Town {
  name: string;
  region: string;
  geo: Geo;
  /** 0 where it is unknown. */
  population: number;
  postcodes: string[];
}

/** A name that people may type: a town's own, or that of a village or district in it. */
export interface Place {
  name: string;
  key: string;
  geo: Geo;
  population: number;
  town: Town;
  isTown: boolean;
}

const ENGLISH_NAMES: Record<string, string> = {
  Braunschweig: 'Brunswick',
  Hannover: 'Hanover',
  Köln: 'Cologne',
  München: 'Munich',
  Nürnberg: 'Nuremberg',
};

function once<T>(make: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= make());
}

function groupBy<T>(items: readonly T[], keysOf: (item: T) => string[]): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    for (const key of keysOf(item)) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}

const file = once(() => JSON.parse(readFileSync(join(paths.data, 'places.json'), 'utf8')) as PlaceFile);

export const listPostcodes = once((): readonly PostcodePlace[] =>
  file().postcodes.map(([postcode, place, lat, lng]) => ({ postcode, place, geo: { lat, lng } }))
);

/** Largest first. */
export const listTowns = once((): readonly Town[] =>
  file().towns.map(([name, region, lat, lng, population, postcodes]) => ({
    name,
    region,
    geo: { lat, lng },
    population,
    postcodes,
  }))
);

/** Towns before villages and districts, each largest first. */
export const listPlaces = once((): readonly Place[] => {
  const towns = listTowns().flatMap((town) => {
    const { name, geo, population } = town;
    const spellings = [name, ENGLISH_NAMES[name] ?? []].flat();
    return spellings.map((spelling) => ({ name, key: nameKey(spelling), geo, population, town, isTown: true }));
  });
  const localities = listTowns().flatMap((town, index) =>
    (file().towns[index]?.[6] ?? []).map(([name, lat, lng, population]) => {
      return { name, key: nameKey(name), geo: { lat, lng }, population, town, isTown: false };
    })
  );
  return [...towns, ...localities.sort((a, b) => b.population - a.population)];
});

const firstWord = (key: string): string => key.split(' ', 1)[0] ?? '';

const byCode = once(() => new Map(listPostcodes().map((entry) => [entry.postcode, entry])));
const townsByPostcode = once(() => groupBy(listTowns(), (town) => town.postcodes));
const placesByFirstWord = once(() => groupBy(listPlaces(), ({ key }) => [firstWord(key)]));

export const findPostcode = (code: string): PostcodePlace | undefined => byCode().get(code);

export const townsOfPostcode = (code: string): readonly Town[] => townsByPostcode().get(code) ?? [];

export const placesWithFirstWordOf = (key: string): readonly Place[] => placesByFirstWord().get(firstWord(key)) ?? [];
