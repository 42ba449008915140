/** Every write goes through the outbox, online too. */
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useMemo } from 'react';

import type { Task } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { showErrorToast, showToast } from '@/components/toast';
import { useOutbox } from '@/outbox/outbox-context';
import { playLightHaptic } from '@/utils/haptics';

import { formatDueTime } from './due-time';
import {
  diffFields,
  applyEdits,
  isCompleted,
  type TaskChange,
  type TaskEdits,
} from './task-change';
import { queueTaskChange } from './task-outbox';

/** Resolves once the change is stored on the phone. */
export function useQueueTaskChange(): (change: TaskChange) => Promise<void> {
  const outbox = useOutbox();
  const session = useSession();
  return useMemo(
    () => (change) => {
      const clientId = change.action === 'create' ? change.task.id : randomUUID();
      return queueTaskChange(outbox, session, clientId, change);
    },
    [outbox, session],
  );
}

export type TaskActions = {
  /** With `undoableMessage`, shows it in a toast with Undo. */
  editTask: (task: Task, edits: TaskEdits, undoableMessage?: string) => void;
  toggleCompletion: (task: Task) => void;
  rescheduleTask: (task: Task, dueAt: string | null) => void;
};

/** The edits that take one tap. They report their own failure. */
export function useTaskActions(): TaskActions {
  const queueChange = useQueueTaskChange();
  return useMemo(() => {
    const editTask: TaskActions['editTask'] = (task, edits, message) => {
      const reverseEdits = diffFields(applyEdits(task, edits, task.updatedAt), task);
      const action = { label: t('common.undo'), onPress: () => editTask(task, reverseEdits) };
      queueChange({ action: 'update', task, edits }).then(
        () => message && showToast({ message, action }),
        showErrorToast,
      );
    };
    return {
      editTask,
      toggleCompletion: (task) => {
        playLightHaptic();
        if (isCompleted(task.status))
          editTask(task, { status: 'open' }, t('tasks.toasts.reopened'));
        else editTask(task, { status: 'done' }, t('tasks.toasts.completed'));
      },
      rescheduleTask: (task, dueAt) => {
        const message = dueAt
          ? t('tasks.toasts.rescheduled', { time: formatDueTime(dueAt, Date.now()) })
          : t('tasks.toasts.dueCleared');
        editTask(task, { dueAt }, message);
      },
    };
  }, [queueChange]);
}
