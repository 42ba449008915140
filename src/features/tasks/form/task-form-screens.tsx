import { router, useLocalSearchParams } from 'expo-router';
import { t as translate } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIdentity } from '@/auth/session-context';
import { NotPermitted, QueryContent } from '@/components/screen/query-content';
import { StackScreen } from '@/components/screen/stack-screen';
import { showToast } from '@/components/toast';
import { useDirectory } from '@/features/directory/queries';
import { useOutboxEntries } from '@/outbox/outbox-context';
import { navigateBack } from '@/utils/navigation';

import { formatTaskNumber } from '../presentation';
import { useTask } from '../queries';
import { findRefusedChange, isWrite, type RefusedChange } from '../task-change';
import { taskOutboxHandler } from '../task-outbox';
import { TaskForm } from './task-form';
import { buildDraftTask } from './task-form-values';
import type { SaveOutcome } from './use-save-task';

type NewTaskParameters = {
  title?: string;
  sourceMessageId?: string;
  assigneeId?: string;
  projectId?: string;
};

function useRefusedChange(taskId: string): RefusedChange | null {
  return findRefusedChange(useOutboxEntries(taskOutboxHandler, taskId));
}

/** A conflict has its own sheet. */
function announceOutcome(outcome: SaveOutcome, sentMessage: string): void {
  if (outcome === 'sent') showToast({ message: sentMessage });
  if (outcome === 'queued') {
    showToast({ message: translate('tasks.toasts.queued'), icon: 'time-outline', tone: 'warning' });
  }
}

export function NewTaskScreen(): ReactElement {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<NewTaskParameters>();
  const directory = useDirectory();
  // The form takes its initial values once, so it waits for the name of a given assignee.
  const query = { ...directory, data: parameters.assigneeId ? directory.data : [] };
  return (
    <StackScreen title={t('tasks.form.newTitle')}>
      <QueryContent query={query}>{() => <NewTaskForm {...parameters} />}</QueryContent>
    </StackScreen>
  );
}

function NewTaskForm({
  title = '',
  sourceMessageId,
  assigneeId,
  projectId,
}: NewTaskParameters): ReactElement {
  const { t } = useTranslation();
  const { user } = useIdentity();
  const assignee = useDirectory().data?.find((member) => member.id === assigneeId) ?? user;
  const [draft] = useState(() =>
    buildDraftTask(user, {
      title,
      assigneeId: assignee.id,
      assigneeName: assignee.name,
      projectId: projectId ?? null,
      sourceMessageId: sourceMessageId ?? null,
    }),
  );
  const refused = useRefusedChange(draft.id);

  function leaveForm(outcome: SaveOutcome): void {
    announceOutcome(outcome, t('tasks.toasts.created'));
    // The screen beneath is a conversation, which may not show the task yet.
    if (sourceMessageId) router.replace({ pathname: '/tasks/[id]', params: { id: draft.id } });
    else navigateBack();
  }

  return <TaskForm task={draft} isNew refusal={refused?.entry.refusal} onSaved={leaveForm} />;
}

export function EditTaskScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTask(id);
  const refused = useRefusedChange(id);
  // What the user typed stays editable, even when the task can no longer be loaded.
  const [refusedTask] = useState(() =>
    refused && isWrite(refused.change) ? { ...refused.change.task, ...refused.change.edits } : null,
  );

  function leaveForm(outcome: SaveOutcome): void {
    announceOutcome(outcome, t('tasks.toasts.saved'));
    navigateBack();
  }

  return (
    <StackScreen
      title={t('tasks.actions.edit')}
      subtitle={query.data && formatTaskNumber(query.data)}
    >
      <QueryContent query={refusedTask ? { ...query, data: refusedTask, error: null } : query}>
        {(task) =>
          task.allowedActions.includes('edit') ? (
            <TaskForm
              task={task}
              isNew={false}
              refusal={refused?.entry.refusal}
              onSaved={leaveForm}
            />
          ) : (
            <NotPermitted />
          )
        }
      </QueryContent>
    </StackScreen>
  );
}
