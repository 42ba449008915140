import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type PagedQuery, usePagedQuery } from '@/api/pagination';
import type { Document, DocumentDetail } from '@/api/schema';
import { useSession } from '@/auth/session-context';

export const documentKeys = {
  all: ['document'],
  lists: ['document', 'list'],
  list: (projectId?: string) => ['document', 'list', projectId ?? 'all'],
  detail: (id: string) => ['document', 'detail', id],
};

export function useDocuments(projectId?: string): PagedQuery<Document> {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: documentKeys.list(projectId),
    fetchPage: (cursor) => api.get('/documents', { query: { projectId, cursor } }),
  });
}

export function useDocument(id: string): UseQueryResult<DocumentDetail> {
  const { api } = useSession();
  return useQuery({
    queryKey: documentKeys.detail(id),
    queryFn: () => api.get('/documents/{id}', { path: { id } }),
  });
}
