import dayjs from 'dayjs';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import type { RequestDetail } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { FeaturedCard } from '@/components/card';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { StatusChip } from '@/components/status-chip';
import { formatDayAndTime, formatDuration, formatTime, formatTimeRemaining } from '@/utils/dates';
import { joinParts } from '@/utils/text';
import { useNow } from '@/utils/use-now';

import { isWaitingForUser, STATUS_TONES } from '../presentation';
import { useRequestEvents } from '../queries';
import { getSlaFraction, getSlaState, SLA_TONES, type SlaState } from '../sla';

function describeSlaProgress(request: RequestDetail, state: SlaState, now: number): string {
  const formatTimeUntilClose = (start: string): string =>
    formatDuration(dayjs(request.closedAt).diff(start));
  switch (state) {
    case 'met':
      return t('requests.sla.closedAfter', { duration: formatTimeUntilClose(request.createdAt) });
    case 'missed':
      return t('requests.sla.closedLate', { duration: formatTimeUntilClose(request.slaDueAt) });
    case 'paused':
      return t('requests.sla.pausedWithTimeLeft', {
        duration: formatDuration(request.slaRemainingSeconds * 1000),
      });
    default:
      return formatTimeRemaining(request.slaDueAt, now);
  }
}

function describeSlaTarget(request: RequestDetail, state: SlaState, now: number): string {
  const { slaHours, slaDueAt, slaUsesWorkingHours, closedAt } = request;
  const isDueToday = dayjs(slaDueAt).isSame(now, 'day');
  const time = isDueToday ? formatTime(slaDueAt) : formatDayAndTime(slaDueAt, now);
  return joinParts(
    t(slaUsesWorkingHours ? 'requests.sla.workingHours' : 'requests.sla.hours', {
      count: slaHours,
    }),
    !closedAt && state !== 'paused' && t('requests.sla.due', { time }),
  );
}

export function RequestOverview({ request }: { request: RequestDetail }): ReactElement {
  // A phone whose clock is behind must not show an alerted request as on track.
  const now = Math.max(useNow(), Date.parse(request.slaMeasuredAt));
  const { status } = request;
  const state = getSlaState(request, now);
  const tone = SLA_TONES[state];
  const hasSla = status !== 'cancelled';
  return (
    <>
      <FeaturedCard>
        <Row wrap>
          <StatusChip label={t(`requests.statuses.${status}`)} tone={STATUS_TONES[status]} />
          {hasSla && state !== 'on_track' && (
            <StatusChip label={t(`requests.sla.states.${state}`)} tone={tone} />
          )}
        </Row>
        <AppText variant="headline" selectable>
          {request.title}
        </AppText>
        {hasSla && (
          <>
            <ProgressBar
              fraction={getSlaFraction(request, now)}
              tone={state === 'on_track' ? 'info' : tone}
            />
            <Row spread wrap>
              <AppText variant="captionStrong" tone={tone}>
                {describeSlaProgress(request, state, now)}
              </AppText>
              <AppText variant="caption" tone="neutral">
                {describeSlaTarget(request, state, now)}
              </AppText>
            </Row>
          </>
        )}
      </FeaturedCard>
      {request.slaPausedAt && <WaitingNotice request={request} />}
    </>
  );
}

/** Repeats the assignee's question, which may be far down the timeline. */
function WaitingNotice({ request }: { request: RequestDetail }): ReactElement {
  const { userId } = useSession();
  const events = useRequestEvents(request.id).data ?? [];
  const question = events.filter((event) => event.action === 'paused').at(-1)?.comment;
  const heading = isWaitingForUser(request, userId)
    ? t('requests.waitingForYou')
    : t('requests.waitingFor', { name: request.requesterName });
  const quote = question && t('requests.timeline.quote', { comment: question });
  return <Notice icon="pause-circle" tone="warning" message={joinParts(heading, quote)} />;
}
