import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskPriority, TaskStatus } from '@/api/schema';
import { StatusChip } from '@/components/status-chip';

import { STATUS_TONES } from './presentation';
import type { DisplayedTask } from './task-change';

export function TaskStatusChip({ status }: { status: TaskStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusChip label={t(`tasks.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

export function PriorityChip({ priority }: { priority: TaskPriority }): ReactElement {
  const { t } = useTranslation();
  const tone = priority === 'urgent' ? 'warning' : 'neutral';
  return <StatusChip icon="flag" label={t(`tasks.priorities.${priority}`)} tone={tone} />;
}

export function SyncChip({ syncStatus }: Pick<DisplayedTask, 'syncStatus'>): ReactElement {
  const { t } = useTranslation();
  return syncStatus === 'refused' ? (
    <StatusChip icon="alert-circle" label={t('outbox.notSaved')} tone="error" />
  ) : (
    <StatusChip icon="time-outline" label={t('outbox.queued')} tone="neutral" />
  );
}
