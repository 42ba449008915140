import { router } from 'expo-router';

import type { RecordReference, RecordType } from '@/api/schema';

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
  const prefix = PATH_PREFIXES[type];
  return prefix ? `${prefix}/${encodeURIComponent(id)}` : null;
}

export function openRecord(record: RecordReference): void {
  const path = getRecordPath(record);
  if (path) router.push(path);
}
