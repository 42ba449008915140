import { randomUUID } from 'expo-crypto';

import type { Member, Task } from '@/api/schema';

import { type TaskFields, UNSENT } from '../task-change';

export type TaskFormValues = Omit<TaskFields, 'blockedReason'> & { blockedReason: string };

export function toFormValues(task: Task): TaskFormValues {
  const { title, description, assigneeId, assigneeName, projectId, projectName } = task;
  const { dueAt, priority, status } = task;
  return {
    title,
    description,
    assigneeId,
    assigneeName,
    projectId,
    projectName,
    dueAt,
    priority,
    status,
    blockedReason: task.blockedReason ?? '',
  };
}

export function toTaskFields(values: TaskFormValues): TaskFields {
  return {
    ...values,
    title: values.title.trim(),
    description: values.description.trim(),
    blockedReason: values.status === 'blocked' ? values.blockedReason.trim() : null,
  };
}

/** A task that exists only on this phone. Its id becomes the `clientId` that creates it. */
export function buildDraftTask(creator: Member, initialValues: Partial<Task>): Task {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    number: UNSENT,
    version: UNSENT,
    title: '',
    description: '',
    assigneeId: creator.id,
    assigneeName: creator.name,
    creatorId: creator.id,
    creatorName: creator.name,
    projectId: null,
    projectName: null,
    routineId: null,
    sourceMessageId: null,
    dueAt: null,
    priority: 'normal',
    status: 'open',
    blockedReason: null,
    createdAt: now,
    updatedAt: now,
    updatedByName: creator.name,
    completedAt: null,
    allowedActions: ['edit', 'reassign', 'delete', 'comment'],
    ...initialValues,
  };
}
