import type { Session } from '@nahstelle/contract';
import { useDrafts } from '@/stores/drafts';
import { useSearchStore } from '@/stores/search';
import { useSessionStore, type StoredSession } from '@/stores/session';
import { resetCache } from './cache';
import { forgetDownloads } from './files';
import { keepAfterClosing, secretStorage } from './privateStorage';

const KEY = 'session';

export async function restoreSession(): Promise<void> {
  // A keychain that cannot be read, as after restoring a phone's backup, means signing in again.
  const saved = await secretStorage.getItem(KEY).catch(() => null);
  useSessionStore.setState({ session: saved ? (JSON.parse(saved) as StoredSession) : null });
}

export async function beginSession({ token, user }: Session, staySignedIn: boolean): Promise<void> {
  const session: StoredSession = { token, userId: user.id, role: user.role };
  endSession();
  keepAfterClosing?.(staySignedIn);
  await secretStorage.setItem(KEY, JSON.stringify(session));
  useSessionStore.setState({ session });
}

export function endSession(): void {
  useSessionStore.setState({ session: null });
}

/** However a session ends (signing out, a 401, deletion), nothing of its account stays on the device. */
export function clearUpAfterSessions(): () => void {
  return useSessionStore.subscribe(({ session }, { session: previous }) => {
    if (session === previous) return;
    resetCache();
    if (!previous) return;
    void secretStorage.removeItem(KEY);
    useDrafts.setState({ texts: {} });
    useSearchStore.setState({ chosen: null, lastTyped: null });
    forgetDownloads();
  });
}
