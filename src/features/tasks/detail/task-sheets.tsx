import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/schema';
import { textLimits } from '@/api/text-limits';
import { AppText } from '@/components/app-text';
import type { MenuRowProps } from '@/components/rows';
import { ActionSheet } from '@/components/sheet/action-sheet';
import { ConfirmSheet } from '@/components/sheet/confirm-sheet';
import { TextEntrySheet } from '@/components/sheet/text-entry-sheet';
import { showToast } from '@/components/toast';
import { navigateBack } from '@/utils/navigation';

import { AssigneeSheet } from '../assignee-sheet';
import { DueTimeSheet } from '../due-time-sheet';
import { useQueueTaskChange, useTaskActions } from '../mutations';
import { formatTaskNumber } from '../presentation';
import { isCompleted, type TaskChange } from '../task-change';

export type TaskSheetName = 'menu' | 'comment' | 'block' | 'reschedule' | 'reassign' | 'delete';

type Props = { task: Task; onChangeSheet: (name: TaskSheetName | null) => void };

export function TaskSheets({ name, ...props }: Props & { name: TaskSheetName }): ReactElement {
  return name === 'menu' ? (
    <TaskMenu {...props} />
  ) : (
    <ChangeSheet key={name} name={name} {...props} />
  );
}

function TaskMenu({ task, onChangeSheet }: Props): ReactElement {
  const { t } = useTranslation();
  const { editTask } = useTaskActions();
  const { status, allowedActions } = task;
  const isOpen = !isCompleted(status);
  const actions: (MenuRowProps | false)[] = [
    status === 'open' && {
      icon: 'play',
      tone: 'info',
      label: t('tasks.actions.start'),
      onPress: () => editTask(task, { status: 'in_progress' }),
    },
    status === 'blocked' && {
      icon: 'play',
      tone: 'info',
      label: t('tasks.actions.unblock'),
      onPress: () => editTask(task, { status: 'in_progress' }),
    },
    isOpen &&
      status !== 'blocked' && {
        icon: 'hand-left-outline',
        tone: 'warning',
        label: t('tasks.actions.block'),
        onPress: () => onChangeSheet('block'),
      },
    {
      icon: 'calendar-outline',
      label: t('tasks.actions.reschedule'),
      onPress: () => onChangeSheet('reschedule'),
    },
    allowedActions.includes('reassign') && {
      icon: 'swap-horizontal',
      label: t('tasks.actions.reassign'),
      onPress: () => onChangeSheet('reassign'),
    },
    isOpen && {
      icon: 'close',
      tone: 'neutral',
      label: t('tasks.actions.cancel'),
      onPress: () => editTask(task, { status: 'cancelled' }, t('tasks.toasts.cancelled')),
    },
    allowedActions.includes('delete') && {
      icon: 'trash-outline',
      tone: 'error',
      label: t('tasks.actions.delete'),
      onPress: () => onChangeSheet('delete'),
    },
  ];
  return (
    <ActionSheet
      title={formatTaskNumber(task)}
      subtitle={task.title}
      actions={actions.filter((action) => action !== false)}
      onClose={() => onChangeSheet(null)}
    />
  );
}

function ChangeSheet({
  name,
  task: currentTask,
  onChangeSheet,
}: Props & { name: Exclude<TaskSheetName, 'menu'> }): ReactElement {
  const { t } = useTranslation();
  const { editTask, rescheduleTask } = useTaskActions();
  const queueChange = useQueueTaskChange();
  // A copy that arrives behind the sheet is one that the user has not seen.
  const [task] = useState(currentTask);
  const sheetProps = { subtitle: task.title, onClose: () => onChangeSheet(null) };
  const { mutate, isPending, error } = useMutation({
    mutationFn: (change: TaskChange) => queueChange(change),
    onSuccess: (_, { action }) => {
      sheetProps.onClose();
      if (action !== 'delete') return;
      showToast({ message: t('tasks.toasts.deleted'), icon: 'trash-outline', tone: 'neutral' });
      navigateBack();
    },
  });

  switch (name) {
    case 'comment':
      return (
        <TextEntrySheet
          {...sheetProps}
          title={t('tasks.comments.add')}
          label={t('tasks.actions.comment')}
          limits={textLimits.Comment}
          submitLabel={t('tasks.comments.submit')}
          isSubmitting={isPending}
          error={error}
          onSubmit={(comment) => mutate({ action: 'comment', task, comment })}
        />
      );
    case 'block':
      return (
        <TextEntrySheet
          {...sheetProps}
          title={t('tasks.actions.block')}
          label={t('tasks.block.label')}
          limits={textLimits.Reason}
          submitLabel={t('tasks.actions.block')}
          isSubmitting={isPending}
          error={error}
          onSubmit={(blockedReason) =>
            mutate({ action: 'update', task, edits: { status: 'blocked', blockedReason } })
          }
        >
          <AppText tone="neutral">{t('tasks.block.hint')}</AppText>
        </TextEntrySheet>
      );
    case 'reschedule':
      return (
        <DueTimeSheet
          {...sheetProps}
          title={t('tasks.actions.reschedule')}
          dueAt={task.dueAt}
          onSelect={(dueAt) => rescheduleTask(task, dueAt)}
        />
      );
    case 'reassign':
      return (
        <AssigneeSheet
          {...sheetProps}
          title={t('tasks.actions.reassign')}
          assigneeId={task.assigneeId}
          onSelect={(assignee) => {
            editTask(task, assignee, t('tasks.toasts.reassigned', { name: assignee.assigneeName }));
          }}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          {...sheetProps}
          title={t('tasks.deletion.title')}
          message={t('tasks.deletion.message')}
          confirmLabel={t('tasks.actions.delete')}
          isLoading={isPending}
          error={error}
          onConfirm={() => mutate({ action: 'delete', task })}
        />
      );
  }
}
