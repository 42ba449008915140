import { t } from 'i18next';

import type { Task, TaskFieldName, TaskPriority, TaskStatus } from '@/api/schema';
import type { Tone } from '@/theme/tokens';

import { type DueBucket, formatDueTime } from './due-time';
import { UNSENT } from './task-change';

export const STATUS_TONES: Record<TaskStatus, Tone> = {
  open: 'neutral',
  in_progress: 'info',
  blocked: 'error',
  done: 'primary',
  cancelled: 'neutral',
};

export const BUCKET_TONES: Record<DueBucket, Tone> = {
  overdue: 'error',
  dueToday: 'warning',
  upNext: 'neutral',
};

export function formatTaskNumber({ number }: Pick<Task, 'number'>): string {
  return number === UNSENT ? t('tasks.form.newTitle') : t('tasks.number', { number });
}

/** For `assigneeId` and `projectId`, `value` is the name. */
export function formatFieldValue(field: TaskFieldName, value: string | null, now: number): string {
  if (field === 'dueAt') return formatDueTime(value, now);
  if (!value) return t('tasks.noValue');
  if (field === 'priority') return t(`tasks.priorities.${value as TaskPriority}`);
  if (field === 'status') return t(`tasks.statuses.${value as TaskStatus}`);
  return value;
}

export function formatTaskField(task: Task, field: TaskFieldName, now: number): string {
  const values = { ...task, assigneeId: task.assigneeName, projectId: task.projectName };
  return formatFieldValue(field, values[field], now);
}
