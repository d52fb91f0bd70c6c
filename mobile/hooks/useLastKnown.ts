import type { Page, RouteName } from '@nahstelle/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isTransient, queryClient } from '@/services/cache';
import type { Paged } from './api';

type Known<T> = Pick<Paged<T>, 'data' | 'total' | 'dataUpdatedAt'>;

/** Offline, a search that was never run before has no answer. The newest search that has one stands in for it. */
export function useLastKnown<T>(name: RouteName, list: Paged<T>): Known<T> | undefined {
  const needed = list.data === undefined && isTransient(list.error);
  return useMemo(() => {
    if (!needed) return undefined;
    const [newest] = queryClient
      .getQueryCache()
      .findAll({
        queryKey: [name],
        predicate: ({ queryHash, state }) => state.data !== undefined && !/"(site|company)Id"/.test(queryHash),
      })
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
    if (!newest) return undefined;
    const { pages } = newest.state.data as InfiniteData<Page<T> & { total: number }>;
    return {
      data: pages.flatMap(({ items }) => items),
      total: pages[0]?.total,
      dataUpdatedAt: newest.state.dataUpdatedAt,
    };
  }, [name, needed]);
}
