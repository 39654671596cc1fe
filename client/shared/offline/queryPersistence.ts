import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { CACHE_LIFETIME_MS } from '../api/queryClient';
import { SESSION_KEY_PREFIX, useSessionStore } from '../session/sessionStore';

/** Android cannot read an AsyncStorage value over 2 MB, and allows 6 MB in all. */
export const MAX_CACHE_BYTES = 1_500_000;
const QUERY_METADATA_BYTES = 1500;
const WRITE_DELAY_MS = 1000;
/** Unchanged data is written only to renew its age, which the offline banner shows in minutes. */
const UNCHANGED_WRITE_INTERVAL_MS = 60_000;

const byteCounts = new WeakMap<object, number>();

function countBytes(data: unknown): number {
  const cacheKey = Object(data) as object;
  const byteCount =
    byteCounts.get(cacheKey) ?? new TextEncoder().encode(JSON.stringify(data)).length;
  byteCounts.set(cacheKey, byteCount);
  return byteCount;
}

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** Each keystroke caches a search, which must not displace the screens' own lists. */
function isSearch({ queryKey }: PersistedQuery): boolean {
  return Boolean((queryKey[1] as { q?: string } | undefined)?.q);
}

/** Keeps the most recently loaded queries that fit in MAX_CACHE_BYTES. */
export function serializeWithinLimit(client: PersistedClient): string {
  const byPriority = [...client.clientState.queries].sort(
    (left, right) =>
      Number(isSearch(left)) - Number(isSearch(right)) ||
      right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
  const queries = [];
  let totalBytes = 0;
  for (const query of byPriority) {
    const byteCount = countBytes(query.state.data) + QUERY_METADATA_BYTES;
    if (totalBytes + byteCount > MAX_CACHE_BYTES) continue;
    totalBytes += byteCount;
    queries.push({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    });
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const storagePersister = createAsyncStoragePersister({
  key: `${SESSION_KEY_PREFIX}queries`,
  serialize: serializeWithinLimit,
  storage: {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    // A delayed write can fall after sign-out.
    setItem: (key, value) => useSessionStore.getState().token && AsyncStorage.setItem(key, value),
  },
});

let pendingClient: PersistedClient | undefined;
let writtenClient: PersistedClient | undefined;

function needsWrite({ buster, timestamp, clientState: { queries } }: PersistedClient): boolean {
  if (writtenClient?.buster !== buster) return true;
  const written = writtenClient.clientState.queries;
  return (
    timestamp - writtenClient.timestamp >= UNCHANGED_WRITE_INTERVAL_MS ||
    queries.length !== written.length ||
    queries.some((query, index) => query.state.data !== written[index]?.state.data)
  );
}

function writePendingClient(): void {
  if (pendingClient && needsWrite(pendingClient)) {
    writtenClient = pendingClient;
    void storagePersister.persistClient(pendingClient);
  }
  pendingClient = undefined;
}

/** The library would write at once and after every poll, and so delay each screen's first paint. */
const persister = {
  ...storagePersister,
  persistClient(client: PersistedClient) {
    if (!pendingClient) setTimeout(writePendingClient, WRITE_DELAY_MS);
    pendingClient = client;
  },
};

export function createPersistOptions(
  staffId: string,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister,
    maxAge: CACHE_LIFETIME_MS,
    buster: `${Constants.expoConfig?.version}:${staffId}`,
    // Includes queries whose latest refresh failed, as all do when the connection drops.
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && !query.meta?.skipOfflineCache,
    },
  };
}
