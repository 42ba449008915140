/** How the outbox sends, merges and presents changes to tasks. */
import { router } from 'expo-router';
import { t } from 'i18next';

import { ApiError, hasErrorCode } from '@/api/api-error';
import type { ErrorBody, Task, TaskComment } from '@/api/schema';
import type { Session } from '@/auth/session';
import type { Outbox } from '@/outbox/outbox';
import type { EntryDescription, OutboxHandler } from '@/outbox/outbox-entry';
import { filterEntries } from '@/outbox/outbox-context';

import { reviewConflict } from './conflict/dismissed-conflicts';
import { followOwnWrites, recordOwnWrite } from './own-writes';
import { removeCachedTask, storeComment, storeTask, taskKeys } from './task-cache';
import {
  applyEdits,
  findRefusedChange,
  isWrite,
  listChangedFields,
  mergeChanges,
  pickNewer,
  TASK_FIELD_NAMES,
  type TaskChange,
  type TaskEdits,
  type TaskEntry,
} from './task-change';

/** `task` is the copy that this request wrote. */
type TaskResponse = { task?: Task; comment?: TaskComment };

/** Returns the newer copy that a version conflict carries. */
export function findNewerCopy(refusal: ErrorBody | null | undefined): Task | undefined {
  return refusal?.code === 'version_conflict' ? (refusal.currentRecord as Task) : undefined;
}

function toRequestFields<Edits extends TaskEdits>(edits: Edits): Partial<Edits> {
  const names = TASK_FIELD_NAMES.filter((name) => name in edits);
  return Object.fromEntries(names.map((name) => [name, edits[name]])) as Partial<Edits>;
}

async function sendRequest(entry: TaskEntry, { api }: Session): Promise<TaskResponse> {
  const { clientId, payload: change } = entry;
  const { id, version, sourceMessageId } = change.task;
  const path = { id };
  switch (change.action) {
    case 'create': {
      const task = { ...change.task, ...change.edits };
      const { title, assigneeId } = task;
      const body = { ...toRequestFields(task), clientId, title, assigneeId, sourceMessageId };
      return { task: await api.post('/tasks', { body }) };
    }
    case 'update': {
      const body = { ...toRequestFields(change.edits), clientId, version };
      return { task: await api.patch('/tasks/{id}', { path, body }) };
    }
    case 'delete':
      await api.delete('/tasks/{id}', { path, body: { clientId, version } });
      return {};
    case 'comment': {
      const body = { clientId, comment: change.comment };
      return { comment: await api.post('/tasks/{id}/comments', { path, body }) };
    }
  }
}

/** A change whose result a colleague already brought about counts as sent. */
async function sendChange(entry: TaskEntry, session: Session): Promise<TaskResponse> {
  const change = entry.payload;
  try {
    return await sendRequest(entry, session);
  } catch (error) {
    if (hasErrorCode(error, 'not_found') && change.action !== 'create') {
      if (change.action === 'delete') return {};
      throw new ApiError(error.status, { code: 'not_found', message: t('tasks.pending.missing') });
    }
    const newerCopy = error instanceof ApiError && findNewerCopy(error.body);
    if (!newerCopy) throw error;
    storeTask(session, newerCopy);
    const reapplied = isWrite(change) && applyEdits(newerCopy, change.edits, entry.createdAt);
    if (reapplied && listChangedFields(newerCopy, reapplied).length === 0) return {};
    throw error;
  }
}

function describeChange(change: TaskChange): EntryDescription {
  const title = (isWrite(change) && change.edits.title) || change.task.title;
  switch (change.action) {
    case 'create':
      return { icon: 'add', title, subtitle: t('tasks.pending.create') };
    case 'update': {
      const { status } = change.edits;
      const names = TASK_FIELD_NAMES.filter((name) => name in change.edits);
      if (status && names.length === 1) {
        return { icon: 'checkbox-outline', title, subtitle: t(`tasks.statuses.${status}`) };
      }
      const fields = names.map((name) => t(`tasks.fields.${name}`).toLowerCase()).join(', ');
      return { icon: 'create-outline', title, subtitle: t('tasks.pending.update', { fields }) };
    }
    case 'delete':
      return { icon: 'trash-outline', title, subtitle: t('tasks.pending.delete') };
    case 'comment': {
      const subtitle = t('tasks.pending.comment', { comment: change.comment });
      return { icon: 'chatbubble-outline', title, subtitle };
    }
  }
}

export const taskOutboxHandler: OutboxHandler<TaskChange, TaskResponse> = {
  kind: 'task',
  send: (entry, { session }) => sendChange(entry, session),
  merge: mergeChanges,
  rebase: (later, { task }) => ({ ...later, task: pickNewer(task, later.task) }),
  onSent: ({ payload: change }, { task, comment }, { session }) => {
    const { queryClient } = session;
    if (task) {
      recordOwnWrite(session, change.task, task);
      storeTask(session, task);
    }
    if (comment) storeComment(queryClient, change.task.id, comment);
    if (change.action === 'delete') removeCachedTask(queryClient, change.task.id);
    // This also restarts any fetch that began before the write, and would bring the old copy back.
    void queryClient.invalidateQueries({ queryKey: taskKeys.all });
  },
  listDependentIds: ({ payload, orderingKey }, entries) =>
    payload.action === 'create'
      ? filterEntries(entries, taskOutboxHandler, orderingKey).map((entry) => entry.clientId)
      : [],
  describe: ({ payload }) => describeChange(payload),
  canEdit: ({ payload, refusal }) => isWrite(payload) || Boolean(findNewerCopy(refusal)),
  edit: ({ payload, refusal }) => {
    if (refusal && findNewerCopy(refusal)) reviewConflict(refusal);
    else router.push({ pathname: '/tasks/[id]/edit', params: { id: payload.task.id } });
  },
};

/** Queues `change`. An edit to a task whose last write was refused corrects that write. */
export function queueTaskChange(
  outbox: Outbox,
  session: Session,
  clientId: string,
  change: TaskChange,
): Promise<void> {
  const orderingKey = change.task.id;
  const entries = filterEntries(outbox.store.getState().entries, taskOutboxHandler, orderingKey);
  const refused = findRefusedChange(entries);
  const correction = refused && mergeChanges(refused.change, change);
  if (correction) {
    const { entry, supersededIds } = refused;
    return outbox.resend(entry.clientId, { payload: correction, supersededIds });
  }
  const payload = { ...change, task: followOwnWrites(session, change.task) };
  return outbox.enqueue(taskOutboxHandler, { clientId, orderingKey, payload });
}
