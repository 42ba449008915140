import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ApiClient } from '@/api/api-client';
import { fetchAllPages, type PagedQuery, usePagedQuery } from '@/api/pagination';
import type { Approval, ApprovalCounts, ApprovalDetail, DecisionEvent } from '@/api/schema';
import { useHasPermission, useSession } from '@/auth/session-context';

export const APPROVAL_QUEUES = ['pending', 'escalated', 'decided'] as const;
export type ApprovalQueue = (typeof APPROVAL_QUEUES)[number];

export const APPROVAL_SCOPES = ['mine', 'team'] as const;
export type ApprovalScope = (typeof APPROVAL_SCOPES)[number];

export const approvalKeys = {
  all: ['approval'],
  counts: (scope: ApprovalScope) => ['approval', 'counts', scope],
  requested: ['approval', 'requested'],
  queue: (queue: ApprovalQueue, scope: ApprovalScope) => ['approval', 'queue', queue, scope],
  detail: (id: string) => ['approval', 'detail', id],
  events: (id: string) => ['approval', 'events', id],
};

type QueryDefinition<Data> = { queryKey: string[]; queryFn: () => Promise<Data> };

function defineDetailQuery(api: ApiClient, id: string): QueryDefinition<ApprovalDetail> {
  return {
    queryKey: approvalKeys.detail(id),
    queryFn: () => api.get('/approvals/{id}', { path: { id } }),
  };
}

function defineEventsQuery(api: ApiClient, id: string): QueryDefinition<DecisionEvent[]> {
  return {
    queryKey: approvalKeys.events(id),
    queryFn: () =>
      fetchAllPages((query) => api.get('/approvals/{id}/events', { path: { id }, query })),
  };
}

export function useApprovalQueue(
  queue: ApprovalQueue,
  scope: ApprovalScope = 'mine',
): PagedQuery<Approval> {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: approvalKeys.queue(queue, scope),
    fetchPage: (cursor) => api.get('/approvals', { query: { state: queue, scope, cursor } }),
    enabled: useHasPermission('decide_approvals'),
  });
}

export function useRequestedApprovals(): PagedQuery<Approval> {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: approvalKeys.requested,
    fetchPage: (cursor) => api.get('/approvals/requested', { query: { cursor } }),
  });
}

export function useApprovalCounts(scope: ApprovalScope = 'mine'): ApprovalCounts | undefined {
  const { api } = useSession();
  const enabled = useHasPermission('decide_approvals');
  return useQuery({
    queryKey: approvalKeys.counts(scope),
    queryFn: () => api.get('/approvals/counts', { query: { scope } }),
    enabled,
  }).data;
}

export function useApproval(id: string): UseQueryResult<ApprovalDetail> {
  return useQuery(defineDetailQuery(useSession().api, id));
}

export function useDecisionEvents(id: string): UseQueryResult<DecisionEvent[]> {
  return useQuery(defineEventsQuery(useSession().api, id));
}

/** Loads an approval and its trail, unless that version of it is cached. */
export function prefetchApproval(
  queryClient: QueryClient,
  api: ApiClient,
  { id, version }: Approval,
): void {
  if (queryClient.getQueryData<ApprovalDetail>(approvalKeys.detail(id))?.version === version)
    return;
  void queryClient.prefetchQuery(defineDetailQuery(api, id));
  void queryClient.prefetchQuery(defineEventsQuery(api, id));
}
