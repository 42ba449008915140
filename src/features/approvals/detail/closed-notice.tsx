import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApprovalDetail } from '@/api/schema';
import { Notice } from '@/components/notice';
import { formatDayAndTime } from '@/utils/dates';
import { joinParts } from '@/utils/text';
import { useNow } from '@/utils/use-now';

import { STATUS_TONES } from '../presentation';

/** Says who closed an approval and when, for someone who opens it from an outdated alert. */
export function ClosedNotice({ approval }: { approval: ApprovalDetail }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const { status, decidedAt, steps, stepNumber, requesterName } = approval;
  if (status === 'pending' || status === 'escalated' || !decidedAt) return null;

  const canResubmit = approval.allowedActions.includes('resubmit');
  const name = status === 'withdrawn' ? requesterName : (steps[stepNumber - 1]?.approverName ?? '');
  const outcome = joinParts(
    t(`approvals.closed.${status}`, { name }),
    formatDayAndTime(decidedAt, now),
  );
  return (
    <Notice
      icon="lock-closed-outline"
      tone={STATUS_TONES[status]}
      message={t(`approvals.closed.${canResubmit ? 'resubmitMessage' : 'message'}`, { outcome })}
    />
  );
}
