import type { Call, Page, Reply, RouteName } from '@nahstelle/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { call } from '@/services/api';
import { refresh, type Topic } from '@/services/cache';
import { showFailure } from '@/services/toast';

export type Loaded<T> = UseQueryResult<T>;

interface ReadOptions {
  enabled?: boolean;
  /** Keeps showing the last answer while the one for a new input loads. */
  keepPrevious?: boolean;
  staleTime?: number;
}

/** Each input has its own cache entry, so a slow answer to an old input never replaces a newer one. */
export function useApiQuery<N extends RouteName, T = Reply<N>>(
  name: N,
  input: Call<N>,
  { keepPrevious, ...options }: ReadOptions & { select?: (reply: Reply<N>) => T } = {}
): Loaded<T> {
  return useQuery<Reply<N>, Error, T>({
    queryKey: [name, input],
    queryFn: ({ signal }) => call(name, input, { signal }),
    placeholderData: keepPrevious ? (keepPreviousData as never) : undefined,
    ...options,
  });
}

type ListName = { [N in RouteName]: Reply<N> extends Page<unknown> ? N : never }[RouteName];
type ItemOf<N extends ListName> = Reply<N> extends Page<infer Item> ? Item : never;

export interface Paged<T> {
  /** Undefined until the first page is there. */
  data: T[] | undefined;
  total: number | undefined;
  error: Error | null;
  isFetching: boolean;
  isLoadingMore: boolean;
  dataUpdatedAt: number;
  hasMore: boolean;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

const JOIN = { cancelRefetch: false };

export function useApiList<N extends ListName>(
  name: N,
  input: Call<N>,
  { keepPrevious, ...options }: ReadOptions = {}
): Paged<ItemOf<N>> {
  const list = useInfiniteQuery({
    queryKey: [name, input],
    queryFn: async ({ pageParam, signal }) => {
      const query = { ...(input.query as object | undefined), cursor: pageParam };
      return (await call(name, input, { params: query, signal })) as Page<ItemOf<N>> & { total?: number };
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  });
  const pages = list.data?.pages;
  return {
    data: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    total: pages?.[0]?.total,
    error: list.error,
    isFetching: list.isFetching,
    isLoadingMore: list.isFetchingNextPage,
    dataUpdatedAt: list.dataUpdatedAt,
    hasMore: list.hasNextPage,
    loadMore: async () => {
      if (!list.hasNextPage || list.isPlaceholderData) return;
      // A refetch finishes first: cancelled, it would leave the earlier pages out of date.
      if (list.isRefetching) await list.refetch(JOIN);
      await list.fetchNextPage(JOIN);
    },
    refetch: list.refetch,
  };
}

export type Action<Input, Result> = UseMutationResult<Result, Error, Input>;
export type ApiAction<N extends RouteName> = Action<Call<N>, Reply<N>>;

interface WriteOptions<Result> {
  /** Refetched after success and failure alike: a refusal usually means that the screen was out of date. */
  outdates?: Topic[];
  /** A form shows the failure itself; otherwise it is a toast. */
  inForm?: boolean;
  onSuccess?: (result: Result) => unknown;
}

export function useAction<Input, Result>(
  run: (input: Input) => Promise<Result>,
  { outdates = [], inForm, onSuccess }: WriteOptions<Result> = {}
): Action<Input, Result> {
  return useMutation<Result, Error, Input>({
    mutationFn: (input: Input) => run(input),
    onSuccess,
    onError: inForm ? undefined : showFailure,
    onSettled: () => outdates.forEach((topic) => void refresh(topic)),
  });
}

export function useApiAction<N extends RouteName>(name: N, options?: WriteOptions<Reply<N>>): ApiAction<N> {
  return useAction((input: Call<N>) => call(name, input), options);
}

/** Items already at hand, as a list of one page. */
export function listOf<T>(data: T[]): Paged<T> {
  return {
    data,
    total: data.length,
    error: null,
    isFetching: false,
    isLoadingMore: false,
    dataUpdatedAt: 0,
    hasMore: false,
    loadMore: () => undefined,
    refetch: async () => undefined,
  };
}
