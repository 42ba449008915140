import { t } from 'i18next';

import { ApiError } from '@/api/api-error';
import { getErrorMessage } from '@/api/error-message';
import type { ErrorBody } from '@/api/schema';
import type { Session } from '@/auth/session';
import type { IconName } from '@/components/icon';
import type { Services } from '@/services/services';

/** One write that the server has not confirmed. Stored as JSON: see `FORMAT_VERSION`. */
export type OutboxEntry<Payload = unknown> = {
  /** The idempotency key of the request. */
  clientId: string;
  kind: string;
  /** Entries with the same key, such as a task's or a conversation's id, are sent in order. */
  orderingKey: string;
  payload: Payload;
  createdAt: string;
  /** Stored before each attempt. Above 0, the request may have reached the server. */
  attemptCount: number;
  /** Why the server refused it. The entry then waits for the user to edit or discard it. */
  refusal: ErrorBody | null;
};

export type HandlerContext = { session: Session; services: Services };

export type EntryDescription = { icon: IconName; title: string; subtitle: string };

/** What a feature supplies for its kind of entry. */
export type OutboxHandler<Payload = unknown, Response = unknown> = {
  kind: string;
  /** Whether a refused entry lets later entries with its `orderingKey` go ahead. */
  canSkipRefusedEntries?: boolean;
  /** Must be idempotent by `entry.clientId`: it runs again after a lost response. */
  send(entry: OutboxEntry<Payload>, context: HandlerContext): Promise<Response>;
  /** Combines a new payload with a queued one that was never attempted; null keeps both. */
  merge?(queued: Payload, next: Payload): Payload | null;
  /** Adapts a later entry with the same `orderingKey` to the response of an earlier one. */
  rebase?(later: Payload, response: Response): Payload;
  /** Runs before the entry leaves the outbox: write `response` to the query cache here. */
  onSent?(entry: OutboxEntry<Payload>, response: Response, context: HandlerContext): void;
  /** Runs once a sent or discarded entry has left storage: delete its local files here. */
  onRemoved?(entry: OutboxEntry<Payload>, context: HandlerContext): void;
  /** The `clientId`s among `entries` that cannot succeed once `entry` is discarded. */
  listDependentIds?(entry: OutboxEntry<Payload>, entries: OutboxEntry[]): string[];
  /** The entry's row in the list of pending changes. */
  describe(entry: OutboxEntry<Payload>): EntryDescription;
  /** Defaults to true. A refused entry that cannot be edited can be sent again as it is. */
  canEdit?(entry: OutboxEntry<Payload>): boolean;
  /** Opens the screen where the user corrects a refused entry. */
  edit(entry: OutboxEntry<Payload>): void;
};

const PAYLOAD_TOO_LARGE_STATUS = 413;

/** Returns the refusal that `error` stands for, or null when the same request may yet succeed. */
export function toRefusal(error: unknown): ErrorBody | null {
  if (!(error instanceof ApiError)) {
    return { code: 'internal_error', message: getErrorMessage(error) };
  }
  // The session ends with these, and the entry waits for the user's next one.
  const isSessionError = error.code === 'unauthorized' || error.code === 'mobile_access_disabled';
  if (error.isTransient || isSessionError) return null;
  if (error.body) return { ...error.body, message: getErrorMessage(error) };
  // Any other answer without a body is a proxy's or a captive portal's, not the server's.
  return error.status === PAYLOAD_TOO_LARGE_STATUS
    ? { code: 'payload_too_large', message: t('outbox.tooLarge') }
    : null;
}
