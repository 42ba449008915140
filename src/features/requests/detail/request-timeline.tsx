import { t } from 'i18next';
import type { ReactElement } from 'react';

import type { RequestDetail, RequestEvent, RequestEventAction } from '@/api/schema';
import { QueryPlaceholder } from '@/components/screen/query-content';
import { Timeline, type TimelineEntry } from '@/components/timeline';
import { formatPastTime } from '@/utils/dates';
import { useNow } from '@/utils/use-now';

import { useRequestEvents } from '../queries';

const EVENT_APPEARANCE: Record<RequestEventAction, Pick<TimelineEntry, 'icon' | 'tone'>> = {
  submitted: { icon: 'checkmark', tone: 'primary' },
  taken: { icon: 'hand-left-outline', tone: 'primary' },
  assigned: { icon: 'swap-horizontal', tone: 'info' },
  review_started: { icon: 'eye-outline', tone: 'info' },
  work_started: { icon: 'construct-outline', tone: 'info' },
  paused: { icon: 'pause', tone: 'warning' },
  resumed: { icon: 'play', tone: 'info' },
  resolved: { icon: 'flag', tone: 'primary' },
  rejected: { icon: 'close', tone: 'error' },
  cancelled: { icon: 'close', tone: 'neutral' },
  reopened: { icon: 'refresh', tone: 'warning' },
  commented: { icon: 'chatbubble-outline', tone: 'neutral' },
};

function describeEvent(
  event: RequestEvent,
  previousEvent: RequestEvent | undefined,
): Pick<TimelineEntry, 'title' | 'note'> {
  const { action, status } = event;
  const comment = event.comment ?? '';
  const actor = event.actorName ?? t('common.appName');
  const statusTitle = t(`requests.statuses.${status}`);
  const note = comment ? t('requests.timeline.attributedQuote', { actor, comment }) : actor;
  switch (action) {
    case 'commented':
      return {
        title: t('requests.timeline.commented', { actor }),
        note: t('requests.timeline.quote', { comment }),
      };
    case 'taken': {
      const sentence = t('requests.timeline.taken', { actor });
      const hasSameStatus = previousEvent?.status === status;
      return hasSameStatus ? { title: sentence } : { title: statusTitle, note: sentence };
    }
    case 'assigned':
      return {
        title: t('requests.timeline.assigned', { assignee: event.assigneeName ?? '' }),
        note,
      };
    case 'paused':
    case 'resumed':
    case 'reopened':
      return { title: t(`requests.timeline.${action}`), note };
    default:
      return { title: statusTitle, note };
  }
}

export function RequestTimeline({ request }: { request: RequestDetail }): ReactElement {
  const now = useNow();
  const query = useRequestEvents(request.id);
  if (!query.data) return <QueryPlaceholder query={query} />;
  const entries = query.data.map((event, index, events): TimelineEntry => ({
    key: event.id,
    time: formatPastTime(event.at, now),
    ...EVENT_APPEARANCE[event.action],
    ...describeEvent(event, events[index - 1]),
  }));
  if (!request.closedAt) {
    const title = t('requests.timeline.upcoming');
    entries.push({ key: 'upcoming', icon: 'flag-outline', tone: 'neutral', title });
  }
  return <Timeline entries={entries} />;
}
