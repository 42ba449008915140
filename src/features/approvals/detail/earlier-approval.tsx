import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ApprovalDetail } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { RowGroup } from '@/components/card';
import { ChangeRow } from '@/components/change-row';
import { SectionHeader } from '@/components/section-header';
import { spacing } from '@/theme/tokens';
import { formatDayAndTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { useNow } from '@/utils/use-now';

import { formatApprovalNumber } from '../presentation';
import { useApproval } from '../queries';
import { DecisionTrail } from './decision-trail';

const COMPARED_FIELDS = [
  'subject',
  'amount',
  'summary',
  'attachments',
  'approvers',
  'deadline',
] as const;

function formatFields(
  approval: ApprovalDetail,
  now: number,
): Record<(typeof COMPARED_FIELDS)[number], string> {
  return {
    subject: approval.subject,
    amount: approval.amount ? formatMoney(approval.amount) : t('approvals.revision.none'),
    summary: approval.summary || t('approvals.revision.none'),
    attachments:
      approval.attachments.map(({ fileName }) => fileName).join(', ') ||
      t('approvals.revision.none'),
    approvers: approval.steps.map((step) => step.approverName).join(', '),
    deadline: formatDayAndTime(approval.deadline, now),
  };
}

/** What `revision` changed since the approval `id`, and that approval's trail. */
export function EarlierApproval({
  id,
  revision,
}: {
  id: string;
  revision: ApprovalDetail;
}): ReactElement | null {
  const now = useNow();
  const earlier = useApproval(id).data;
  if (!earlier) return null;

  const before = formatFields(earlier, now);
  const after = formatFields(revision, now);
  const changedFields = COMPARED_FIELDS.filter((field) => before[field] !== after[field]);
  return (
    <>
      <SectionHeader title={t('approvals.revision.title')} />
      <RowGroup>
        {changedFields.length === 0 && (
          <AppText tone="neutral" style={styles.unchanged}>
            {t('approvals.revision.unchanged')}
          </AppText>
        )}
        {changedFields.map((field) => (
          <ChangeRow
            key={field}
            label={t(`approvals.form.${field}`)}
            before={before[field]}
            after={after[field]}
          />
        ))}
      </RowGroup>
      <SectionHeader
        title={t('approvals.trail.earlierTitle', { number: formatApprovalNumber(earlier) })}
      />
      <DecisionTrail approval={earlier} />
    </>
  );
}

const styles = StyleSheet.create({
  unchanged: { paddingVertical: spacing.md },
});
