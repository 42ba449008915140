import { useEffect, useMemo } from 'react';

import type { Approval } from '@/api/schema';
import { useSession } from '@/auth/session-context';

import { getHolder } from './presentation';
import { prefetchApproval, useApprovalQueue } from './queries';

const PREFETCH_COUNT = 8;

/** The loaded approvals that the user holds, in the order to clear them: escalated ones first. */
export function useWaitingApprovals(): Approval[] {
  const { userId } = useSession();
  const escalated = useApprovalQueue('escalated').data;
  const pending = useApprovalQueue('pending').data;
  return useMemo(
    () =>
      [...(escalated ?? []), ...(pending ?? [])].filter(
        (approval) => getHolder(approval).id === userId,
      ),
    [escalated, pending, userId],
  );
}

/** Caches the next approvals to decide, so that they open at once, also offline. */
export function usePrefetchWaitingApprovals(): void {
  const { api, queryClient } = useSession();
  const waitingApprovals = useWaitingApprovals();
  useEffect(() => {
    waitingApprovals
      .slice(0, PREFETCH_COUNT)
      .forEach((approval) => prefetchApproval(queryClient, api, approval));
  }, [waitingApprovals, queryClient, api]);
}

/** The approval after `id`, wrapping around to the first. */
export function findNextApproval(waitingApprovals: Approval[], id: string): Approval | undefined {
  const index = waitingApprovals.findIndex((approval) => approval.id === id);
  return waitingApprovals[index + 1] ?? waitingApprovals.find((approval) => approval.id !== id);
}
