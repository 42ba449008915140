/** Which tasks a list holds and in which order: the server's rules, for changes it has not seen. */
import type { Task } from '@/api/schema';

import {
  type DisplayedTask,
  isCompleted,
  overlayEntries,
  type TaskEntry,
  UNSENT,
} from './task-change';

/** The query parameters of `GET /tasks`. */
export type TaskFilter = {
  scope?: 'mine' | 'team';
  state?: 'open' | 'completed' | 'all';
  projectId?: string;
  routineId?: string;
};

export function matchesFilter(task: Task, filter: TaskFilter, userId: string): boolean {
  const { scope = 'mine', state = 'open', projectId, routineId } = filter;
  if (state !== 'all' && isCompleted(task.status) !== (state === 'completed')) return false;
  if (routineId) return task.routineId === routineId;
  if (projectId) return task.projectId === projectId;
  return scope === 'team' || task.assigneeId === userId;
}

function sortTasks(tasks: DisplayedTask[]): DisplayedTask[] {
  const LAST = Number.MAX_SAFE_INTEGER;
  const rows = tasks.map((task) => {
    const dueTime = task.dueAt ? Date.parse(task.dueAt) : LAST;
    return {
      task,
      group: task.completedAt ? 1 : 0,
      sortKey: task.completedAt ? -Date.parse(task.completedAt) : dueTime,
      number: task.number === UNSENT ? LAST : task.number,
    };
  });
  rows.sort((a, b) => a.group - b.group || a.sortKey - b.sortKey || a.number - b.number);
  return rows.map((row) => row.task);
}

/** Applies the outbox's `entries` to the loaded tasks. The others keep their identity. */
export function buildTaskList(
  loadedTasks: Task[],
  entries: TaskEntry[],
  isIncluded: (task: Task) => boolean,
): DisplayedTask[] {
  const tasksById = new Map<string, DisplayedTask>(loadedTasks.map((task) => [task.id, task]));
  const entriesById = new Map<string, [TaskEntry, ...TaskEntry[]]>();
  for (const entry of entries) {
    const taskEntries = entriesById.get(entry.orderingKey);
    if (taskEntries) taskEntries.push(entry);
    else entriesById.set(entry.orderingKey, [entry]);
  }
  for (const [id, taskEntries] of entriesById) {
    const task = overlayEntries(tasksById.get(id), taskEntries);
    if (task && isIncluded(task)) tasksById.set(id, task);
    else tasksById.delete(id);
  }
  return sortTasks([...tasksById.values()]);
}
