/** Due times in the device's time zone. A due date without a time is the end of that day. */
import dayjs, { type ConfigType } from 'dayjs';
import { t } from 'i18next';

import { formatDay, formatDayAndTime, formatTime } from '@/utils/dates';

export const DUE_BUCKETS = ['overdue', 'dueToday', 'upNext'] as const;
export type DueBucket = (typeof DUE_BUCKETS)[number];

export function toEndOfDay(day: ConfigType): string {
  return dayjs(day).endOf('day').toISOString();
}

export function hasTimeOfDay(dueAt: string): boolean {
  return !dayjs(dueAt).isSame(toEndOfDay(dueAt));
}

/** Returns the function that finds the bucket of an open task's due time at `now`. */
export function createBucketResolver(now: number): (dueAt: string | null) => DueBucket {
  const endOfToday = dayjs(now).endOf('day').valueOf();
  return (dueAt) => {
    const dueTime = dueAt ? Date.parse(dueAt) : Infinity;
    if (dueTime < now) return 'overdue';
    return dueTime <= endOfToday ? 'dueToday' : 'upNext';
  };
}

export function formatDueTime(dueAt: string | null, now: number): string {
  if (!dueAt) return t('tasks.due.none');
  return hasTimeOfDay(dueAt) ? formatDayAndTime(dueAt, now) : formatDay(dueAt, now);
}

/** For a row: "15:00" today, and "Yesterday" or "3 days ago" once the day has passed. */
export function formatDueTimeCompactly(dueAt: string | null, now: number): string {
  if (!dueAt) return formatDueTime(dueAt, now);
  const daysAgo = dayjs(now).startOf('day').diff(dayjs(dueAt).startOf('day'), 'day');
  if (daysAgo > 1) return t('tasks.due.daysAgo', { count: daysAgo });
  if (daysAgo === 1) return formatDay(dueAt, now);
  return daysAgo === 0 && hasTimeOfDay(dueAt) ? formatTime(dueAt) : formatDueTime(dueAt, now);
}
