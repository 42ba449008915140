import { t as translate } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task, TaskEvent, TaskFieldChange, TaskStatus } from '@/api/schema';
import type { IconName } from '@/components/icon';
import { SectionHeader } from '@/components/section-header';
import { Timeline, type TimelineEntry } from '@/components/timeline';
import { useDisplayName } from '@/features/directory/use-display-name';
import { formatPastTime } from '@/utils/dates';
import { useNow } from '@/utils/use-now';

import { formatFieldValue, STATUS_TONES } from '../presentation';
import { useTaskEvents } from '../queries';
import { ActivityStatus } from './activity-status';

const STATUS_ICONS: Record<TaskStatus, IconName> = {
  open: 'arrow-undo-outline',
  in_progress: 'play',
  blocked: 'hand-left-outline',
  done: 'checkmark',
  cancelled: 'close',
};

/** Returns null for a change that the entry's title already tells. */
function describeChange({ field, before, after }: TaskFieldChange, now: number): string | null {
  if (field === 'status' || (field === 'blockedReason' && !after)) return null;
  if (field === 'description') return translate('tasks.history.descriptionChanged');
  return translate(before ? 'tasks.history.change' : 'tasks.history.addition', {
    field: translate(`tasks.fields.${field}`),
    before: formatFieldValue(field, before, now),
    after: formatFieldValue(field, after, now),
  });
}

function buildTimelineEntry(event: TaskEvent, name: string, now: number): TimelineEntry {
  const { id, action, changes, at } = event;
  const status = changes.find(({ field }) => field === 'status')?.after as TaskStatus | undefined;
  const lines = changes.map((change) => describeChange(change, now)).filter(Boolean);
  const entry = { key: id, time: formatPastTime(at, now), note: lines.join('\n') };
  if (status) {
    const title = translate(`tasks.history.statuses.${status}`, { name });
    return { ...entry, title, icon: STATUS_ICONS[status], tone: STATUS_TONES[status] };
  }
  const title = translate(`tasks.history.${action}`, { name });
  return { ...entry, title, icon: action === 'created' ? 'add' : 'pencil', tone: 'neutral' };
}

/** The changes to a task's fields, newest first. */
export function TaskHistory({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const getDisplayName = useDisplayName();
  const now = useNow();
  const query = useTaskEvents(task);
  const entries = query.data?.map((event) => {
    const name = getDisplayName(event.actorId, event.actorName ?? t('tasks.history.system'));
    return buildTimelineEntry(event, name, now);
  });
  return (
    <>
      <SectionHeader title={t('tasks.history.title')} />
      {entries && <Timeline entries={entries} />}
      <ActivityStatus query={query} showEarlierLabel={t('tasks.history.showEarlier')} />
    </>
  );
}
