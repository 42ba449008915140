import {
  type InfiniteData,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { type Page, type PagedQuery, updatePages, usePagedQuery } from '@/api/pagination';
import type { InboxCounts, InboxItem, InboxItemPatch, operations } from '@/api/schema';
import { useSession } from '@/auth/session-context';

export type InboxFilter = NonNullable<
  NonNullable<operations['list_inbox_items']['parameters']['query']>['filter']
>;

export const inboxKeys = {
  all: ['inbox_item'],
  lists: ['inbox_item', 'list'],
  counts: ['inbox_item', 'counts'],
} as const;

export function useInboxItems(filter: InboxFilter): PagedQuery<InboxItem> {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: [...inboxKeys.lists, filter],
    fetchPage: (cursor) => api.get('/inbox', { query: { filter, cursor } }),
  });
}

export function useInboxCounts(): InboxCounts | undefined {
  const { api } = useSession();
  return useQuery({ queryKey: inboxKeys.counts, queryFn: () => api.get('/inbox/counts') }).data;
}

/** Shows `updateItems` in every cached list at once, and takes it back if `send` fails. */
function useOptimisticInboxMutation<Variables>(
  send: (variables: Variables) => Promise<unknown>,
  updateItems: (items: InboxItem[], variables: Variables) => InboxItem[],
): UseMutationResult<unknown, Error, Variables> {
  const queryClient = useQueryClient();
  const filters = { queryKey: inboxKeys.lists };
  return useMutation({
    mutationFn: send,
    onMutate: async (variables) => {
      await queryClient.cancelQueries(filters);
      const snapshots = queryClient.getQueriesData(filters);
      queryClient.setQueriesData<InfiniteData<Page<InboxItem>>>(filters, (data) =>
        updatePages(data, (items) => updateItems(items, variables)),
      );
      return snapshots;
    },
    onError: (_error, _variables, snapshots) =>
      snapshots?.forEach(([key, data]) => queryClient.setQueryData(key, data)),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: inboxKeys.all }),
  });
}

export type InboxItemUpdate = { id: string; patch: InboxItemPatch };

export function useUpdateInboxItem(): UseMutationResult<unknown, Error, InboxItemUpdate> {
  const { api } = useSession();
  return useOptimisticInboxMutation<InboxItemUpdate>(
    ({ id, patch }) => api.patch('/inbox/{id}', { path: { id }, body: patch }),
    (items, { id, patch }) =>
      // Snoozing or unsnoozing moves an item out of whichever list shows it.
      patch.snoozedUntil === undefined
        ? items.map((item) => (item.id === id ? { ...item, read: patch.read ?? item.read } : item))
        : items.filter((item) => item.id !== id),
  );
}

export function useMarkInboxRead(): UseMutationResult<unknown, Error, void> {
  const { api } = useSession();
  return useOptimisticInboxMutation<void>(
    () => api.post('/inbox/read-all'),
    (items) => items.map((item) => (item.snoozedUntil ? item : { ...item, read: true })),
  );
}
