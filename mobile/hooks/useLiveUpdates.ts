import type { Notice } from '@nahstelle/contract';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { call } from '@/services/api';
import { queryClient, refresh, type Topic } from '@/services/cache';
import { push } from '@/services/push';
import { realtime } from '@/services/realtime';
import { useSessionStore } from '@/stores/session';
import { keepAccount, useAccount } from './account';
import { addToThread, reloadThread } from './chat';
import { useText } from './useText';

const RETRY_MS = 5000;
/** A bulk rejection sends a hundred events; they make one refetch. */
const GATHER_MS = 50;

function listen(token: string): () => void {
  const pending = new Set<Topic>();
  let gathering: ReturnType<typeof setTimeout> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  const outdate = (topic: Topic): void => {
    pending.add(topic);
    gathering ??= setTimeout(() => {
      gathering = undefined;
      pending.forEach((due) => void refresh(due));
      pending.clear();
    }, GATHER_MS);
  };
  const removers = [
    // Whatever happened while there was no connection is fetched now.
    realtime.on(
      'connect',
      () =>
        void queryClient.invalidateQueries(
          { predicate: ({ queryKey }) => queryKey[0] !== 'position' },
          { cancelRefetch: false }
        )
    ),
    realtime.on('changed', ({ topic }) => outdate(topic)),
    realtime.on('notice', () => outdate('notice')),
    realtime.on('message:new', (message) => {
      addToThread(message);
      outdate('conversation');
    }),
    realtime.on('message:read', ({ conversationId }) => reloadThread(conversationId)),
    // If the session is over, this call meets a 401 and ends it. If not, the server was only unwell.
    realtime.on('refused', () => {
      call('getAccount', {}).catch(() => undefined);
      retry = setTimeout(() => realtime.connect(token), RETRY_MS);
    }),
    push.register(),
  ];
  // A phone suspends sockets in the background without closing them, so the connection is made anew.
  let suspended = false;
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active' && suspended) {
      realtime.disconnect();
      realtime.connect(token);
    }
    if (state !== 'inactive') suspended = state === 'background';
  });
  realtime.connect(token);
  return () => {
    removers.forEach((remove) => remove());
    appState.remove();
    clearTimeout(gathering);
    clearTimeout(retry);
    realtime.disconnect();
  };
}

/** Keeps a signed-in app current, and hands each notification to `onNotice`. */
export function useLiveUpdates(onNotice: (notice: Notice) => void): void {
  const token = useSessionStore(({ session }) => session?.token);
  const user = useAccount().data?.user;
  const { locale } = useText();

  useEffect(() => (token ? listen(token) : undefined), [token]);
  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => appState.remove();
  }, []);
  useEffect(() => push.onNotification(onNotice), [onNotice]);
  useEffect(() => push.setEnabled(user?.pushEnabled ?? true), [user?.pushEnabled]);

  // Mail and notices follow the language of the app.
  const accountLocale = user?.locale;
  useEffect(() => {
    if (!accountLocale || accountLocale === locale) return;
    call('changeAccount', { body: { locale } }).then(
      (account) => [keepAccount(account), refresh('application')],
      () => undefined
    );
  }, [accountLocale, locale]);
}
