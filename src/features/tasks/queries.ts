import { type InfiniteData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useEffect, useMemo } from 'react';

import type { ApiClient } from '@/api/api-client';
import { type Page, type PagedQuery, usePagedQuery } from '@/api/pagination';
import type { Task, TaskComment, TaskCounts, TaskEvent } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import type { QueryStatus } from '@/components/screen/query-content';
import { useOutboxEntries } from '@/outbox/outbox-context';
import { useNow } from '@/utils/use-now';

import { findCachedTask, taskKeys } from './task-cache';
import { type DisplayedTask, overlayEntries, UNSENT } from './task-change';
import { buildTaskList, matchesFilter, type TaskFilter } from './task-list';
import { taskOutboxHandler } from './task-outbox';

const PAGE_SIZE = 100;

export const TASK_FILTERS = {
  mine: { scope: 'mine', state: 'open' },
  team: { scope: 'team', state: 'open' },
  completed: { scope: 'mine', state: 'completed' },
} as const satisfies Record<string, TaskFilter>;

/** The open tasks on the pages after this one. `expiresAt` is when one of them changes bucket. */
type UnloadedCounts = TaskCounts & { expiresAt: string };
type TaskPage = Page<Task> & { unloadedCounts?: UnloadedCounts };

/** The counts travel with their page, so that loaded and unloaded tasks always add up. */
async function fetchTaskPage(
  api: ApiClient,
  filter: TaskFilter,
  cursor: string,
): Promise<TaskPage> {
  const query = { ...filter, cursor: cursor || undefined, limit: PAGE_SIZE };
  const page = await api.get('/tasks', { query });
  const { scope, state } = filter;
  if (!page.nextCursor || !scope || state !== 'open') return page;
  const [now, endOfDay] = [dayjs().toISOString(), dayjs().endOf('day').toISOString()];
  const counts = await api.get('/tasks/counts', {
    query: { scope, now, endOfDay, cursor: page.nextCursor },
  });
  return { ...page, unloadedCounts: { ...counts, expiresAt: counts.nextDueAt ?? endOfDay } };
}

function selectPages(data: InfiniteData<TaskPage>): TaskPage[] {
  return data.pages;
}

export function useTaskPages(filter: TaskFilter): PagedQuery<TaskPage> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: taskKeys.list(filter),
    queryFn: ({ pageParam }) => fetchTaskPage(api, filter, pageParam),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: selectPages,
  });
}

type TaskList = {
  query: PagedQuery<unknown>;
  /** The loaded tasks with the user's pending changes applied. */
  tasks: DisplayedTask[] | undefined;
  unloadedCounts: TaskCounts | undefined;
};

export function useTaskList({ scope, state, projectId, routineId }: TaskFilter): TaskList {
  const { userId } = useSession();
  const filter = useMemo(
    () => ({ scope, state, projectId, routineId }),
    [scope, state, projectId, routineId],
  );
  const query = useTaskPages(filter);
  const { data: pages, isPaused, refetch } = query;
  const entries = useOutboxEntries(taskOutboxHandler);
  const tasks = useMemo(() => {
    const loadedTasks = pages?.flatMap((page) => page.items) ?? [];
    const list = buildTaskList(loadedTasks, entries, (task) => matchesFilter(task, filter, userId));
    // Offline, a list that was never loaded still shows what the user has queued for it.
    return pages || (isPaused && list.length > 0) ? list : undefined;
  }, [pages, isPaused, entries, filter, userId]);

  const unloadedCounts = pages?.at(-1)?.unloadedCounts;
  const now = useNow();
  const areCountsExpired = unloadedCounts && Date.parse(unloadedCounts.expiresAt) < now;
  useEffect(() => {
    if (areCountsExpired) void refetch({ cancelRefetch: false });
  }, [areCountsExpired, refetch]);

  return { query, tasks, unloadedCounts };
}

/** A task that any cached list holds opens at once, and offline. */
export function useTask(id: string): QueryStatus & { data: DisplayedTask | undefined } {
  const { api, queryClient } = useSession();
  const [firstEntry, ...laterEntries] = useOutboxEntries(taskOutboxHandler, id);
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: taskKeys.detail(id),
    queryFn: () => api.get('/tasks/{id}', { path: { id } }),
    enabled: firstEntry?.payload.action !== 'create',
  });
  const stored = findCachedTask(queryClient, id) ?? data;
  const overlaid = firstEntry && overlayEntries(stored, [firstEntry, ...laterEntries]);
  return { data: overlaid ?? stored, error, isPaused, refetch };
}

export function useTaskComments({ id, version }: Task): PagedQuery<TaskComment> {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: taskKeys.comments(id),
    fetchPage: (cursor) => api.get('/tasks/{id}/comments', { path: { id }, query: { cursor } }),
    enabled: version !== UNSENT,
  });
}

export function useTaskEvents({ id }: Task): PagedQuery<TaskEvent> {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: taskKeys.events(id),
    fetchPage: (cursor) => api.get('/tasks/{id}/events', { path: { id }, query: { cursor } }),
  });
}
