import dayjs from 'dayjs';

import type { ApprovalDetail } from '@/api/schema';
import { formatMoneyInput } from '@/utils/money';

export const DEADLINE_HOUR = 17;

export type ApprovalFormValues = {
  subject: string;
  summary: string;
  amount: string;
  approverIds: string[];
  deadline: string;
};

/** An empty form, or one filled from the approval that it revises. */
export function buildInitialValues(previous?: ApprovalDetail): ApprovalFormValues {
  const defaultDeadline = dayjs().add(1, 'day').startOf('day').hour(DEADLINE_HOUR).toISOString();
  return {
    subject: previous?.subject ?? '',
    summary: previous?.summary ?? '',
    amount: previous?.amount ? formatMoneyInput(previous.amount) : '',
    approverIds: previous?.steps.map((step) => step.approverId) ?? [],
    deadline: previous && dayjs().isBefore(previous.deadline) ? previous.deadline : defaultDeadline,
  };
}
