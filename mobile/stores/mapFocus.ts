import type { Marker } from '@nahstelle/contract';
import { create } from 'zustand';

export type SiteMarker = Marker & { siteId: string; companyId: string };

interface MapFocus {
  /** The companies of a cluster that cannot split. */
  stack: SiteMarker[] | null;
  selected: SiteMarker | null;
  pointedSiteIds: string[];
}

/** Markers and cards subscribe one by one, so that a tap neither rebuilds the clusters nor redraws the others. */
export const useMapFocus = create<MapFocus>(() => ({ stack: null, selected: null, pointedSiteIds: [] }));

export function clearMapFocus(): void {
  useMapFocus.setState({ stack: null, selected: null });
}

export function pointAt(pointedSiteIds: string[]): void {
  useMapFocus.setState({ pointedSiteIds });
}

export function useHasSelection(): boolean {
  return useMapFocus(({ selected, stack }) => Boolean(selected ?? stack));
}
