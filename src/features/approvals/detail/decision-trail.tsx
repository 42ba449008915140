import { t } from 'i18next';
import type { ReactElement } from 'react';

import type { ApprovalDetail, DecisionEvent, DecisionEventAction } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { QueryPlaceholder } from '@/components/screen/query-content';
import { Timeline, type TimelineEntry } from '@/components/timeline';
import { formatPastTime } from '@/utils/dates';
import { useNow } from '@/utils/use-now';

import { getHolder } from '../presentation';
import { useDecisionEvents } from '../queries';

const EVENT_APPEARANCE: Record<DecisionEventAction, Pick<TimelineEntry, 'icon' | 'tone'>> = {
  created: { icon: 'add', tone: 'neutral' },
  approved: { icon: 'checkmark', tone: 'primary' },
  rejected: { icon: 'close', tone: 'error' },
  changes_requested: { icon: 'create-outline', tone: 'warning' },
  escalated: { icon: 'arrow-up', tone: 'error' },
  reassigned: { icon: 'swap-horizontal', tone: 'info' },
  commented: { icon: 'chatbubble-outline', tone: 'info' },
  withdrawn: { icon: 'arrow-undo-outline', tone: 'neutral' },
};

function buildEventEntry(
  event: DecisionEvent,
  approval: ApprovalDetail,
  now: number,
): TimelineEntry {
  const names = {
    actor: event.actorName ?? t('common.appName'),
    source: event.sourceUserName ?? '',
    target: event.targetUserName ?? '',
    stepNumber: event.stepNumber,
  };
  const entry = {
    key: event.id,
    ...EVENT_APPEARANCE[event.action],
    time: formatPastTime(event.at, now),
  };
  if (event.transferCause) {
    return {
      ...entry,
      title: t(`approvals.trail.causes.${event.transferCause}.title`, names),
      note: t(`approvals.trail.causes.${event.transferCause}.note`, names),
    };
  }
  const sentence =
    event.action === 'approved' && approval.stepCount > 1 ? 'approvedStep' : event.action;
  return {
    ...entry,
    title: t(`approvals.trail.${sentence}`, names),
    note: event.comment && `“${event.comment}”`,
  };
}

/** Who has an open approval now, and who is next. */
function buildUpcomingEntries(approval: ApprovalDetail, userId: string): TimelineEntry[] {
  if (approval.decidedAt) return [];
  const holder = getHolder(approval);
  const title =
    holder.id === userId
      ? t('approvals.trail.waitingForYou')
      : t('approvals.trail.waitingFor', { name: holder.name });
  const laterSteps = approval.steps.filter((step) => step.stepNumber > approval.stepNumber);
  return [
    {
      key: 'current',
      icon: 'hourglass-outline',
      tone: 'warning',
      title,
      time: t('common.time.now'),
    },
    ...laterSteps.map((step): TimelineEntry => ({
      key: step.approverId,
      icon: 'person-outline',
      tone: 'neutral',
      title: t('approvals.trail.then', { name: step.approverName }),
    })),
  ];
}

export function DecisionTrail({ approval }: { approval: ApprovalDetail }): ReactElement {
  const { userId } = useSession();
  const now = useNow();
  const events = useDecisionEvents(approval.id);
  if (!events.data) return <QueryPlaceholder query={events} />;
  const pastEntries = events.data.map((event) => buildEventEntry(event, approval, now));
  return <Timeline entries={[...pastEntries, ...buildUpcomingEntries(approval, userId)]} />;
}
