import type { Account, Badges, Notice, ServerInfo, Session } from '@nahstelle/contract';
import { call } from '@/services/api';
import { queryClient } from '@/services/cache';
import { keepAfterClosing } from '@/services/privateStorage';
import { beginSession, endSession } from '@/services/session';
import { useRole } from '@/stores/session';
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

export const asksToStaySignedIn: boolean = keepAfterClosing !== undefined;

export const useServerInfo = (): Loaded<ServerInfo> => useApiQuery('getServerInfo', {}, { staleTime: 60 * 60 * 1000 });
export const useAccount = (): Loaded<Account> => useApiQuery('getAccount', {}, { enabled: useRole() !== 'guest' });
export const useBadges = (): Badges | undefined =>
  useApiQuery('getBadges', {}, { enabled: useRole() !== 'guest' }).data;
export const useNotices = (): Paged<Notice> => useApiList('listNotices', { query: { limit: 5 } });
export const useReadNotices = (): ApiAction<'readNotices'> =>
  useApiAction('readNotices', { outdates: ['notice'], inForm: true });

export function useOpenSession<N extends 'signIn' | 'signUp' | 'redeemLink'>(
  name: N,
  staySignedIn: boolean
): ApiAction<N> {
  return useApiAction(name, { inForm: true, onSuccess: (session) => beginSession(session as Session, staySignedIn) });
}

export const useRequestLink = (): ApiAction<'requestLink'> => useApiAction('requestLink', { inForm: true });
export const useSetPassword = (): ApiAction<'setPassword'> =>
  useApiAction('setPassword', { inForm: true, outdates: ['account'] });
export const useResendCode = (): ApiAction<'resendCode'> => useApiAction('resendCode', { inForm: true });

export const keepAccount = (account: Account): unknown => queryClient.setQueryData(['getAccount', {}], account);

export const useConfirmEmail = (): ApiAction<'confirmEmail'> =>
  useApiAction('confirmEmail', { inForm: true, onSuccess: keepAccount });
export const useChangeAccount = ({ inForm }: { inForm: boolean }): ApiAction<'changeAccount'> =>
  useApiAction('changeAccount', { inForm, onSuccess: keepAccount });
export const useDeleteAccount = (): ApiAction<'deleteAccount'> =>
  useApiAction('deleteAccount', { onSuccess: endSession });

/** The device forgets the session even when the server cannot be told. */
export function useSignOut(): Action<void, void> {
  return useAction(() => call('signOut', {}, { timeout: 3000 }).catch(() => undefined), { onSuccess: endSession });
}
