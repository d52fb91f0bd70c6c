import type { Geo } from '@nahstelle/contract';

export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const WORLD: Box = { west: -180, south: -90, east: 180, north: 90 };

export const contains = ({ west, south, east, north }: Box, { lat, lng }: Geo): boolean =>
  lat >= south && lat <= north && lng >= west && lng <= east;

const ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz';
const BITS_PER_CHARACTER = 5;

/** The cells for a next bit of 0 and of 1. Bits halve longitude and latitude in turn; a border belongs to the upper. */
export function halves({ west, south, east, north }: Box, bitsSoFar: number): [lower: Box, upper: Box] {
  const [lng, lat] = [(west + east) / 2, (south + north) / 2];
  // prettier-ignore
  return bitsSoFar % 2 === 0
    ? [{ west, south, east: lng, north }, { west: lng, south, east, north }]
    : [{ west, south, east, north: lat }, { west, south: lat, east, north }];
}

export function encodeGeohash({ lat, lng }: Geo, length: number = 9): string {
  let [cell, value, hash] = [WORLD, 0, ''];
  for (let bit = 0; hash.length < length; bit++) {
    const [lower, upper] = halves(cell, bit);
    const isUpper = lat >= upper.south && lng >= upper.west;
    [cell, value] = [isUpper ? upper : lower, value * 2 + Number(isUpper)];
    if ((bit + 1) % BITS_PER_CHARACTER === 0) [hash, value] = [hash + ALPHABET[value], 0];
  }
  return hash;
}

/** The points whose geohash starts with `prefix`: its west and south borders belong to it, the other two do not. */
export function geohashCell(prefix: string): Box {
  const bits = [...prefix].map((letter) => ALPHABET.indexOf(letter).toString(2).padStart(BITS_PER_CHARACTER, '0'));
  return [...bits.join('')].reduce((cell, bit, index) => halves(cell, index)[bit === '1' ? 1 : 0], WORLD);
}
