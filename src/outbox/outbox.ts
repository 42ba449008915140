import { onlineManager } from '@tanstack/react-query';
import { t } from 'i18next';
import type { StoreApi } from 'zustand';

import { ApiError } from '@/api/api-error';
import type { ErrorBody } from '@/api/schema';

import { type EntryStore, openEntryStore, type OutboxState, patchEntry } from './entry-store';
import type { HandlerContext, OutboxEntry, OutboxHandler } from './outbox-entry';
import { buildStorageKey, exceedsSizeLimit } from './outbox-storage';
import { startReplay } from './replayer';

/** How long a form waits for the server's answer before it leaves the change queued. */
const ANSWER_TIMEOUT_MS = 3_000;

type NewEntry<Payload> = Pick<OutboxEntry<Payload>, 'clientId' | 'orderingKey' | 'payload'>;

/** The unconfirmed writes of one user in one workspace. Each change resolves once it is stored. */
export type Outbox = {
  store: StoreApi<OutboxState>;
  /** Ignores a `clientId` that is already queued. Rejects when the entry cannot be stored. */
  enqueue: <Payload>(handler: OutboxHandler<Payload>, entry: NewEntry<Payload>) => Promise<void>;
  /** Queues a refused entry again. A `revision` replaces it and the entries that it supersedes. */
  resend: (
    clientId: string,
    revision?: { payload: unknown; supersededIds?: string[] },
  ) => Promise<void>;
  discard: (clientIds: string[]) => Promise<void>;
  /** Resolves with the refusal of an entry with `orderingKey`; with null once sent, offline or late. */
  waitForRefusal: (orderingKey: string) => Promise<ErrorBody | null>;
  /** Starts sending. Returns the function that stops it. */
  start: () => () => void;
};

function addEntry(
  entries: OutboxEntry[],
  handler: OutboxHandler,
  entry: NewEntry<unknown>,
): OutboxEntry[] {
  if (entries.some(({ clientId }) => clientId === entry.clientId)) return entries;
  const { kind } = handler;
  const last = entries.findLast(
    (queued) => queued.kind === kind && queued.orderingKey === entry.orderingKey,
  );
  const payload = last?.attemptCount === 0 && handler.merge?.(last.payload, entry.payload);
  const createdAt = new Date().toISOString();
  const result = payload
    ? patchEntry(entries, last.clientId, { payload })
    : [...entries, { ...entry, kind, createdAt, attemptCount: 0, refusal: null }];
  if (exceedsSizeLimit(result)) {
    throw new ApiError(413, { code: 'payload_too_large', message: t('outbox.full') });
  }
  return result;
}

function waitForRefusal(store: EntryStore, orderingKey: string): Promise<ErrorBody | null> {
  return new Promise((resolve) => {
    function finishWait(refusal: ErrorBody | null): void {
      clearTimeout(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      resolve(refusal);
    }
    function checkEntries(): void {
      const entries = store.getState().entries.filter((entry) => entry.orderingKey === orderingKey);
      const refusal = entries.find((entry) => entry.refusal)?.refusal ?? null;
      if (refusal || entries.length === 0 || !onlineManager.isOnline()) finishWait(refusal);
    }
    const timer = setTimeout(() => finishWait(null), ANSWER_TIMEOUT_MS);
    const unsubscribers = [store.subscribe(checkEntries), onlineManager.subscribe(checkEntries)];
    checkEntries();
  });
}

export async function openOutbox(
  handlers: OutboxHandler[],
  context: HandlerContext,
): Promise<Outbox> {
  const { userId, workspaceId } = context.session;
  const store = await openEntryStore(buildStorageKey(userId, workspaceId));
  return {
    store,
    enqueue: (handler, entry) => store.update((entries) => addEntry(entries, handler, entry)),
    resend: (clientId, revision) =>
      store.update((entries) => {
        const refused = entries.find((entry) => entry.clientId === clientId && entry.refusal);
        if (!refused) return entries;
        const payload = revision ? revision.payload : refused.payload;
        const kept = entries.filter((entry) => !revision?.supersededIds?.includes(entry.clientId));
        // The server stores nothing for a refused request, so its clientId is still unused.
        return patchEntry(kept, clientId, { payload, attemptCount: 0, refusal: null });
      }),
    discard: async (clientIds) => {
      const isDiscarded = (entry: OutboxEntry): boolean => clientIds.includes(entry.clientId);
      const discarded = store.getState().entries.filter(isDiscarded);
      await store.update((entries) => entries.filter((entry) => !isDiscarded(entry)));
      for (const entry of discarded) {
        handlers.find(({ kind }) => kind === entry.kind)?.onRemoved?.(entry, context);
      }
    },
    waitForRefusal: (orderingKey) => waitForRefusal(store, orderingKey),
    start: () => {
      const stopFunctions = handlers.map((handler) => startReplay(store, handler, context));
      return () => stopFunctions.forEach((stopReplay) => stopReplay());
    },
  };
}
