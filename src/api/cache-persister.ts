import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';

/** Android allows about 2 MB a row and 6 MB in all, and the outbox must always fit beside this. */
const MAXIMUM_CACHE_BYTES = 1_500_000;

export type CachePersister = Persister & {
  /** Deletes the stored cache, and drops any write that is still throttled. */
  destroy: () => Promise<void>;
};

/** Serializes the most recently updated queries that fit in `maximumBytes`. */
export function serializeWithinLimit(client: PersistedClient, maximumBytes: number): string {
  const encoder = new TextEncoder();
  const newestFirst = [...client.clientState.queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  let remainingBytes = maximumBytes;
  const queries = newestFirst.filter((query) => {
    const byteCount = encoder.encode(JSON.stringify(query)).length;
    if (byteCount > remainingBytes) return false;
    remainingBytes -= byteCount;
    return true;
  });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createCachePersister(userId: string, workspaceId: string): CachePersister {
  let isDestroyed = false;
  const persister = createAsyncStoragePersister({
    key: `cache:${userId}:${workspaceId}`,
    serialize: (client) => serializeWithinLimit(client, MAXIMUM_CACHE_BYTES),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      setItem: async (key, value) => (isDestroyed ? undefined : AsyncStorage.setItem(key, value)),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
  });
  return {
    ...persister,
    destroy: async () => {
      isDestroyed = true;
      await persister.removeClient();
    },
  };
}
