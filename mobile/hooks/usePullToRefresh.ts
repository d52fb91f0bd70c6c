import { useState } from 'react';

/** The spinner shows for a pull only, not for refetches in the background. */
export function usePullToRefresh(refetch: (() => Promise<unknown>) | undefined): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    void Promise.resolve(refetch?.()).finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
