import type { TaskCounts } from '@/api/schema';

import { createBucketResolver, DUE_BUCKETS, type DueBucket } from '../due-time';
import type { DisplayedTask } from '../task-change';

export type TaskListEntry = DisplayedTask | { id: DueBucket; isHeader: true; count: number };

export type TaskSections = { entries: TaskListEntry[]; counts: Record<DueBucket, number> };

/** Groups open tasks under their headers. The counts include the pages that are not loaded. */
export function buildTaskSections(
  tasks: DisplayedTask[],
  unloadedCounts: TaskCounts | undefined,
  now: number,
): TaskSections {
  const resolveBucket = createBucketResolver(now);
  const buckets: Record<DueBucket, DisplayedTask[]> = { overdue: [], dueToday: [], upNext: [] };
  for (const task of tasks) buckets[resolveBucket(task.dueAt)].push(task);

  const counts = {
    overdue: buckets.overdue.length + (unloadedCounts?.overdueCount ?? 0),
    dueToday: buckets.dueToday.length + (unloadedCounts?.dueTodayCount ?? 0),
    upNext: buckets.upNext.length + (unloadedCounts?.upNextCount ?? 0),
  };
  const entries = DUE_BUCKETS.filter((id) => buckets[id].length > 0).flatMap(
    (id): TaskListEntry[] => [{ id, isHeader: true, count: counts[id] }, ...buckets[id]],
  );
  return { entries, counts };
}
