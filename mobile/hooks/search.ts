import type { Marker, PostingSummary, Reply, SearchHint, SearchParams, Sent } from '@nahstelle/contract';
import { useMemo, useState } from 'react';
import { useSearchStore, type Centre } from '@/stores/search';
import { snapOutwards, type Bounds } from '@/utils/bounds';
import { searchParams } from '@/utils/filters';
import { isSite, markerKey } from '@/utils/markers';
import { useApiList, useApiQuery, type Paged } from './api';
import { useDebounced } from './useDebounced';
import { useLastKnown } from './useLastKnown';

const NO_MARKERS: Marker[] = [];

/** The one search behind markers, sheet and list. */
export function useSearchParams(centre: Centre | undefined): SearchParams {
  const filters = useSearchStore((search) => search.filters);
  const q = useDebounced(useSearchStore((search) => search.q));
  const geo = centre?.geo;
  return useMemo(() => searchParams(filters, geo, q), [filters, geo, q]);
}

export function useSearchResults(
  query: Sent<'searchPostings', 'query'>,
  { enabled = true } = {}
): Paged<PostingSummary> {
  const results = useApiList('searchPostings', { query }, { enabled, keepPrevious: true });
  return { ...results, ...useLastKnown('searchPostings', results) };
}

/** The postings of one site or company. Never shows another's while it loads. */
export const usePostingsOf = (query: Sent<'searchPostings', 'query'>): Paged<PostingSummary> =>
  useApiList('searchPostings', { query });

export function useResultCount(query: SearchParams, { enabled }: { enabled: boolean }): number | undefined {
  return useApiQuery('countPostings', { query }, { enabled, keepPrevious: true }).data?.total;
}

export function useSearchHints(query: SearchParams): SearchHint[] | undefined {
  return useApiQuery('getSearchHints', { query }).data?.hints;
}

const inStableOrder = ({ markers }: Reply<'getMarkers'>): Marker[] =>
  [...markers].sort((a, b) => (markerKey(a) < markerKey(b) ? -1 : 1));

/**
 * The markers of the whole search. Only when the server had to group them are those of the viewport fetched.
 * The array keeps its identity while its content does, so that a pan does not rebuild the clusters.
 */
export function useMarkers(
  query: SearchParams,
  viewport: Bounds | undefined,
  { enabled }: { enabled: boolean }
): Marker[] {
  const options = { keepPrevious: true, select: inStableOrder, enabled };
  const whole = useApiQuery('getMarkers', { query }, options);
  const grouped = whole.data !== undefined && !whole.data.every(isSite);
  const bbox = grouped && viewport ? snapOutwards(viewport).join(',') : undefined;
  const visible = useApiQuery('getMarkers', { query: { ...query, bbox } }, options);
  // Offline, the last markers stay, like the last results.
  const [shown, setShown] = useState(NO_MARKERS);
  const markers = visible.data ?? whole.data ?? shown;
  if (markers !== shown) setShown(markers);
  return markers;
}
