import { distanceKm, EARTH_RADIUS_KM, type Geo, type PostcodePlace } from '@nahstelle/contract';
import { invalid } from '../platform/errors';
import type { Box } from './geohash';
import { findPostcode, listPostcodes } from './table';

export const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

/** Germany, with room for a pin set beyond the border. */
export const GERMANY: Box = { west: 5.4, south: 47, east: 15.5, north: 55.4 };

/** No spot in Germany is further than this from a postcode's centre. */
const NEAR_KM = 20;

export function requirePostcode(code: string, field: string = 'postcode'): PostcodePlace {
  const entry = findPostcode(code);
  if (!entry) throw invalid(field, 'postcode_unknown');
  return entry;
}

/** A search's centre: its position if it has one, else its postcode's centre. */
export function resolveCentre({ lat, lng, postcode }: Partial<Geo> & { postcode?: string }): Geo | undefined {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  return postcode === undefined ? undefined : requirePostcode(postcode).geo;
}

function postcodesWithin(centre: Geo, radiusKm: number): PostcodePlace[] {
  const degrees = (radiusKm + 1) / KM_PER_DEGREE;
  return listPostcodes().filter(
    ({ geo }) => Math.abs(geo.lat - centre.lat) <= degrees && distanceKm(centre, geo) <= radiusKm
  );
}

export function nearestOf(geo: Geo, entries: readonly PostcodePlace[]): PostcodePlace | undefined {
  return entries.toSorted((a, b) => distanceKm(geo, a.geo) - distanceKm(geo, b.geo))[0];
}

/** Undefined for a position away from Germany. */
export const nearestPostcode = (geo: Geo): PostcodePlace | undefined => nearestOf(geo, postcodesWithin(geo, NEAR_KM));

/** The two-digit areas that have any postcode in the circle. */
export function postcodeAreasWithin(centre: Geo, radiusKm: number): string[] {
  return [...new Set(postcodesWithin(centre, radiusKm).map(({ postcode }) => postcode.slice(0, 2)))];
}
