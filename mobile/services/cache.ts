import type { RouteName } from '@nahstelle/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type DehydratedState, type InfiniteData, type Query, type QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { currentSession } from '@/stores/session';
import { hasCode } from './errors';
import { privateStorage } from './privateStorage';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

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

const routeOf = ({ queryKey }: { queryKey: QueryKey }): RouteName => queryKey[0] as RouteName;
const isOf = (names: readonly RouteName[], query: Query): boolean => names.includes(routeOf(query));

export async function refresh(topic: Topic): Promise<void> {
  const predicate = (query: Query): boolean => isOf(outdated[topic], query);
  // Invalidating does not restart a first load, whose answer may be from before the change.
  await queryClient.cancelQueries({ predicate, type: 'active' });
  await queryClient.invalidateQueries({ predicate });
}

/**
 * What stays readable offline: the newest answers of each route, so that many searches push out no application.
 * Android's AsyncStorage cannot read back a value over 2 MB.
 */
// prettier-ignore
const storedAnswers: Partial<Record<RouteName, number>> = {
  getAccount: 1, getProfile: 1, listDocuments: 1, getServerInfo: 1, getPostingMarks: 1, listSavedPostings: 1,
  searchPostings: 4, getMarkers: 2, getPosting: 15, getCompany: 5, listOwnPostings: 2,
  listApplications: 8, countApplications: 2, getApplication: 20, listTasks: 1, listInterviews: 2, listNotices: 1,
  listInquiries: 2, listConversations: 1, getConversation: 10, listMessages: 10,
};
/** For a recruiter these hold other people's profiles. */
const storedOnlyForCandidates: RouteName[] = ['getApplication', 'listInquiries'];
const searches: RouteName[] = ['searchPostings', 'getMarkers'];

// What leaves the memory leaves the store too, and a phone keeps an app in the background for days.
for (const name of Object.keys(storedAnswers) as RouteName[])
  if (!searches.includes(name)) queryClient.setQueryDefaults([name], { gcTime: WEEK_MS });

function isWorthStoring(query: Query): boolean {
  const allowed = currentSession()?.role === 'candidate' || !isOf(storedOnlyForCandidates, query);
  return allowed && routeOf(query) in storedAnswers && query.state.data !== undefined;
}

function newestOfEachRoute(queries: DehydratedState['queries']): DehydratedState['queries'] {
  const newestFirst = [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  return Object.entries(storedAnswers).flatMap(([name, count]) =>
    newestFirst.filter((query) => routeOf(query) === name).slice(0, count)
  );
}

const STORED_PAGES = 3;

/** Of a long list only the start is stored: each page is written at every change, and fetched again at every start. */
function firstPages(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  return pages ? { pages: pages.slice(0, STORED_PAGES), pageParams: pageParams?.slice(0, STORED_PAGES) } : data;
}

const persister = createAsyncStoragePersister({
  storage: privateStorage,
  key: 'cache',
  retry: removeOldestQuery,
  serialize: (client) => {
    // Saving is throttled, so an account's last save may come after it has signed out.
    const own = client.buster === owner() ? client.clientState.queries : [];
    const settled = newestOfEachRoute(own).map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: firstPages(query.state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }));
    return JSON.stringify({ ...client, clientState: { mutations: [], queries: settled } });
  },
});

/** Answers that another version of the app stored may lack what this one reads. */
const owner = (): string => `${currentSession()?.userId ?? 'guest'} ${Constants.expoConfig?.version}`;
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
