import type { RouteName } from '@nahstelle/contract';
import { useMemo } from 'react';
import { isTransient } from '@/services/cache';
import { loadedLists, type LoadedList } from '@/services/loadedLists';
import type { Paged } from './api';

/** Offline, a search that was never run before has no answer. The newest search that has one stands in for it. */
export function useLastKnown<T>(name: RouteName, list: Paged<T>): LoadedList<T> | undefined {
  const needed = list.data === undefined && isTransient(list.error);
  return useMemo(() => {
    if (!needed) return undefined;
    return loadedLists<T>([name], ({ queryHash }) => !/"(site|company)Id"/.test(queryHash))[0];
  }, [name, needed]);
}
