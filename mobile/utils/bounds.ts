import { distanceKm, EARTH_RADIUS_KM, type Geo } from '@nahstelle/contract';

export type Bounds = [west: number, south: number, east: number, north: number];

export const GERMANY: Bounds = [5.8, 47.2, 15.1, 55.1];

const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

/** The box around the points, with a margin on every side. */
export function boundsAround(points: Geo[], marginKm: number): Bounds {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  const north = Math.max(...lats);
  const dLat = marginKm / KM_PER_DEGREE;
  const dLng = dLat / Math.cos((north * Math.PI) / 180);
  return [Math.min(...lngs) - dLng, Math.min(...lats) - dLat, Math.max(...lngs) + dLng, north + dLat];
}

export function contains([west, south, east, north]: Bounds, { lat, lng }: Geo): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

export function middleOf([west, south, east, north]: Bounds): Geo {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function diagonalKm([west, south, east, north]: Bounds): number {
  return distanceKm({ lat: south, lng: west }, { lat: north, lng: east });
}

/** Grows a viewport outwards to a grid of about half its size, so that small pans ask for the same box. */
export function snapOutwards([west, south, east, north]: Bounds): Bounds {
  const step = 2 ** Math.floor(Math.log2(Math.max(east - west, 1e-4) / 2));
  const down = (value: number, limit: number): number => Math.max(Math.floor(value / step) * step, -limit);
  const up = (value: number, limit: number): number => Math.min(Math.ceil(value / step) * step, limit);
  return [down(west, 180), down(south, 90), up(east, 180), up(north, 90)];
}

/** About 100 m: enough to search from, too coarse to name a house. */
export function coarse({ lat, lng }: Geo): Geo {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

/** Where to pan so that a point stays in sight when the viewport's lowest `share` is covered. Undefined if it does. */
export function panToUncover({ lat }: Geo, viewport: Bounds, share: number): Geo | undefined {
  const [, south, , north] = viewport;
  const height = north - south;
  if (!share || lat > south + (share + 0.08) * height) return undefined;
  return { ...middleOf(viewport), lat: lat - (share / 2) * height };
}
