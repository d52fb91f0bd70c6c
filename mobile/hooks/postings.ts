import {
  appLinks,
  distanceKm,
  type Geo,
  type RouteName,
  type OwnPosting,
  type Posting,
  type PostingInput,
  type PostingMarks,
  type PostingSummary,
  type Sent,
} from '@nahstelle/contract';
import { useMemo } from 'react';
import { call } from '@/services/api';
import { queryClient, refresh } from '@/services/cache';
import { findLoaded } from '@/services/loadedLists';
import { shareLink } from '@/services/share';
import { showSuccess } from '@/services/toast';
import { serverUrl } from '@/constants/config';
import { useRole } from '@/stores/session';
import { useServerInfo } from './account';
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
import { useSearchCentre } from './places';
import { useText } from './useText';

export function usePosting(id: string | undefined): Loaded<Posting> {
  return useApiQuery('getPosting', { params: { id: id ?? '' } }, { enabled: id !== undefined, staleTime: 0 });
}

const postingLists: RouteName[] = ['searchPostings', 'listSavedPostings', 'listOwnPostings'];

/** A posting from a list that is already loaded, so that a page opens at once with what its card knew. */
export function useListedPosting(field: 'id' | 'companyId', value: string): PostingSummary | undefined {
  return useMemo(() => findLoaded<PostingSummary>(postingLists, (posting) => posting[field] === value), [field, value]);
}

/** Kilometres from where the candidate searches, if that is known. */
export function useDistanceTo(geo: Geo | undefined): number | undefined {
  const { centre } = useSearchCentre({ askDevice: false });
  return useRole() !== 'recruiter' && centre && geo ? distanceKm(centre.geo, geo) : undefined;
}

export const useOwnPostings = (query: Sent<'listOwnPostings', 'query'> = {}): Paged<OwnPosting> =>
  useApiList('listOwnPostings', { query });
export const useSavedPostings = (): Paged<PostingSummary> => useApiList('listSavedPostings', {}, { staleTime: 0 });

export function usePostingMarks(): PostingMarks | undefined {
  return useApiQuery('getPostingMarks', {}, { enabled: useRole() === 'candidate', staleTime: Infinity }).data;
}

export function useSetSaved(): Action<{ id: string; saved: boolean }, void> {
  return useAction(({ id, saved }) => call(saved ? 'savePosting' : 'unsavePosting', { params: { id } }), {
    onSuccess: () => refresh('saved'),
  });
}

const keepPosting = (posting: Posting): unknown =>
  queryClient.setQueryData(['getPosting', { params: { id: posting.id } }], posting);

/** Creates a draft, or with `editing` replaces that version of a posting. */
export function useStorePosting(): Action<{ body: PostingInput; editing?: { id: string; version: number } }, Posting> {
  return useAction(
    ({ body, editing }) =>
      editing
        ? call('changePosting', { params: { id: editing.id }, body: { ...body, version: editing.version } })
        : call('createPosting', { body }),
    { outdates: ['posting'], inForm: true, onSuccess: keepPosting }
  );
}

export function useMovePosting({ inForm }: { inForm: boolean }): ApiAction<'movePosting'> {
  return useApiAction('movePosting', { outdates: ['posting', 'application'], inForm, onSuccess: keepPosting });
}

export const useDuplicatePosting = (): ApiAction<'duplicatePosting'> =>
  useApiAction('duplicatePosting', { outdates: ['posting'], onSuccess: keepPosting });
export const useReport = (): ApiAction<'report'> =>
  useApiAction('report', { inForm: true, outdates: ['conversation'] });

export function useSharePosting(): Action<PostingSummary, boolean> {
  const { t } = useText();
  const base = useServerInfo().data?.publicUrl ?? serverUrl;
  return useAction(({ id, title, company }) => shareLink(`${title} – ${company.name}`, base + appLinks.posting(id)), {
    onSuccess: (copied) => copied && showSuccess(t('posting.linkCopied')),
  });
}
