import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { RecordReference } from '@/api/schema';

import type { RealtimeSocket } from './realtime-connection';

const BATCH_DELAY_MS = 100;

type BatchedInvalidator = { invalidate: (queryKey: QueryKey) => void; cancel: () => void };

/** Turns a burst of invalidations into one fetch per query key. */
export function createBatchedInvalidator(queryClient: QueryClient): BatchedInvalidator {
  const timersByKey = new Map<string, ReturnType<typeof setTimeout>>();
  return {
    invalidate: (queryKey) => {
      const key = JSON.stringify(queryKey);
      if (timersByKey.has(key)) return;
      const invalidateNow = (): void => {
        timersByKey.delete(key);
        void queryClient.invalidateQueries({ queryKey });
      };
      timersByKey.set(key, setTimeout(invalidateNow, BATCH_DELAY_MS));
    },
    cancel: () => timersByKey.forEach(clearTimeout),
  };
}

/** Invalidates the queries that events outdate, and all of them on connect. Returns the cleanup. */
export function invalidateQueriesOnEvents(
  socket: RealtimeSocket,
  queryClient: QueryClient,
): () => void {
  const invalidator = createBatchedInvalidator(queryClient);
  const invalidateType = ({ type }: RecordReference): void => invalidator.invalidate([type]);
  const invalidateInbox = (): void => invalidator.invalidate(['inbox_item']);
  const invalidateAll = (): void => void queryClient.invalidateQueries();

  socket
    .on('connect', invalidateAll)
    .on('inbox:new', invalidateInbox)
    .on('record:changed', invalidateType);
  return () => {
    socket
      .off('connect', invalidateAll)
      .off('inbox:new', invalidateInbox)
      .off('record:changed', invalidateType);
    invalidator.cancel();
  };
}
