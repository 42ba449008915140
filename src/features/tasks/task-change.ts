/** What the outbox holds for a task, and how it changes what the user sees. */
import type { Task, TaskFieldName, TaskStatus } from '@/api/schema';
import type { OutboxEntry } from '@/outbox/outbox-entry';

export const TASK_FIELD_NAMES = [
  'title',
  'description',
  'assigneeId',
  'dueAt',
  'priority',
  'status',
  'blockedReason',
  'projectId',
] as const satisfies TaskFieldName[];

/** The fields that a user writes, with the names that show them before the server answers. */
export type TaskFields = Pick<Task, TaskFieldName | 'assigneeName' | 'projectName'>;
export type TaskEdits = Partial<TaskFields>;

/** `task` is the copy that the user acted on, so its `version` is the one sent. */
export type TaskWrite = { action: 'create' | 'update'; task: Task; edits: TaskEdits };
export type TaskChange =
  TaskWrite | { action: 'delete'; task: Task } | { action: 'comment'; task: Task; comment: string };

export type TaskEntry = OutboxEntry<TaskChange>;

/** A task with the user's pending changes applied. */
export type DisplayedTask = Task & { syncStatus?: 'queued' | 'refused' };

/** The `number` and `version` of a task that the server does not have yet. */
export const UNSENT = 0;

export function isCompleted(status: TaskStatus): boolean {
  return status === 'done' || status === 'cancelled';
}

export function isWrite(change: TaskChange): change is TaskWrite {
  return change.action === 'create' || change.action === 'update';
}

export function pickNewer(task: Task | undefined, other: Task): Task {
  return task && task.version >= other.version ? task : other;
}

/** Applies the server's rules for `blockedReason` and `completedAt` too. */
export function applyEdits(task: Task, edits: TaskEdits, editedAt: string): Task {
  const edited = { ...task, ...edits };
  return {
    ...edited,
    blockedReason: edited.status === 'blocked' ? edited.blockedReason : null,
    completedAt: isCompleted(edited.status) ? (task.completedAt ?? editedAt) : null,
  };
}

export function listChangedFields(before: TaskFields, after: TaskFields): TaskFieldName[] {
  return TASK_FIELD_NAMES.filter((name) => before[name] !== after[name]);
}

export function diffFields(before: TaskFields, after: TaskFields): TaskEdits {
  const names = [...listChangedFields(before, after)] as (keyof TaskFields)[];
  if (names.includes('assigneeId')) names.push('assigneeName');
  if (names.includes('projectId')) names.push('projectName');
  return Object.fromEntries(names.map((name) => [name, after[name]]));
}

export function mergeChanges(queued: TaskChange, next: TaskChange): TaskChange | null {
  if (!isWrite(queued) || next.action !== 'update') return null;
  return { ...queued, edits: { ...queued.edits, ...next.edits } };
}

/** A refused entry together with the edits queued behind it, which the user resolves as one. */
export type RefusedChange = { entry: TaskEntry; change: TaskChange; supersededIds: string[] };

/** `entries` are those of one task. */
export function findRefusedChange(entries: TaskEntry[]): RefusedChange | null {
  const entry = entries.find(({ refusal }) => refusal);
  if (!entry) return null;
  const refused: RefusedChange = { entry, change: entry.payload, supersededIds: [] };
  for (const later of entries.slice(entries.indexOf(entry) + 1)) {
    const merged = mergeChanges(refused.change, later.payload);
    if (!merged) continue;
    refused.change = merged;
    refused.supersededIds.push(later.clientId);
  }
  return refused;
}

/**
 * Shows `stored` with the `entries` of that task applied; null when it is being deleted. Refused
 * edits are left out, so that a task that could not be completed or deleted returns to its list.
 */
export function overlayEntries(
  stored: Task | undefined,
  entries: [TaskEntry, ...TaskEntry[]],
): DisplayedTask | null {
  const isRefused = entries.some((entry) => entry.refusal);
  let task = pickNewer(stored, entries[0].payload.task);
  for (const { payload, createdAt } of entries) {
    if (isRefused && payload.action !== 'create') continue;
    if (payload.action === 'delete') return null;
    if (isWrite(payload)) task = applyEdits(task, payload.edits, createdAt);
  }
  return { ...task, syncStatus: isRefused ? 'refused' : 'queued' };
}
