import dayjs from 'dayjs';
import { t } from 'i18next';

import type { Approval, ApprovalStatus } from '@/api/schema';
import type { Tone } from '@/theme/tokens';
import { formatDayAndTime, formatTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { joinParts } from '@/utils/text';

export const STATUS_TONES: Record<ApprovalStatus, Tone> = {
  pending: 'info',
  escalated: 'error',
  approved: 'primary',
  rejected: 'error',
  changes_requested: 'warning',
  withdrawn: 'neutral',
};

/** Who has the approval now: its escalation target, else its owner. */
export function getHolder(approval: Approval): { id: string; name: string } {
  return {
    id: approval.escalatedToId ?? approval.ownerId,
    name: approval.escalatedToName ?? approval.ownerName,
  };
}

export function formatApprovalNumber({ number }: Pick<Approval, 'number'>): string {
  return t('approvals.number', { number });
}

export function formatStep({ stepNumber, stepCount }: Approval): string | undefined {
  return stepCount > 1 ? t('approvals.step', { stepNumber, stepCount }) : undefined;
}

export function formatEscalationTime(escalatesAt: string, now: number): string {
  const time = formatTime(escalatesAt);
  if (dayjs(now).isSame(escalatesAt, 'day')) return t('approvals.escalates.today', { time });
  if (dayjs(now).add(1, 'day').isSame(escalatesAt, 'day'))
    return t('approvals.escalates.tomorrow', { time });
  return t('approvals.escalates.later', { time: formatDayAndTime(escalatesAt, now) });
}

/** Number, subject and amount on one line. */
export function summarizeApproval(approval: Approval): string {
  return joinParts(
    formatApprovalNumber(approval),
    approval.subject,
    approval.amount && formatMoney(approval.amount),
  );
}
