import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { ApiClient } from '@/api/api-client';
import { type PagedQuery, usePagedQuery } from '@/api/pagination';
import type { Conversation, ConversationCounts, ConversationDetail, Message } from '@/api/schema';
import { useSession } from '@/auth/session-context';

export const MESSAGES_PER_PAGE = 50;

export const chatKeys = {
  conversations: ['conversation'],
  list: ['conversation', 'list'],
  counts: ['conversation', 'counts'],
  detail: (id: string) => ['conversation', 'detail', id],
  messages: ['message'],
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

export function defineConversationQuery(
  api: ApiClient,
  id: string,
): UseQueryOptions<ConversationDetail> {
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
