import dayjs from 'dayjs';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LinkedRecord } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { StatusChip } from '@/components/status-chip';
import {
  formatApprovalNumber,
  STATUS_TONES as APPROVAL_TONES,
} from '@/features/approvals/presentation';
import { openRecord } from '@/features/navigation/open-record';
import {
  formatRequestNumber,
  STATUS_TONES as REQUEST_TONES,
} from '@/features/requests/presentation';
import { formatTaskNumber, STATUS_TONES as TASK_TONES } from '@/features/tasks/presentation';
import { spacing, type Tone } from '@/theme/tokens';
import { formatDay, formatTime } from '@/utils/dates';
import { joinParts } from '@/utils/text';
import { useNow } from '@/utils/use-now';

import { getFirstName, RECORD_ICONS } from '../presentation';

function describeRecord(record: LinkedRecord): { number: string; label: string; tone: Tone } {
  switch (record.type) {
    case 'task':
      return {
        number: formatTaskNumber(record),
        label: t(`tasks.statuses.${record.status}`),
        tone: TASK_TONES[record.status],
      };
    case 'request':
      return {
        number: formatRequestNumber(record),
        label: t(`requests.statuses.${record.status}`),
        tone: REQUEST_TONES[record.status],
      };
    case 'approval':
      return {
        number: formatApprovalNumber(record),
        label: t(`approvals.statuses.${record.status}`),
        tone: APPROVAL_TONES[record.status],
      };
  }
}

function formatDueTime(dueAt: string, now: number): string {
  const time = dayjs(dueAt).isSame(now, 'day') ? formatTime(dueAt) : formatDay(dueAt, now);
  return t('chat.linkedRecord.due', { time });
}

/** The live status of a task, request or approval, beneath the message that it came from. */
export function LinkedRecordCard({ record }: { record: LinkedRecord }): ReactElement {
  const now = useNow();
  const { number, label, tone } = describeRecord(record);
  const { title, holderName, dueAt } = record;
  return (
    <TouchableCard onPress={() => openRecord(record)} style={styles.card}>
      <Icon name={RECORD_ICONS[record.type]} size={18} color="primary" />
      <Column fill>
        <Row>
          <AppText variant="label" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <StatusChip label={label} tone={tone} />
        </Row>
        <AppText variant="caption" tone="neutral" numberOfLines={1}>
          {joinParts(
            number,
            holderName && getFirstName(holderName),
            dueAt && formatDueTime(dueAt, now),
          )}
        </AppText>
      </Column>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
