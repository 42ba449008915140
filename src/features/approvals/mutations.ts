import {
  type InfiniteData,
  type QueryClient,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';

import { type Page, updatePages } from '@/api/pagination';
import type {
  Approval,
  ApprovalDetail,
  BulkApprovalResponse,
  DecisionInput,
  NewApproval,
  TransferInput,
} from '@/api/schema';
import { useClientId } from '@/api/use-client-id';
import { useSession } from '@/auth/session-context';
import { inboxKeys } from '@/features/inbox/queries';

import { approvalKeys } from './queries';

export type TransferKind = 'escalate' | 'reassign';
type ApprovalMutation<Input> = UseMutationResult<ApprovalDetail, Error, Input>;
type Fields<Body> = Omit<Body, 'clientId' | 'version'>;

/** Drops outdated rows at once, so that the next approval to open is never one already decided. */
function removeOutdatedRows(queryClient: QueryClient, changedApprovals: Approval[]): void {
  const isOutdated = (row: Approval): boolean =>
    changedApprovals.some(({ id, version }) => row.id === id && row.version !== version);
  for (const queue of ['pending', 'escalated'] as const) {
    queryClient.setQueryData<InfiniteData<Page<Approval>>>(
      approvalKeys.queue(queue, 'mine'),
      (data) => updatePages(data, (rows) => rows.filter((row) => !isOutdated(row))),
    );
  }
}

function invalidateApprovals(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: approvalKeys.all });
  void queryClient.invalidateQueries({ queryKey: inboxKeys.all });
}

/** Approval writes are never queued: they fail at once when offline. */
function useApprovalMutation<Input>(
  send: (input: Input, clientId: string) => Promise<ApprovalDetail>,
): ApprovalMutation<Input> {
  const { queryClient } = useSession();
  const clientId = useClientId();
  return useMutation({
    mutationFn: (input) => send(input, clientId),
    onSuccess: (approval) => {
      queryClient.setQueryData(approvalKeys.detail(approval.id), approval);
      removeOutdatedRows(queryClient, [approval]);
    },
    onSettled: () => invalidateApprovals(queryClient),
  });
}

export function useApproveInBulk(
  selection: Approval[],
): UseMutationResult<BulkApprovalResponse, Error, void> {
  const { api, queryClient } = useSession();
  const clientId = useClientId();
  const approvals = selection.map(({ id, version }) => ({ id, version }));
  return useMutation({
    mutationFn: () => api.post('/approvals/bulk-approval', { body: { clientId, approvals } }),
    onSuccess: ({ results }) =>
      removeOutdatedRows(
        queryClient,
        results.flatMap((result) => result.approval ?? []),
      ),
    onSettled: () => invalidateApprovals(queryClient),
  });
}

export function useCreateApproval(): ApprovalMutation<Fields<NewApproval>> {
  const { api } = useSession();
  return useApprovalMutation((fields, clientId) =>
    api.post('/approvals', { body: { ...fields, clientId } }),
  );
}

export function useDecideApproval({
  id,
  version,
}: Approval): ApprovalMutation<Fields<DecisionInput>> {
  const { api } = useSession();
  return useApprovalMutation((fields, clientId) =>
    api.post('/approvals/{id}/decision', { path: { id }, body: { ...fields, clientId, version } }),
  );
}

export function useTransferApproval(
  { id, version }: Approval,
  kind: TransferKind,
): ApprovalMutation<Fields<TransferInput>> {
  const { api } = useSession();
  return useApprovalMutation((fields, clientId) =>
    api.post(kind === 'escalate' ? '/approvals/{id}/escalation' : '/approvals/{id}/reassignment', {
      path: { id },
      body: { ...fields, clientId, version },
    }),
  );
}

export function useWithdrawApproval({ id, version }: Approval): ApprovalMutation<void> {
  const { api } = useSession();
  return useApprovalMutation((_, clientId) =>
    api.post('/approvals/{id}/withdrawal', { path: { id }, body: { clientId, version } }),
  );
}

export function useCommentOnApproval({ id }: Approval): ApprovalMutation<string> {
  const { api } = useSession();
  return useApprovalMutation((comment, clientId) =>
    api.post('/approvals/{id}/comments', { path: { id }, body: { clientId, comment } }),
  );
}
