import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ServiceRequest } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { IconCircle } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { StatusChip } from '@/components/status-chip';
import { PersonAvatar } from '@/features/directory/person-avatar';
import { useDisplayName } from '@/features/directory/use-display-name';
import { openRecord } from '@/features/navigation/open-record';
import { spacing, type Tone } from '@/theme/tokens';
import { formatDay, formatTimeRemaining } from '@/utils/dates';
import { joinParts } from '@/utils/text';
import { useNow } from '@/utils/use-now';

import { formatRequestNumber, isWaitingForUser, STATUS_TONES } from './presentation';
import { getSlaState, SLA_TONES } from './sla';

function describeTiming(
  request: ServiceRequest,
  userId: string,
  now: number,
): { text: string; tone: Tone } {
  if (request.closedAt) return { text: formatDay(request.closedAt, now), tone: 'neutral' };
  if (isWaitingForUser(request, userId))
    return { text: t('requests.waitingForYou'), tone: 'warning' };
  const state = getSlaState(request, now);
  const text =
    state === 'paused'
      ? t('requests.sla.states.paused')
      : formatTimeRemaining(request.slaDueAt, now);
  return { text, tone: SLA_TONES[state] };
}

export const RequestRow = memo(function RequestRow({
  request,
}: {
  request: ServiceRequest;
}): ReactElement {
  const { userId } = useSession();
  const getDisplayName = useDisplayName();
  const timing = describeTiming(request, userId, useNow());
  const { id, status, assigneeId, assigneeName } = request;
  const assignee = assigneeId && assigneeName ? { userId: assigneeId, name: assigneeName } : null;
  const team = request.assignedTeam ?? t('requests.admins');
  const unassignedText = request.closedAt ? team : t('requests.notTaken');

  return (
    <TouchableCard onPress={() => openRecord({ type: 'request', id })} style={styles.card}>
      <Column>
        <Row gap="md" style={styles.heading}>
          <AppText variant="rowTitle" numberOfLines={2} style={styles.text}>
            {request.title}
          </AppText>
          <StatusChip label={t(`requests.statuses.${status}`)} tone={STATUS_TONES[status]} />
        </Row>
        <AppText variant="secondary" tone="neutral" numberOfLines={1}>
          {joinParts(
            formatRequestNumber(request),
            request.typeName,
            request.requesterId !== userId && t('requests.from', { name: request.requesterName }),
          )}
        </AppText>
      </Column>
      <Row>
        {assignee ? (
          <PersonAvatar {...assignee} size={24} />
        ) : (
          <IconCircle name="people-outline" tone="neutral" size={24} />
        )}
        <AppText variant="secondary" tone="neutral" numberOfLines={1} style={styles.text}>
          {assignee ? getDisplayName(assignee.userId, assignee.name) : unassignedText}
        </AppText>
        <AppText variant="captionStrong" tone={timing.tone} style={styles.timing}>
          {timing.text}
        </AppText>
      </Row>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { alignItems: 'flex-start' },
  text: { flex: 1 },
  timing: { flexShrink: 1, textAlign: 'right' },
});
