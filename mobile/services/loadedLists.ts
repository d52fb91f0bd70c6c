import type { Page, RouteName } from '@nahstelle/contract';
import type { InfiniteData, QueryFilters } from '@tanstack/react-query';
import { queryClient } from './cache';

export interface LoadedList<T> {
  data: T[];
  total: number | undefined;
  dataUpdatedAt: number;
}

/** What the cache holds of these routes' lists, newest first. */
export function loadedLists<T>(names: RouteName[], predicate?: QueryFilters['predicate']): LoadedList<T>[] {
  return names
    .flatMap((name) => queryClient.getQueryCache().findAll({ queryKey: [name], predicate }))
    .flatMap(({ state: { data, dataUpdatedAt } }) => {
      const pages = (data as InfiniteData<Page<T> & { total?: number }> | undefined)?.pages;
      return pages ? { data: pages.flatMap(({ items }) => items), total: pages[0]?.total, dataUpdatedAt } : [];
    })
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt);
}

/** The newest row of those lists that `matches`. */
export function findLoaded<T>(names: RouteName[], matches: (row: T) => boolean): T | undefined {
  return loadedLists<T>(names)
    .flatMap(({ data }) => data)
    .find(matches);
}
