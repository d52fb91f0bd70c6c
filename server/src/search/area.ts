import { EARTH_RADIUS_KM, type Geo } from '@nahstelle/contract';
import { sql, type SQL } from 'drizzle-orm';
import { KM_PER_DEGREE, WORLD, type Box } from '../places';

export interface Circle {
  centre: Geo;
  radiusKm: number;
}

/** Where to search: what lies in both the circle and the box, borders included. With neither, everywhere. */
export interface Area {
  circle?: Circle;
  box?: Box;
}

export type Overlap = 'outside' | 'edge' | 'inside';

/** A micrometre: a point exactly on the circle stays inside however its distance was rounded. */
const ROUNDING_KM = 1e-9;
/** Cells are judged a little larger than they are, for the same reason. */
const ROUNDING_DEGREES = 1e-9;

const RADIANS = Math.PI / 180;
const haversine = (degrees: number): number => Math.sin((degrees * RADIANS) / 2) ** 2;
const cosine = (degrees: number): number => Math.cos(degrees * RADIANS);

export const intersection = (a: Box, b: Box): Box => ({
  west: Math.max(a.west, b.west),
  south: Math.max(a.south, b.south),
  east: Math.min(a.east, b.east),
  north: Math.min(a.north, b.north),
});

/** A box around the area. */
export function bounds({ circle, box = WORLD }: Area): Box {
  if (!circle) return box;
  const { lat, lng } = circle.centre;
  const high = circle.radiusKm / KM_PER_DEGREE;
  const wide = high / cosine(lat);
  return intersection(box, { west: lng - wide, south: lat - high, east: lng + wide, north: lat + high });
}

/** The least and the greatest haversine of any angle from `from` to `to`. */
function haversineSpan(from: number, to: number): [least: number, greatest: number] {
  const ends = [haversine(from), haversine(to)];
  const passes = (angle: number): boolean => from <= angle && angle <= to;
  return [passes(0) ? 0 : Math.min(...ends), passes(180) || passes(-180) ? 1 : Math.max(...ends)];
}

/** Bounds each term of the haversine formula over the whole cell, so that the verdict holds for every point in it. */
function circleOverlap({ centre, radiusKm }: Circle, { west, south, east, north }: Box): Overlap {
  const [leastLat, greatestLat] = haversineSpan(south - centre.lat, north - centre.lat);
  const [leastLng, greatestLng] = haversineSpan(west - centre.lng, east - centre.lng);
  const cosines = [cosine(south), cosine(north), ...(south < 0 && north > 0 ? [1] : [])];
  const limit = haversine(radiusKm / KM_PER_DEGREE);
  if (leastLat + cosine(centre.lat) * Math.min(...cosines) * leastLng > limit) return 'outside';
  return greatestLat + cosine(centre.lat) * Math.max(...cosines) * greatestLng <= limit ? 'inside' : 'edge';
}

function boxOverlap(box: Box, { west, south, east, north }: Box): Overlap {
  if (east < box.west || west > box.east || north < box.south || south > box.north) return 'outside';
  return west >= box.west && east <= box.east && south >= box.south && north <= box.north ? 'inside' : 'edge';
}

export function overlap({ circle, box }: Area, { west, south, east, north }: Box): Overlap {
  const slack = ROUNDING_DEGREES;
  const cell = { west: west - slack, south: south - slack, east: east + slack, north: north + slack };
  const withBox = box ? boxOverlap(box, cell) : 'inside';
  const withCircle = circle && withBox !== 'outside' ? circleOverlap(circle, cell) : 'inside';
  return withCircle === 'inside' ? withBox : withCircle;
}

/** The haversine formula for the columns `lat` and `lng`. */
export function distanceFrom({ lat, lng }: Geo): SQL {
  return sql`${sql.raw(String(2 * EARTH_RADIUS_KM))} * asin(sqrt(least(1,
    sin(radians(lat - ${lat}::float8) / 2) ^ 2
    + ${cosine(lat)}::float8 * cos(radians(lat)) * sin(radians(lng - ${lng}::float8) / 2) ^ 2)))`;
}

/** The exact check of the columns `lat` and `lng`. */
export function liesIn({ circle, box }: Area): SQL[] {
  return [
    box && sql`lat between ${box.south} and ${box.north} and lng between ${box.west} and ${box.east}`,
    circle && sql`${distanceFrom(circle.centre)} <= ${circle.radiusKm + ROUNDING_KM}`,
  ].filter((condition) => condition !== undefined);
}
