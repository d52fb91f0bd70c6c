import { EARTH_RADIUS_KM, type Geo } from '@nahstelle/contract';
import { sql, type SQL } from 'drizzle-orm';
import { GERMANY, KM_PER_DEGREE, WORLD, type Box } from '../places';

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
export const ROUNDING_KM = 1e-9;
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

/** About how far it is from the area's middle to its edge. */
export function reachKm(area: Area): number {
  const { west, south, east, north } = intersection(bounds(area), GERMANY);
  return (Math.max(0, north - south, (east - west) * cosine(north)) * KM_PER_DEGREE) / 2;
}

/** The degrees from `angle` to the nearest angle between `from` and `to`, the short way round. */
function gap(angle: number, from: number, to: number): number {
  const toMiddle = Math.abs(angle - (from + to) / 2) % 360;
  return Math.max(0, Math.min(toMiddle, 360 - toMiddle) - (to - from) / 2);
}

/** Bounds each term of the haversine formula over the whole cell, so that the verdict holds for every point in it. */
function circleOverlap({ centre: { lat, lng }, radiusKm }: Circle, { west, south, east, north }: Box): Overlap {
  const reach = radiusKm / KM_PER_DEGREE;
  const limit = haversine(reach);
  const centreCosine = cosine(lat);

  // Only the circle's own latitudes matter; else no cell that touches a pole could be ruled out.
  const leastCosine = cosine(Math.min(Math.max(-south, north), Math.abs(lat) + reach));
  const least = haversine(gap(lat, south, north)) + centreCosine * leastCosine * haversine(gap(lng, west, east));
  if (least > limit) return 'outside';

  const greatestLng = haversine(180 - gap(lng + 180, west, east));
  const greatest =
    haversine(Math.max(lat - south, north - lat)) + centreCosine * cosine(gap(0, south, north)) * greatestLng;
  return greatest <= limit ? 'inside' : 'edge';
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
