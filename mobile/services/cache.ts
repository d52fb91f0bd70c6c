import type { RouteName } from '@nahstelle/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import { currentSession } from '@/stores/session';
import { hasCode } from './errors';
import { privateStorage } from './privateStorage';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
/** Android's AsyncStorage cannot read back a value over 2 MB, so only the newest answers are stored. */
const STORED_QUERIES = 40;

export const isTransient = (error: unknown): boolean => hasCode(error, 'offline', 'unavailable');

/** Keys are `[route name, input]`. Nothing is paused or queued while offline: it fails and says so. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: 30_000,
      gcTime: 60 * 60 * 1000,
      retry: false,
      refetchOnReconnect: true,
      refetchInterval: (query) => (isTransient(query.state.error) ? 5000 : false),
    },
    mutations: { networkMode: 'always' },
  },
});

/** The routes that each kind of change outdates. */
// prettier-ignore
const outdated = {
  application: ['getApplication', 'listApplications', 'countApplications', 'listTasks', 'listInterviews', 'listNotices', 'getBadges', 'getPostingMarks', 'getPosting', 'listOwnPostings'],
  posting: ['getPosting', 'listOwnPostings', 'getCompany', 'listSites', 'getTeam', 'searchPostings', 'getMarkers'],
  saved: ['listSavedPostings', 'getPostingMarks'],
  inquiry: ['listInquiries', 'listConversations', 'listNotices', 'getBadges'],
  conversation: ['listConversations', 'getConversation', 'getBadges'],
  notice: ['listNotices', 'getBadges', 'listApplications'],
  document: ['listDocuments', 'getProfile'],
  account: ['getAccount', 'getTeam', 'getCompany', 'getPosting', 'listOwnPostings', 'listApplications', 'countApplications', 'getApplication'],
} as const satisfies Record<string, readonly RouteName[]>;
export type Topic = keyof typeof outdated;

const isOf = (names: readonly RouteName[], query: Query): boolean => names.includes(query.queryKey[0] as RouteName);

export function refresh(topic: Topic): Promise<void> {
  return queryClient.invalidateQueries({ predicate: (query) => isOf(outdated[topic], query) });
}

/** What stays readable offline. Other people's profiles are left out, and so are one-off look-ups. */
// prettier-ignore
const stored: RouteName[] = [
  'getAccount', 'getProfile', 'listDocuments', 'getServerInfo', 'searchPostings', 'getMarkers', 'getPosting', 'getCompany',
  'listSavedPostings', 'getPostingMarks', 'listOwnPostings', 'listApplications', 'countApplications', 'listTasks',
  'listInterviews', 'listNotices', 'listConversations', 'getConversation', 'listMessages',
];
const storedForCandidates: RouteName[] = ['getApplication', 'listInquiries'];

function isWorthStoring(query: Query): boolean {
  const allowed = isOf(stored, query) || (currentSession()?.role === 'candidate' && isOf(storedForCandidates, query));
  return allowed && query.state.data !== undefined;
}

const persister = createAsyncStoragePersister({
  storage: privateStorage,
  key: 'cache',
  retry: removeOldestQuery,
  serialize: (client) => {
    // Saving is throttled, so an account's last save may come after it has signed out.
    const own = client.buster === owner() ? [...client.clientState.queries] : [];
    const queries = own.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt).slice(0, STORED_QUERIES);
    const settled = queries.map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
    }));
    return JSON.stringify({ ...client, clientState: { mutations: [], queries: settled } });
  },
});

const owner = (): string => currentSession()?.userId ?? 'guest';
let stopStoring: (() => void) | undefined;

function startStoring(): void {
  stopStoring?.();
  stopStoring = persistQueryClientSubscribe({
    queryClient,
    persister,
    buster: owner(),
    dehydrateOptions: { shouldDehydrateQuery: isWorthStoring },
  });
}

export async function restoreCache(): Promise<void> {
  // An unreadable cache is discarded by the restore itself, and the app starts without it.
  await persistQueryClientRestore({ queryClient, persister, buster: owner(), maxAge: WEEK_MS }).catch(() => undefined);
  startStoring();
}

/** Forgets all that the previous account, or the guest, has loaded. */
export function resetCache(): void {
  startStoring();
  queryClient.getMutationCache().clear();
  for (const query of queryClient.getQueryCache().getAll()) query.reset();
  void persister.removeClient();
  // After the screens have followed the new session, so that none asks for what it may no longer see.
  setTimeout(() => void queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false }));
}
