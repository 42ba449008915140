import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasPermission } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { FeaturedCard, RowGroup } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { MenuRow } from '@/components/rows';
import { SourceMessageLink } from '@/features/chat/source-message-link';
import { PersonTile } from '@/features/directory/person-tile';
import { openRecord } from '@/features/navigation/open-record';
import { toneColorNames } from '@/theme/tokens';
import { formatTimeRemaining } from '@/utils/dates';
import { joinParts } from '@/utils/text';
import { useNow } from '@/utils/use-now';

import { createBucketResolver, formatDueTime } from '../due-time';
import { BUCKET_TONES } from '../presentation';
import type { DisplayedTask } from '../task-change';
import { PriorityChip, SyncChip, TaskStatusChip } from '../task-chips';

export function TaskOverview({ task }: { task: DisplayedTask }): ReactElement {
  const { t } = useTranslation();
  const canReadProjects = useHasPermission('read_projects');
  const { projectId, projectName, routineId } = task;
  return (
    <>
      <FeaturedCard>
        <Row wrap>
          <TaskStatusChip status={task.status} />
          {task.priority !== 'normal' && <PriorityChip priority={task.priority} />}
          {task.syncStatus && <SyncChip syncStatus={task.syncStatus} />}
        </Row>
        <AppText variant="headline" selectable>
          {task.title}
        </AppText>
        {task.description ? (
          <AppText tone="neutral" selectable>
            {task.description}
          </AppText>
        ) : null}
        <DueLine task={task} />
      </FeaturedCard>
      {task.blockedReason && (
        <Notice
          icon="hand-left-outline"
          tone="error"
          label={t('tasks.statuses.blocked')}
          message={task.blockedReason}
        />
      )}
      <Row wrap>
        <PersonTile
          label={t('tasks.fields.assigneeId')}
          userId={task.assigneeId}
          name={task.assigneeName}
        />
        <PersonTile label={t('tasks.createdBy')} userId={task.creatorId} name={task.creatorName} />
      </Row>
      {canReadProjects && (projectId || routineId) && (
        <RowGroup>
          {projectId && (
            <MenuRow
              icon="layers-outline"
              label={projectName ?? t('tasks.fields.projectId')}
              onPress={() => openRecord({ type: 'project', id: projectId })}
            />
          )}
          {routineId && (
            <MenuRow
              icon="repeat"
              label={t('tasks.routine')}
              onPress={() => openRecord({ type: 'routine', id: routineId })}
            />
          )}
        </RowGroup>
      )}
      {task.sourceMessageId && <SourceMessageLink messageId={task.sourceMessageId} />}
    </>
  );
}

function DueLine({ task: { dueAt, completedAt } }: { task: DisplayedTask }): ReactElement {
  const now = useNow();
  const bucket = completedAt ? 'upNext' : createBucketResolver(now)(dueAt);
  const tone = BUCKET_TONES[bucket];
  return (
    <Row>
      <Icon name="calendar-outline" size={16} color={toneColorNames[tone].foreground} />
      <AppText variant="label" tone={tone}>
        {joinParts(
          formatDueTime(dueAt, now),
          bucket !== 'upNext' && formatTimeRemaining(dueAt, now),
        )}
      </AppText>
    </Row>
  );
}
