import type { Page, RouteName } from '@nahstelle/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryClient } from '@/services/cache';
import { hasCode } from '@/services/errors';

/** A record or, while it loads, its row in the list that led to it, so that its page never opens blank. */
export function useListed<T extends { id: string }>(
  list: RouteName,
  id: string,
  { data, error }: { data: T | undefined; error: Error | null }
): T | undefined {
  const row = useMemo(
    () =>
      queryClient
        .getQueryCache()
        .findAll({ queryKey: [list] })
        .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        .flatMap(({ state }) => (state.data as InfiniteData<Page<T>> | undefined)?.pages ?? [])
        .flatMap(({ items }) => items)
        .find((item) => item.id === id),
    [list, id]
  );
  return hasCode(error, 'not_found', 'forbidden') ? undefined : (data ?? row);
}
