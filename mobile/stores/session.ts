import type { Role } from '@nahstelle/contract';
import { create } from 'zustand';

export interface StoredSession {
  token: string;
  userId: string;
  role: Role;
}

export const useSessionStore = create<{ session: StoredSession | null }>(() => ({ session: null }));

export function currentSession(): StoredSession | null {
  return useSessionStore.getState().session;
}

export function useRole(): Role | 'guest' {
  return useSessionStore(({ session }) => session?.role ?? 'guest');
}

export function useUserId(): string | undefined {
  return useSessionStore(({ session }) => session?.userId);
}
