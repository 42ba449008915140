import { type InfiniteData, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type Page, updatePages } from '@/api/pagination';
import type {
  Approval,
  ApprovalDetail,
  DecisionInput,
  NewApproval,
  TransferInput,
} from '@/api/schema';
import { useClientId } from '@/api/use-client-id';
import { useSession } from '@/auth/session-context';
import { inboxKeys } from '@/features/inbox/queries';

import { approvalKeys } from './queries';

type ApprovalMutation<Input> = UseMutationResult<ApprovalDetail, Error, Input>;
type Fields<Body> = Omit<Body, 'clientId' | 'version'>;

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
      // Drops outdated rows now, so that the next approval to open is never one already decided.
      for (const queue of ['pending', 'escalated'] as const) {
        queryClient.setQueryData<InfiniteData<Page<Approval>>>(approvalKeys.queue(queue), (data) =>
          updatePages(data, (rows) =>
            rows.filter((row) => row.id !== approval.id || row.version === approval.version),
          ),
        );
      }
    },
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: approvalKeys.all });
      void queryClient.invalidateQueries({ queryKey: inboxKeys.all });
    },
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

export function useEscalateApproval({
  id,
  version,
}: Approval): ApprovalMutation<Fields<TransferInput>> {
  const { api } = useSession();
  return useApprovalMutation((fields, clientId) =>
    api.post('/approvals/{id}/escalation', {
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
