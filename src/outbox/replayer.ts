/** Sends the stored entries: one at a time per kind, and in order per `orderingKey`. */
import { focusManager, onlineManager } from '@tanstack/react-query';

import { ApiError } from '@/api/api-error';

import { type EntryStore, patchEntry } from './entry-store';
import {
  type HandlerContext,
  type OutboxEntry,
  type OutboxHandler,
  toRefusal,
} from './outbox-entry';

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAXIMUM_RETRY_DELAY_MS = 60_000;

function getRetryDelay(attemptCount: number, error: unknown): number {
  const retryAfterSeconds = (error instanceof ApiError && error.body?.retryAfterSeconds) || 0;
  const backoff = INITIAL_RETRY_DELAY_MS * 2 ** (attemptCount - 1);
  return Math.max(retryAfterSeconds * 1_000, Math.min(backoff, MAXIMUM_RETRY_DELAY_MS));
}

/** Replays now, and on every change, reconnect and return to the foreground. Returns the cleanup. */
export function startReplay(
  store: EntryStore,
  handler: OutboxHandler,
  context: HandlerContext,
): () => void {
  const retryTimersByKey = new Map<string, ReturnType<typeof setTimeout>>();
  let isStopped = false;
  let isReplaying = false;

  function findNextEntry(entries: OutboxEntry[]): OutboxEntry | undefined {
    if (isStopped || !onlineManager.isOnline()) return undefined;
    const blockedKeys = new Set(retryTimersByKey.keys());
    for (const entry of entries) {
      if (entry.kind !== handler.kind || blockedKeys.has(entry.orderingKey)) continue;
      if (!entry.refusal) return entry;
      if (!handler.canSkipRefusedEntries) blockedKeys.add(entry.orderingKey);
    }
    return undefined;
  }

  function scheduleRetry({ orderingKey, attemptCount }: OutboxEntry, error: unknown): void {
    if (isStopped) return;
    const retry = (): void => {
      retryTimersByKey.delete(orderingKey);
      void replayEntries();
    };
    retryTimersByKey.set(orderingKey, setTimeout(retry, getRetryDelay(attemptCount || 1, error)));
  }

  /** Stores the attempt before the request leaves, so that nothing merges into it afterwards. */
  async function claimNextEntry(): Promise<OutboxEntry | undefined> {
    let claimed: OutboxEntry | undefined;
    await store.update((entries) => {
      const entry = findNextEntry(entries);
      claimed = entry && { ...entry, attemptCount: entry.attemptCount + 1 };
      return claimed ? patchEntry(entries, claimed.clientId, claimed) : entries;
    });
    return claimed;
  }

  async function confirmEntry(sent: OutboxEntry, response: unknown): Promise<void> {
    const rebaseEntry = (entry: OutboxEntry): OutboxEntry =>
      handler.rebase && entry.kind === sent.kind && entry.orderingKey === sent.orderingKey
        ? { ...entry, payload: handler.rebase(entry.payload, response) }
        : entry;
    handler.onSent?.(sent, response, context);
    await store.update((entries) =>
      entries.filter((entry) => entry.clientId !== sent.clientId).map(rebaseEntry),
    );
    handler.onRemoved?.(sent, context);
  }

  /** After a stop, the outcome is dropped: the next session repeats the request and gets it again. */
  async function sendEntry(entry: OutboxEntry): Promise<void> {
    let response: unknown;
    try {
      response = await handler.send(entry, context);
    } catch (error) {
      const refusal = toRefusal(error);
      if (!refusal || isStopped) return scheduleRetry(entry, error);
      return store.update((entries) => patchEntry(entries, entry.clientId, { refusal }));
    }
    if (!isStopped) await confirmEntry(entry, response);
  }

  async function replayEntries(): Promise<void> {
    if (isReplaying) return;
    isReplaying = true;
    let next: OutboxEntry | undefined;
    while ((next = findNextEntry(store.getState().entries))) {
      try {
        const claimed = await claimNextEntry();
        if (claimed && !isStopped) await sendEntry(claimed);
      } catch (storageError) {
        scheduleRetry(next, storageError);
      }
    }
    isReplaying = false;
  }

  const unsubscribers = [store, onlineManager, focusManager].map((source) =>
    source.subscribe(() => void replayEntries()),
  );
  void replayEntries();
  return () => {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    retryTimersByKey.forEach(clearTimeout);
  };
}
