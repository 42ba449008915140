import type { QueryClient } from '@tanstack/react-query';

import type { RecordReference, RecordType } from '@/api/schema';

import type { RealtimeSocket } from './realtime-connection';

/** A burst of events causes one fetch per record type. */
const BATCH_DELAY_MS = 100;

/** Invalidates the queries that events outdate, and all of them on connect. Returns the cleanup. */
export function invalidateQueriesOnEvents(
  socket: RealtimeSocket,
  queryClient: QueryClient,
): () => void {
  const timersByType = new Map<RecordType, ReturnType<typeof setTimeout>>();

  function invalidateType({ type }: Pick<RecordReference, 'type'>): void {
    if (timersByType.has(type)) return;
    const invalidate = (): void => {
      timersByType.delete(type);
      void queryClient.invalidateQueries({ queryKey: [type] });
    };
    timersByType.set(type, setTimeout(invalidate, BATCH_DELAY_MS));
  }
  const invalidateInbox = (): void => invalidateType({ type: 'inbox_item' });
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
    timersByType.forEach(clearTimeout);
  };
}
