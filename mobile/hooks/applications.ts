import { limits } from '@nahstelle/contract';
import type {
  Application,
  ApplicationCounts,
  ApplicationMove,
  ApplicationSummary,
  Call,
  ListedInterview,
  Reply,
  Sent,
  Task,
} from '@nahstelle/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { call } from '@/services/api';
import { queryClient, refresh } from '@/services/cache';
import { AppError, hasCode } from '@/services/errors';
import { useReadNotices } from './account';
import {
  useAction,
  useApiAction,
  useApiList,
  useApiQuery,
  type Action,
  type ApiAction,
  type Loaded,
  type Paged,
} from './api';
import { useListed } from './useListed';
import { useText } from './useText';

export type ApplicationsQuery = Sent<'listApplications', 'query'>;
export type ApplicationFilters = Sent<'countApplications', 'query'>;

// A covered screen fetches nothing, and catches up when it shows again: a move would else reload every lane behind it.

export const useApplications = (query: ApplicationsQuery, { enabled = true } = {}): Paged<ApplicationSummary> =>
  useApiList('listApplications', { query }, { enabled: useIsFocused() && enabled, keepPrevious: true });
export const useLoadedCounts = (query: ApplicationFilters = {}): Loaded<ApplicationCounts> =>
  useApiQuery('countApplications', { query }, { enabled: useIsFocused(), keepPrevious: true });
export const useApplicationCounts = (query?: ApplicationFilters): ApplicationCounts | undefined =>
  useLoadedCounts(query).data;
export const useTasks = (): Paged<Task> =>
  useApiList('listTasks', { query: { limit: limits.pageMax } }, { enabled: useIsFocused() });
export const useInterviews = (query: Sent<'listInterviews', 'query'> = {}): Paged<ListedInterview> =>
  useApiList('listInterviews', { query }, { enabled: useIsFocused() });

/** Looking at an application reads its notices. Until it has loaded, `summary` is its row in a list. */
export function useApplication(id: string): { source: Loaded<Application>; summary: ApplicationSummary | undefined } {
  const source = useApiQuery('getApplication', { params: { id } }, { staleTime: 0 });
  const { mutate: readNotices } = useReadNotices();
  const readAt = useIsFocused() && source.data?.unread && !source.isFetching ? source.dataUpdatedAt : undefined;
  useEffect(() => {
    if (readAt) readNotices({ body: { applicationId: id } });
  }, [readAt, id, readNotices]);
  return { source, summary: useListed<ApplicationSummary>('listApplications', id, source) };
}

const keepApplication = (application: Application): unknown =>
  queryClient.setQueryData(['getApplication', { params: { id: application.id } }], application);

/** Routes that answer with the whole application, which then shows at once. */
export function useApplicationChange<N extends 'apply' | 'moveApplication' | 'answerOffer' | 'remind'>(
  name: N,
  { inForm = true } = {}
): ApiAction<N> {
  return useApiAction(name, {
    outdates: ['application'],
    inForm,
    onSuccess: (reply) => keepApplication(reply as Application),
  });
}

/**
 * For a dialog: moves on from the status that it opened on. If somebody else was quicker, the move is refused and
 * the refusal names the new status; a second try then starts from that one.
 */
export function useMove({ id, status }: ApplicationSummary): (move: ApplicationMove) => Promise<Application> {
  const { t, words } = useText();
  const [from, setFrom] = useState(status);
  const { mutateAsync } = useApplicationChange('moveApplication');
  return (move) =>
    mutateAsync({ params: { id }, body: { ...move, from } }).catch(async (error: unknown) => {
      if (!hasCode(error, 'illegal_move')) throw error;
      const current = await call('getApplication', { params: { id } });
      setFrom(current.status);
      throw new AppError('illegal_move', t('application.movedOn', { status: words.status[current.status] }));
    });
}

type SideAction =
  | 'answerInterview'
  | 'proposeInterview'
  | 'cancelInterview'
  | 'addTask'
  | 'completeTask'
  | 'addPrivateNote'
  | 'rejectApplications'
  | 'withdrawOthers';

/** Stays pending until the screen shows the result, so that its button cannot be pressed again meanwhile. */
export function useApplicationAction<N extends SideAction>(name: N, { inForm = true } = {}): ApiAction<N> {
  const run = (input: Call<N>): Promise<Reply<N>> =>
    call(name, input).catch((error: unknown) => {
      void refresh('application');
      throw error;
    });
  return useAction(run, { inForm, onSuccess: () => refresh('application') });
}

/** Gives up in time for the fallback to show within 15 seconds. */
export function useDraftLetter(): Action<Call<'draftLetter'>, Reply<'draftLetter'>> {
  return useAction((input) => call('draftLetter', input, { timeout: 14_000 }), { inForm: true });
}
