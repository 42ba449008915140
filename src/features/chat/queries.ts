import {
  type QueryClient,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ApiClient } from '@/api/api-client';
import { type PagedQuery, usePagedQuery } from '@/api/pagination';
import type { Conversation, ConversationCounts, ConversationDetail, Message } from '@/api/schema';
import { useSession } from '@/auth/session-context';

export const MESSAGES_PER_PAGE = 50;
/** How many messages a conversation opens with on each side of a message: more than a screenful. */
export const CONTEXT_MESSAGE_COUNT = 25;

export const chatKeys = {
  conversations: ['conversation'],
  overview: ['conversation', 'overview'],
  list: ['conversation', 'overview', 'list'],
  counts: ['conversation', 'overview', 'counts'],
  detail: (id: string) => ['conversation', 'detail', id],
  message: (id: string) => ['message', 'detail', id],
  pages: (conversationId: string) => ['message', 'page', conversationId],
  page: (conversationId: string, pageIndex: number) => [
    'message',
    'page',
    conversationId,
    pageIndex,
  ],
};

export function useConversations(): PagedQuery<Conversation> {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: chatKeys.list,
    fetchPage: (cursor) => api.get('/conversations', { query: { cursor } }),
  });
}

export function useConversationCounts(): ConversationCounts | undefined {
  const { api } = useSession();
  return useQuery({ queryKey: chatKeys.counts, queryFn: () => api.get('/conversations/counts') })
    .data;
}

export function useUnreadMessageCount(): number | undefined {
  return useConversationCounts()?.unreadMessageCount;
}

function defineConversationQuery(api: ApiClient, id: string): UseQueryOptions<ConversationDetail> {
  return {
    queryKey: chatKeys.detail(id),
    queryFn: () => api.get('/conversations/{id}', { path: { id } }),
  };
}

export function useConversation(id: string): UseQueryResult<ConversationDetail> {
  return useQuery(defineConversationQuery(useSession().api, id));
}

export function useMessage(id: string): UseQueryResult<Message> {
  const { api } = useSession();
  return useQuery({
    queryKey: chatKeys.message(id),
    queryFn: () => api.get('/messages/{id}', { path: { id } }),
  });
}

/** Sequences have no gaps, so a page is a fixed range: page 0 is messages 1 to 50, and so on. */
export function getPageIndex(sequence: number): number {
  return Math.max(0, Math.ceil(sequence / MESSAGES_PER_PAGE) - 1);
}

export function defineMessagePageQuery(
  api: ApiClient,
  id: string,
  pageIndex: number,
): UseQueryOptions<Message[]> {
  const query = { afterSequence: pageIndex * MESSAGES_PER_PAGE, limit: MESSAGES_PER_PAGE };
  return {
    queryKey: chatKeys.page(id, pageIndex),
    queryFn: async () =>
      (await api.get('/conversations/{id}/messages', { path: { id }, query })).items,
  };
}

/** Loads a conversation and its newest messages unless they are current, for offline reading. */
export function prefetchConversation(
  queryClient: QueryClient,
  api: ApiClient,
  { id, lastSequence }: Conversation,
): void {
  void queryClient.prefetchQuery({ ...defineConversationQuery(api, id), staleTime: Infinity });
  const firstPageIndex = getPageIndex(lastSequence - CONTEXT_MESSAGE_COUNT);
  for (let index = firstPageIndex; index <= getPageIndex(lastSequence); index++) {
    const query = defineMessagePageQuery(api, id, index);
    void queryClient.prefetchQuery({ ...query, staleTime: Infinity });
  }
}
