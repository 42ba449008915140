/** The tasks in the query cache. */
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { type Page, updatePages } from '@/api/pagination';
import type { Task, TaskComment } from '@/api/schema';
import type { Session } from '@/auth/session';

import { pickNewer } from './task-change';
import { matchesFilter, type TaskFilter } from './task-list';

export const taskKeys = {
  all: ['task'],
  lists: ['task', 'list'],
  list: (filter: TaskFilter) => ['task', 'list', filter],
  detail: (id: string) => ['task', 'detail', id],
  comments: (id: string) => ['task', 'comments', id],
  events: (id: string) => ['task', 'events', id],
} as const;

type Pages<Item> = InfiniteData<Page<Item>>;

/** Returns the newest copy of a task in the detail and list queries. */
export function findCachedTask(queryClient: QueryClient, id: string): Task | undefined {
  const listedCopies = queryClient
    .getQueriesData<Pages<Task>>({ queryKey: taskKeys.lists })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items.filter((task) => task.id === id));
  return listedCopies.reduce<Task | undefined>(
    pickNewer,
    queryClient.getQueryData(taskKeys.detail(id)),
  );
}

function prependItem<Item>(data: Pages<Item> | undefined, item: Item): Pages<Item> | undefined {
  const pages = data?.pages.map((page, index) =>
    index === 0 ? { ...page, items: [item, ...page.items] } : page,
  );
  return data && pages && { ...data, pages };
}

export function removeCachedTask(queryClient: QueryClient, id: string): void {
  queryClient.setQueriesData<Pages<Task>>({ queryKey: taskKeys.lists }, (data) =>
    updatePages(data, (tasks) => tasks.filter((task) => task.id !== id)),
  );
}

/** Puts the server's `response` in its detail and in the lists that it belongs to, which sort it. */
export function storeTask({ queryClient, userId }: Session, response: Task): void {
  // A replayed write returns its original response, which may be older than the cache.
  const task = pickNewer(findCachedTask(queryClient, response.id), response);
  queryClient.setQueryData(taskKeys.detail(task.id), task);
  removeCachedTask(queryClient, task.id);
  queryClient.setQueriesData<Pages<Task>>(
    {
      queryKey: taskKeys.lists,
      predicate: ({ queryKey }) => matchesFilter(task, queryKey[2] as TaskFilter, userId),
    },
    (data) => prependItem(data, task),
  );
}

export function storeComment(queryClient: QueryClient, taskId: string, comment: TaskComment): void {
  queryClient.setQueryData<Pages<TaskComment>>(taskKeys.comments(taskId), (data) =>
    prependItem(
      updatePages(data, (comments) => comments.filter(({ id }) => id !== comment.id)),
      comment,
    ),
  );
}
