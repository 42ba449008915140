import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { QueryPlaceholder } from '@/components/screen/query-content';
import { useTaskList } from '@/features/tasks/queries';
import { TaskRow } from '@/features/tasks/task-row';

type Props = { filter: Parameters<typeof useTaskList>[0]; emptyText: string };

/** The tasks of a project or a routine, inside its scrolling detail. */
export function RelatedTasks({ filter, emptyText }: Props): ReactElement {
  const { t } = useTranslation();
  const { query, tasks } = useTaskList(filter);
  if (!tasks) return <QueryPlaceholder query={query} />;
  return (
    <>
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
      {tasks.length === 0 && (
        <Card>
          <AppText tone="neutral">{emptyText}</AppText>
        </Card>
      )}
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('projects.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
