import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchAllPages, type PagedQuery, usePagedQuery } from '@/api/pagination';
import type {
  RequestCounts,
  RequestDetail,
  RequestEvent,
  RequestType,
  ServiceRequest,
} from '@/api/schema';
import { useSession } from '@/auth/session-context';

export type RequestScope = 'mine' | 'to_handle';

export const requestKeys = {
  all: ['request'],
  counts: ['request', 'counts'],
  types: ['request_type'],
  list: (scope: RequestScope) => ['request', 'list', scope],
  detail: (id: string) => ['request', 'detail', id],
  events: (id: string) => ['request', 'events', id],
};

export function useRequests(scope: RequestScope): PagedQuery<ServiceRequest> {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: requestKeys.list(scope),
    fetchPage: (cursor) => api.get('/requests', { query: { scope, cursor } }),
  });
}

export function useRequestCounts(): RequestCounts | undefined {
  const { api } = useSession();
  return useQuery({ queryKey: requestKeys.counts, queryFn: () => api.get('/requests/counts') })
    .data;
}

export function useOpenRequestCount(): number | undefined {
  return useRequestCounts()?.openCount;
}

export function useRequest(id: string): UseQueryResult<RequestDetail> {
  const { api } = useSession();
  return useQuery({
    queryKey: requestKeys.detail(id),
    queryFn: () => api.get('/requests/{id}', { path: { id } }),
  });
}

export function useRequestEvents(id: string): UseQueryResult<RequestEvent[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: requestKeys.events(id),
    queryFn: () =>
      fetchAllPages((query) => api.get('/requests/{id}/events', { path: { id }, query })),
  });
}

export function useRequestTypes(): UseQueryResult<RequestType[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: requestKeys.types,
    queryFn: () => fetchAllPages((query) => api.get('/request-types', { query })),
    // No realtime event announces a change of a type.
    staleTime: 0,
  });
}
