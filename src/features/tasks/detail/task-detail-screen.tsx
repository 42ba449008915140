import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/api-error';
import type { Task } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { Button, IconButton } from '@/components/button';
import { Row } from '@/components/layout';
import { QueryContent } from '@/components/screen/query-content';
import { ScrollContent } from '@/components/screen/scroll-content';
import { ScreenFooter, StackScreen } from '@/components/screen/stack-screen';
import { RefusalActions } from '@/features/pending-changes/refusal-actions';
import { useOutboxEntries } from '@/outbox/outbox-context';

import { useTaskActions } from '../mutations';
import { formatTaskNumber } from '../presentation';
import { useTask } from '../queries';
import { taskKeys } from '../task-cache';
import { isCompleted, UNSENT } from '../task-change';
import { taskOutboxHandler } from '../task-outbox';
import { TaskComments } from './task-comments';
import { TaskHistory } from './task-history';
import { TaskOverview } from './task-overview';
import { type TaskSheetName, TaskSheets } from './task-sheets';

export function TaskDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useSession();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTask(id);
  const refusedEntry = useOutboxEntries(taskOutboxHandler, id).find((entry) => entry.refusal);
  const [sheetName, setSheetName] = useState<TaskSheetName | null>(null);
  const hasLostAccess = hasErrorCode(query.error, 'not_permitted', 'not_found');
  const canEdit = query.data?.allowedActions.includes('edit') && !hasLostAccess && !refusedEntry;

  return (
    <StackScreen
      title={query.data ? formatTaskNumber(query.data) : t('tasks.fallbackTitle')}
      subtitle={query.data?.projectName ?? undefined}
      actions={
        canEdit && (
          <>
            <IconButton
              icon="pencil"
              label={t('tasks.actions.edit')}
              onPress={() => router.push({ pathname: '/tasks/[id]/edit', params: { id } })}
            />
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common.moreActions')}
              onPress={() => setSheetName('menu')}
            />
          </>
        )
      }
    >
      <QueryContent query={query}>
        {(task) => (
          <>
            <ScrollContent
              onRefresh={() =>
                queryClient.refetchQueries({ queryKey: taskKeys.all, type: 'active' })
              }
            >
              <TaskOverview task={task} />
              <TaskComments task={task} />
              {task.version !== UNSENT && <TaskHistory task={task} />}
            </ScrollContent>
            {refusedEntry?.refusal ? (
              <ScreenFooter>
                <RefusalActions
                  entry={refusedEntry}
                  refusal={refusedEntry.refusal}
                  handler={taskOutboxHandler}
                />
              </ScreenFooter>
            ) : (
              <TaskFooter task={task} onComment={() => setSheetName('comment')} />
            )}
            {sheetName && <TaskSheets name={sheetName} task={task} onChangeSheet={setSheetName} />}
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}

function TaskFooter({
  task,
  onComment,
}: {
  task: Task;
  onComment: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { toggleCompletion } = useTaskActions();
  const isOpen = !isCompleted(task.status);
  if (task.allowedActions.length === 0) return null;
  return (
    <ScreenFooter>
      <Row>
        {task.allowedActions.includes('comment') && (
          <Button fill variant="secondary" label={t('tasks.actions.comment')} onPress={onComment} />
        )}
        {task.allowedActions.includes('edit') && (
          <Button
            fill
            variant={isOpen ? 'primary' : 'secondary'}
            icon={isOpen ? 'checkmark' : 'arrow-undo-outline'}
            label={t(isOpen ? 'tasks.actions.complete' : 'tasks.actions.reopen')}
            onPress={() => toggleCompletion(task)}
          />
        )}
      </Row>
    </ScreenFooter>
  );
}
