import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { PersonAvatar } from '@/features/directory/person-avatar';
import { useDisplayName } from '@/features/directory/use-display-name';
import { openRecord } from '@/features/navigation/open-record';
import { useColors } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';
import { formatDay } from '@/utils/dates';
import { useNow } from '@/utils/use-now';

import { createBucketResolver, formatDueTimeCompactly } from './due-time';
import { BUCKET_TONES } from './presentation';
import { type DisplayedTask, isCompleted } from './task-change';
import { PriorityChip, SyncChip, TaskStatusChip } from './task-chips';

type Props = AccessibilityProps & {
  task: DisplayedTask;
  showsAssignee?: boolean;
  /** Adds the checkbox. */
  onToggle?: () => void;
};

export function TaskRow({
  task,
  showsAssignee = true,
  onToggle,
  ...accessibilityProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const getDisplayName = useDisplayName();
  const now = useNow();
  const { id, title, dueAt, completedAt } = task;
  const source = task.projectName ?? (task.routineId && t('tasks.routine'));

  return (
    <Card style={styles.card}>
      {onToggle && (
        <Touchable
          role="checkbox"
          aria-checked={isCompleted(task.status)}
          aria-label={t('tasks.actions.completeTask', { title })}
          onPress={onToggle}
          style={styles.checkbox}
        >
          <CompletionMark task={task} />
        </Touchable>
      )}
      <Touchable
        {...accessibilityProps}
        onPress={() => openRecord({ type: 'task', id })}
        style={[styles.content, !onToggle && styles.contentWithoutCheckbox]}
      >
        <Column fill style={styles.text}>
          <AppText variant="rowTitle" tone={completedAt ? 'neutral' : undefined} numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" tone="neutral" numberOfLines={1}>
            <AppText
              variant="label"
              tone={completedAt ? 'neutral' : BUCKET_TONES[createBucketResolver(now)(dueAt)]}
            >
              {completedAt ? formatDay(completedAt, now) : formatDueTimeCompactly(dueAt, now)}
            </AppText>
            {source ? ` · ${source}` : null}
          </AppText>
          {showsAssignee && (
            <Row style={styles.assignee}>
              <PersonAvatar userId={task.assigneeId} name={task.assigneeName} size={22} />
              <AppText variant="secondary" tone="neutral" numberOfLines={1} style={styles.name}>
                {getDisplayName(task.assigneeId, task.assigneeName)}
              </AppText>
            </Row>
          )}
        </Column>
        <RowChip task={task} hasCheckbox={Boolean(onToggle)} />
      </Touchable>
    </Card>
  );
}

function CompletionMark({ task: { status } }: { task: DisplayedTask }): ReactElement {
  const colors = useColors();
  if (status === 'done') return <Icon name="checkmark-circle" size={28} color="primary" />;
  if (status === 'cancelled') return <Icon name="close-circle" size={28} color="outline" />;
  return <View style={[styles.circle, { borderColor: colors.outline }]} />;
}

/** A row has room for one chip: what most needs saying about the task. */
function RowChip({
  task: { syncStatus, status, priority },
  hasCheckbox,
}: {
  task: DisplayedTask;
  hasCheckbox: boolean;
}): ReactElement | null {
  if (syncStatus) return <SyncChip syncStatus={syncStatus} />;
  if (status === 'done' && hasCheckbox) return null;
  if (status === 'blocked' || isCompleted(status)) return <TaskStatusChip status={status} />;
  if (priority === 'urgent') return <PriorityChip priority={priority} />;
  if (status === 'in_progress') return <TaskStatusChip status={status} />;
  return priority === 'high' ? <PriorityChip priority={priority} /> : null;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  checkbox: { width: 48, alignItems: 'center', justifyContent: 'center' },
  circle: { width: 24, height: 24, borderWidth: 2, borderRadius: cornerRadius.full },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  contentWithoutCheckbox: { paddingLeft: spacing.lg },
  text: { gap: 1 },
  assignee: { paddingTop: spacing.xs },
  name: { flex: 1 },
});
