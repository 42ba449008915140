import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildAccessibilityActions,
  type SwipeAction,
  SwipeableRow,
} from '@/components/swipeable-row';

import { type DisplayedTask, isCompleted } from '../task-change';
import { TaskRow } from '../task-row';

type Props = {
  task: DisplayedTask;
  showsAssignee: boolean;
  onToggle: (task: DisplayedTask) => void;
  onReschedule: (task: DisplayedTask) => void;
};

/** Compares by value, since a refetch gives every task that moved in its page a new identity. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

/** A row with the checkbox and the swipe, for those who may edit its task. */
export const ActionableTaskRow = memo(function ActionableTaskRow({
  onToggle,
  onReschedule,
  ...rowProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { task } = rowProps;
  if (!task.allowedActions.includes('edit')) return <TaskRow {...rowProps} />;
  if (isCompleted(task.status)) return <TaskRow {...rowProps} onToggle={() => onToggle(task)} />;
  const rescheduleAction: SwipeAction = {
    label: t('tasks.actions.reschedule'),
    icon: 'calendar-outline',
    tone: 'info',
    onPress: () => onReschedule(task),
  };
  return (
    <SwipeableRow trailingAction={rescheduleAction}>
      <TaskRow
        {...rowProps}
        {...buildAccessibilityActions([rescheduleAction])}
        onToggle={() => onToggle(task)}
      />
    </SwipeableRow>
  );
}, arePropsEqual);
