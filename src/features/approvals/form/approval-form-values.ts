import dayjs from 'dayjs';

import type { ApprovalDetail, Attachment } from '@/api/schema';
import { formatMoneyInput } from '@/utils/money';

export const DEADLINE_HOUR = 17;

export type ApprovalFormValues = {
  subject: string;
  summary: string;
  amount: string;
  attachments: Attachment[];
  approverIds: string[];
  deadline: string;
};

/** An empty form, or one filled from the approval that it revises. */
export function buildInitialValues(
  previous?: ApprovalDetail,
  initialSubject = '',
): ApprovalFormValues {
  const defaultDeadline = dayjs().add(1, 'day').startOf('day').hour(DEADLINE_HOUR).toISOString();
  return {
    subject: previous?.subject ?? initialSubject,
    summary: previous?.summary ?? '',
    amount: previous?.amount ? formatMoneyInput(previous.amount) : '',
    attachments: previous?.attachments ?? [],
    approverIds: previous?.steps.map((step) => step.approverId) ?? [],
    deadline: previous && dayjs().isBefore(previous.deadline) ? previous.deadline : defaultDeadline,
  };
}
