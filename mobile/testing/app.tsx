import { act, render, screen } from '@testing-library/react-native';
import { AppState, Linking, type AppStateStatus } from 'react-native';
import { App } from '@/App';
import { navigationRef } from '@/navigation/go';
import { queryClient } from '@/services/cache';
import { realtime } from '@/services/realtime';
import { useConfirmStore } from '@/stores/confirm';
import { useDrafts } from '@/stores/drafts';
import { useMapFocus } from '@/stores/mapFocus';
import { usePreferences } from '@/stores/preferences';
import { useSearchStore } from '@/stores/search';
import { useSessionStore } from '@/stores/session';
import type { Person } from '../../server/src/testing/people';
import { letterService, network } from './backend';
import { device, resetDevice } from './device';
import { until } from './user';

let running = false;

/** Starts the app cold, by a link if `link` is a path or a URL. By default it is a guest's, in English. */
export async function openApp(link = '/', { as, language }: { as?: Person; language?: 'de' } = {}): Promise<void> {
  await closeApp();
  if (as) device.keychain.set('session', JSON.stringify({ token: as.token, userId: as.id, role: as.role }));
  if (language) device.storage.set('preferences', JSON.stringify({ state: { language }, version: 0 }));
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link === '/' ? null : toUrl(link));
  render(<App />);
  running = true;
  await until(() => expect(navigationRef.isReady()).toBe(true));
}

/** Ends the app's process: what it held in memory is gone, what it stored on the device stays. */
export async function closeApp(): Promise<void> {
  if (!running) return;
  running = false;
  const stored = new Map(device.storage);
  await screen.unmountAsync();
  queryClient.clear();
  for (const store of [useSessionStore, usePreferences, useSearchStore, useDrafts, useMapFocus, useConfirmStore])
    (store as any).setState(store.getInitialState(), true);
  await new Promise(setImmediate);
  device.storage = stored;
}

/** Waits until no answer is outstanding. */
export const settled = () => until(() => expect(queryClient.isFetching()).toBe(0));

/** Waits for a round trip over the app's socket. */
export const connected = () => until(() => realtime.emit('join', 'none'));

const toUrl = (link: string): string => link.replace(/^\//, 'nahstelle://');

/** Makes a mocked event source of React Native keep its listeners, and returns the function that calls them. */
function eventsOf(source: { addEventListener: unknown }): (event: unknown) => void {
  const listeners = new Set<(event: unknown) => void>();
  source.addEventListener = (_type: string, listener: (event: unknown) => void) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return (event) => act(() => [...listeners].forEach((listener) => listener(event)));
}

const emitLink = eventsOf(Linking);

/** A link tapped in another app while this one runs. */
export const followLink = (link: string): void => emitLink({ url: toUrl(link) });

export const setAppState: (state: AppStateStatus) => void = eventsOf(AppState);

afterEach(async () => {
  await closeApp();
  resetDevice();
  network.on();
  letterService.behaviour = 'write';
});
