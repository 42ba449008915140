import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApprovalDetail } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { FeaturedCard } from '@/components/card';
import { Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { StatusChip } from '@/components/status-chip';
import { AttachmentList } from '@/features/attachments/attachment-view';
import { SourceMessageLink } from '@/features/chat/source-message-link';
import { PersonTile } from '@/features/directory/person-tile';
import { formatDayAndTime, formatTimeRemaining } from '@/utils/dates';
import { getDeadlineProgress } from '@/utils/deadline';
import { formatMoney } from '@/utils/money';
import { joinParts } from '@/utils/text';
import { useNow } from '@/utils/use-now';

import { formatEscalationTime, formatStep, STATUS_TONES } from '../presentation';

export function ApprovalOverview({ approval }: { approval: ApprovalDetail }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { status, amount, deadline, escalatedToId, escalatedToName } = approval;
  const progress = getDeadlineProgress(approval.createdAt, deadline, now);
  return (
    <>
      <FeaturedCard>
        <Row spread>
          <StatusChip label={t(`approvals.statuses.${status}`)} tone={STATUS_TONES[status]} />
          <AppText variant="caption" tone="neutral">
            {formatStep(approval)}
          </AppText>
        </Row>
        <AppText variant="headline" selectable>
          {approval.subject}
        </AppText>
        {amount && <AppText variant="amount">{formatMoney(amount)}</AppText>}
        {approval.summary ? (
          <AppText tone="neutral" selectable>
            {approval.summary}
          </AppText>
        ) : null}
        {!approval.decidedAt && (
          <>
            <ProgressBar {...progress} />
            <Row spread wrap>
              <AppText variant="captionStrong" tone={progress.tone}>
                {joinParts(formatTimeRemaining(deadline, now), formatDayAndTime(deadline, now))}
              </AppText>
              {approval.escalatesAt && (
                <AppText variant="caption" tone="neutral">
                  {formatEscalationTime(approval.escalatesAt, now)}
                </AppText>
              )}
            </Row>
          </>
        )}
      </FeaturedCard>
      <Row wrap>
        <PersonTile
          label={t('approvals.requester')}
          userId={approval.requesterId}
          name={approval.requesterName}
        />
        <PersonTile
          label={t('approvals.owner')}
          userId={approval.ownerId}
          name={approval.ownerName}
        />
        {escalatedToId && escalatedToName && (
          <PersonTile
            label={t('approvals.escalatedTo')}
            userId={escalatedToId}
            name={escalatedToName}
          />
        )}
      </Row>
      <AttachmentList attachments={approval.attachments} />
      {approval.sourceMessageId && <SourceMessageLink messageId={approval.sourceMessageId} />}
    </>
  );
}
