import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './api-error';

const MAXIMUM_RETRY_COUNT = 2;
/** Realtime events invalidate queries, so this only bounds the effect of a missed one. */
const STALE_TIME_MS = 60_000;

/** A query key starts with its `RecordType`: `record:changed` invalidates by that prefix. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A collected query would leave the persisted cache too; that cache has its own size limit.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < MAXIMUM_RETRY_COUNT && error instanceof ApiError && error.isTransient,
      },
      // A mutation fails when offline, and is never sent later. Queued writes use the outbox.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
