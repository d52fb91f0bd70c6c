import type { Marker } from '@nahstelle/contract';
import type { SiteMarker } from '@/stores/mapFocus';
import { boundsAround, diagonalKm, type Bounds } from './bounds';

/** Closer than this, markers still overlap at the deepest zoom. */
const INSEPARABLE_KM = 0.12;

export function isSite(marker: Marker): marker is SiteMarker {
  return marker.siteId !== undefined;
}

export function markerKey(marker: Marker): string {
  return marker.siteId ?? `${marker.lat},${marker.lng}`;
}

/** Stays the same while a cluster keeps its members, however often the index is rebuilt. */
export function clusterKey(members: Marker[]): string {
  return `${members.map(markerKey).sort()[0]}+${members.length}`;
}

export function postingsIn(members: Marker[]): number {
  return members.reduce((sum, { count }) => sum + count, 0);
}

export function loneSite(members: Marker[]): SiteMarker | undefined {
  const [first] = members;
  return first && members.length === 1 && isSite(first) ? first : undefined;
}

export type TapOutcome = { selected: SiteMarker } | { stack: SiteMarker[] } | { zoomTo: Bounds };

/** What a tap on a marker or a cluster does. */
export function tapOutcome(members: Marker[], viewport: Bounds): TapOutcome {
  const selected = loneSite(members);
  if (selected) return { selected };
  // The server's groups do not say how far they reach, so leave room around them.
  if (!members.every(isSite)) return { zoomTo: boundsAround(members, diagonalKm(viewport) / 16) };
  const spreadKm = diagonalKm(boundsAround(members, 0));
  return spreadKm < INSEPARABLE_KM ? { stack: members } : { zoomTo: boundsAround(members, spreadKm / 8) };
}
