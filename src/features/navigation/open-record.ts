import type { RecordReference, RecordType } from '@/api/schema';

import { openLink } from './pending-link';

const PATH_PREFIXES: Partial<Record<RecordType, string>> = {
  approval: '/approvals',
  conversation: '/conversations',
  document: '/documents',
  message: '/messages',
  project: '/projects',
  request: '/requests',
  routine: '/routines',
  task: '/tasks',
  user: '/directory',
};

/** Returns null for a record type that has no screen. */
export function getRecordPath({ type, id }: RecordReference): string | null {
  // A link can name any type, including a property of every object.
  if (!Object.hasOwn(PATH_PREFIXES, type)) return null;
  return `${PATH_PREFIXES[type]}/${encodeURIComponent(id)}`;
}

/**
 * Opens the record of a row, a push or a link, once the app is signed in and unlocked.
 * With `alert`, it first switches to that workspace, and marks the record's inbox item as read.
 */
export function openRecord(record: RecordReference, alert?: { workspaceId?: string }): void {
  const path = getRecordPath(record);
  if (path) openLink({ path, workspaceId: alert?.workspaceId, inboxTargetId: alert && record.id });
}
