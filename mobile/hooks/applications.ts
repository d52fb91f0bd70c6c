import { limits } from '@nahstelle/contract';
import type {
  Application,
  ApplicationCounts,
  ApplicationSummary,
  Call,
  ListedInterview,
  Reply,
  Sent,
  Task,
} from '@nahstelle/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { call } from '@/services/api';
import { queryClient } from '@/services/cache';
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

export type ApplicationsQuery = Sent<'listApplications', 'query'>;

export function useApplications(query: ApplicationsQuery, { enabled = true } = {}): Paged<ApplicationSummary> {
  return useApiList('listApplications', { query }, { enabled, keepPrevious: true });
}

export function useApplicationCounts(query: Sent<'countApplications', 'query'> = {}): ApplicationCounts | undefined {
  return useApiQuery('countApplications', { query }, { keepPrevious: true }).data;
}

/** Looking at an application reads its notices. */
export function useApplication(id: string): Loaded<Application> {
  const application = useApiQuery('getApplication', { params: { id } }, { staleTime: 0 });
  const { mutate: readNotices } = useReadNotices();
  const readAt = useIsFocused() && application.data?.unread ? application.dataUpdatedAt : undefined;
  useEffect(() => {
    if (readAt) readNotices({ body: { applicationId: id } });
  }, [readAt, id, readNotices]);
  return application;
}

export const useTasks = (): Paged<Task> => useApiList('listTasks', { query: { limit: limits.pageMax } });
export const useInterviews = (query: Sent<'listInterviews', 'query'> = {}): Paged<ListedInterview> =>
  useApiList('listInterviews', { query });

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

type SideAction =
  | 'answerInterview'
  | 'proposeInterview'
  | 'cancelInterview'
  | 'addTask'
  | 'completeTask'
  | 'addPrivateNote'
  | 'rejectApplications'
  | 'withdrawOthers';

export function useApplicationAction<N extends SideAction>(name: N, { inForm = true } = {}): ApiAction<N> {
  return useApiAction(name, { outdates: ['application'], inForm });
}

/** Gives up in time for the fallback to show within 15 seconds. */
export function useDraftLetter(): Action<Call<'draftLetter'>, Reply<'draftLetter'>> {
  return useAction((input) => call('draftLetter', input, { timeout: 14_000 }), { inForm: true });
}
