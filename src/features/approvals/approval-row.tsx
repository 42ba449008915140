import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Approval } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { StatusChip } from '@/components/status-chip';
import { PersonAvatar } from '@/features/directory/person-avatar';
import { useDisplayName } from '@/features/directory/use-display-name';
import { openRecord } from '@/features/navigation/open-record';
import { useColors } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { formatDay, formatDayAndTime, formatTimeRemaining } from '@/utils/dates';
import { getDeadlineProgress } from '@/utils/deadline';
import { formatMoneyCompactly } from '@/utils/money';
import { joinParts } from '@/utils/text';
import { useNow } from '@/utils/use-now';

import { formatApprovalNumber, formatStep, getHolder, STATUS_TONES } from './presentation';

type Props = {
  approval: Approval;
  /** Defined while the list is selecting: the row is then a checkbox. */
  isSelected?: boolean;
  /** Makes the row selectable, also by a long press. */
  onToggle?: (id: string) => void;
};

export const ApprovalRow = memo(function ApprovalRow({
  approval,
  isSelected,
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const getDisplayName = useDisplayName();
  const now = useNow();
  const { id, amount, deadline, decidedAt, status } = approval;
  const holder = getHolder(approval);
  const progress = getDeadlineProgress(approval.createdAt, deadline, now);
  const deadlineText =
    progress.tone === 'neutral'
      ? formatDayAndTime(deadline, now)
      : formatTimeRemaining(deadline, now);
  const requester = t('approvals.from', { name: approval.requesterName });
  const isCheckbox = isSelected !== undefined;
  const toggleRow = onToggle && ((): void => onToggle(id));

  return (
    <TouchableCard
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      accessibilityActions={toggleRow && [{ name: 'longpress', label: t('approvals.bulk.select') }]}
      onAccessibilityAction={toggleRow}
      onPress={isCheckbox ? toggleRow : () => openRecord({ type: 'approval', id })}
      onLongPress={toggleRow}
      style={[styles.card, isSelected && { borderColor: colors.primary }]}
    >
      <Row>
        {isCheckbox && (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isSelected ? 'primary' : 'outline'}
          />
        )}
        <Column fill>
          <Row gap="md" style={styles.heading}>
            <AppText variant="rowTitle" numberOfLines={2} style={styles.text}>
              {approval.subject}
            </AppText>
            {amount && <AppText variant="figure">{formatMoneyCompactly(amount)}</AppText>}
          </Row>
          <AppText variant="secondary" tone="neutral" numberOfLines={1}>
            {joinParts(formatApprovalNumber(approval), requester, formatStep(approval))}
          </AppText>
        </Column>
      </Row>
      <Row wrap spread>
        <Row style={styles.shrinkable}>
          <PersonAvatar userId={holder.id} name={holder.name} size={24} />
          <AppText variant="secondary" tone="neutral" numberOfLines={1} style={styles.shrinkable}>
            {getDisplayName(holder.id, holder.name)}
          </AppText>
        </Row>
        <Row wrap style={styles.shrinkable}>
          <AppText variant="captionStrong" tone={decidedAt ? 'neutral' : progress.tone}>
            {decidedAt ? formatDay(decidedAt, now) : deadlineText}
          </AppText>
          <StatusChip label={t(`approvals.statuses.${status}`)} tone={STATUS_TONES[status]} />
        </Row>
      </Row>
      {!decidedAt && <ProgressBar {...progress} />}
    </TouchableCard>
  );
});

export function renderApprovalRow(approval: Approval): ReactElement {
  return <ApprovalRow approval={approval} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { alignItems: 'flex-start' },
  text: { flex: 1 },
  shrinkable: { flexShrink: 1 },
});
