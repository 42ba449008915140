import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InboxItem, InboxItemPatch, InboxReason } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { IconCircle, type IconName } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { StatusChip } from '@/components/status-chip';
import {
  buildAccessibilityActions,
  type SwipeAction,
  SwipeableRow,
} from '@/components/swipeable-row';
import { useColors } from '@/theme/theme';
import { cornerRadius, spacing, type Tone } from '@/theme/tokens';
import { formatAge, formatDayAndTime, formatTimeRemaining } from '@/utils/dates';
import { formatMoneyCompactly } from '@/utils/money';
import { joinParts } from '@/utils/text';
import { useNow } from '@/utils/use-now';

const REASON_APPEARANCE: Record<InboxReason, { icon: IconName; tone: Tone }> = {
  escalated: { icon: 'arrow-up-circle-outline', tone: 'error' },
  blocker: { icon: 'hand-left-outline', tone: 'error' },
  sla_breached: { icon: 'alarm-outline', tone: 'error' },
  sla_risk: { icon: 'timer-outline', tone: 'warning' },
  approval_needed: { icon: 'shield-checkmark-outline', tone: 'primary' },
  assigned: { icon: 'person-add-outline', tone: 'info' },
  mention: { icon: 'at', tone: 'info' },
  updated: { icon: 'notifications-outline', tone: 'neutral' },
};

type Props = {
  item: InboxItem;
  onOpen: (item: InboxItem) => void;
  onUpdate: (item: InboxItem, patch: InboxItemPatch) => void;
  onSnooze: (item: InboxItem) => void;
};

export const InboxRow = memo(function InboxRow({
  item,
  onOpen,
  onUpdate,
  onSnooze,
}: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const now = useNow();
  const { icon, tone } = REASON_APPEARANCE[item.reason];
  const reason = t(`inbox.reasons.${item.reason}`);
  const age = formatAge(item.createdAt, now);
  const facts = joinParts(
    item.amount && formatMoneyCompactly(item.amount),
    item.dueAt && formatTimeRemaining(item.dueAt, now),
  );
  const summary = item.reason === 'escalated' ? facts : item.context || facts;
  const detail = item.snoozedUntil
    ? t('inbox.snoozedUntil', { time: formatDayAndTime(item.snoozedUntil, now) })
    : summary;

  const readAction: SwipeAction = {
    label: t(item.read ? 'inbox.markUnread' : 'inbox.markRead'),
    icon: item.read ? 'ellipse' : 'checkmark-done',
    tone: 'primary',
    onPress: () => onUpdate(item, { read: !item.read }),
  };
  const snoozeAction: SwipeAction = {
    label: t(item.snoozedUntil ? 'inbox.unsnooze' : 'inbox.snooze'),
    icon: 'moon-outline',
    tone: 'warning',
    onPress: () => (item.snoozedUntil ? onUpdate(item, { snoozedUntil: null }) : onSnooze(item)),
  };

  return (
    <SwipeableRow leadingAction={readAction} trailingAction={snoozeAction}>
      <TouchableCard
        aria-label={joinParts(item.title, reason, detail, age, !item.read && t('inbox.unread'))}
        {...buildAccessibilityActions([readAction, snoozeAction])}
        onPress={() => onOpen(item)}
        style={styles.card}
      >
        <IconCircle name={icon} tone={tone} />
        <Column fill style={styles.content}>
          <Row>
            <AppText variant="rowTitle" numberOfLines={2} style={styles.text}>
              {item.title}
            </AppText>
            <AppText variant="caption" tone="neutral">
              {age}
            </AppText>
            {!item.read && <View style={[styles.unreadDot, { backgroundColor: colors.primary }]} />}
          </Row>
          <Row>
            <StatusChip label={reason} tone={tone} />
            <AppText variant="secondary" tone="neutral" numberOfLines={1} style={styles.text}>
              {detail}
            </AppText>
          </Row>
        </Column>
      </TouchableCard>
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  content: { gap: 6 },
  text: { flex: 1 },
  unreadDot: { width: 8, height: 8, borderRadius: cornerRadius.full },
});
