import type { RouteName } from '@nahstelle/contract';
import { useMemo } from 'react';
import { hasCode } from '@/services/errors';
import { findLoaded } from '@/services/loadedLists';

/** A record or, while it loads, its row in the list that led to it, so that its page never opens blank. */
export function useListed<T extends { id: string }>(
  list: RouteName,
  id: string,
  { data, error }: { data: T | undefined; error: Error | null }
): T | undefined {
  const row = useMemo(() => findLoaded<T>([list], (item) => item.id === id), [list, id]);
  return hasCode(error, 'not_found', 'forbidden') ? undefined : (data ?? row);
}
