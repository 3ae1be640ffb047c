import { healthRoute } from '@dive/core/contract';
import { DAY_MS } from '@dive/core/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  focusManager,
  hashKey,
  onlineManager,
  QueryClient,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { isOnline, useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { watchNetwork } from '../network';
import { call } from './client';
import { ApiError } from './error';

/** How long an allow-listed query stays readable offline. A timer cannot run past 24 days. */
export const OFFLINE_MS = 21 * DAY_MS;
// Android reads at most 2 MB from one storage entry, so what is kept is bounded.
const KEPT_PER_ROUTE = 30;
const KEPT_LISTS_PER_ROUTE = 5;
const KEPT_PAGES = 3;
const PROBE_MS = 3000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      retry: (failures, error) =>
        failures < 2 && error instanceof ApiError && (error.status === 0 || error.status >= 500),
    },
    // The default would hold a write made offline and send it later, unseen.
    mutations: { networkMode: 'always' },
  },
});

let pinnedHashes = new Set<string>();

/** These queries, in place of the last ones named, are kept on the device whatever their age or number. */
export function pinQueries(keys: QueryKey[]): void {
  pinnedHashes = new Set(keys.map(hashKey));
}

function deserializeRecent(stored: string): PersistedClient {
  const client = JSON.parse(stored) as PersistedClient;
  const pinned = client.clientState.queries.filter(({ meta }) => meta?.pinned);
  pinQueries(pinned.map(({ queryKey }) => queryKey));
  if (Date.now() - client.timestamp > OFFLINE_MS) client.clientState.queries = pinned;
  return client;
}

function serializeNewest(client: PersistedClient): string {
  const seen = new Map<string, number>();
  const newestFirst = [...client.clientState.queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const queries = newestFirst.flatMap((query) => {
    const { pages, pageParams } = query.state.data as Partial<InfiniteData<unknown>>;
    const kind = `${String(query.queryKey[0])} ${Boolean(pages)}`;
    const place = seen.get(kind) ?? 0;
    const pinned = pinnedHashes.has(query.queryHash);
    if (!pinned) seen.set(kind, place + 1);
    if (!pinned && place >= (pages ? KEPT_LISTS_PER_ROUTE : KEPT_PER_ROUTE)) return [];
    const data = pages
      ? { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams?.slice(0, KEPT_PAGES) }
      : query.state.data;
    return [
      {
        ...query,
        meta: { ...query.meta, pinned },
        state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
      },
    ];
  });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'dive.cache',
  serialize: serializeNewest,
  deserialize: deserializeRecent,
});

// What was kept for one account is thrown away, unread, under another.
export const cacheOwner = (): string => useSession.getState().credentials?.userId ?? 'guest';

export function restoreCache(): Promise<void> {
  return persistQueryClientRestore({
    queryClient,
    persister,
    buster: cacheOwner(),
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: OFFLINE_MS } } },
  });
}

/** Forgets everything that was fetched, in memory and on the device. */
export async function clearCache(): Promise<void> {
  queryClient.removeQueries({ type: 'inactive' });
  void queryClient.resetQueries();
  await persister.removeClient();
}

/** Keeps the cache stored, and in step with the network and the foreground. Returns its stop. */
export function runCache(): () => void {
  const probe = setInterval(() => {
    const { connected, reachable } = useConnection.getState();
    if (connected && !reachable) call(healthRoute, {}).catch(() => undefined);
  }, PROBE_MS);
  const foreground = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const stops = [
    () => clearInterval(probe),
    () => foreground?.remove(),
    useConnection.subscribe((connection) => onlineManager.setOnline(isOnline(connection))),
    watchNetwork((connected) => useConnection.setState({ connected })),
    persistQueryClientSubscribe({
      queryClient,
      persister,
      get buster() {
        return cacheOwner();
      },
      dehydrateOptions: {
        shouldDehydrateQuery: ({ meta, state, queryHash }) =>
          (meta?.offline === true || pinnedHashes.has(queryHash)) && state.data != null,
        shouldDehydrateMutation: () => false,
      },
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
