import { router } from 'expo-router';
import { t as translate } from 'i18next';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/schema';
import { FilterChips } from '@/components/filter-chips';
import { PagedList } from '@/components/screen/paged-list';
import { TabScreen } from '@/components/screen/tab-screen';
import { SectionHeader } from '@/components/section-header';
import { useDirectory } from '@/features/directory/queries';
import { useSelectableProjects } from '@/features/projects/queries';
import { joinParts } from '@/utils/text';
import { useNow } from '@/utils/use-now';

import { DUE_BUCKETS } from '../due-time';
import { DueTimeSheet } from '../due-time-sheet';
import { useTaskActions } from '../mutations';
import { BUCKET_TONES } from '../presentation';
import { TASK_FILTERS, useTaskList } from '../queries';
import { ActionableTaskRow } from './actionable-task-row';
import { buildTaskSections, type TaskListEntry, type TaskSections } from './task-sections';

const FILTER_NAMES = ['mine', 'team', 'completed'] as const;

/** Names the two most pressing buckets that hold tasks. */
function summarizeCounts({ counts }: TaskSections): string {
  const parts = DUE_BUCKETS.filter((bucket) => counts[bucket] > 0).map((bucket) =>
    translate(`tasks.summary.${bucket}`, { count: counts[bucket] }),
  );
  return joinParts(...parts.slice(0, 2)) || translate('tasks.summary.none');
}

function getEntryType(entry: TaskListEntry): string {
  return 'isHeader' in entry ? 'header' : 'task';
}

function openNewTaskForm(): void {
  router.push('/tasks/new');
}

export function TasksScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [filterName, setFilterName] = useState<(typeof FILTER_NAMES)[number]>('mine');
  const [reschedulingTask, setReschedulingTask] = useState<Task | null>(null);
  const { query, tasks, unloadedCounts } = useTaskList(TASK_FILTERS[filterName]);
  const { toggleCompletion, rescheduleTask } = useTaskActions();
  // Loaded now, so that the form's pickers work if the signal goes.
  useDirectory();
  useSelectableProjects();

  const isCompletedList = filterName === 'completed';
  const sections = useMemo(
    () => (tasks && !isCompletedList ? buildTaskSections(tasks, unloadedCounts, now) : undefined),
    [tasks, isCompletedList, unloadedCounts, now],
  );
  const renderEntry = useCallback(
    (entry: TaskListEntry) =>
      'isHeader' in entry ? (
        <SectionHeader
          title={t(`tasks.buckets.${entry.id}`)}
          count={entry.count}
          tone={BUCKET_TONES[entry.id]}
        />
      ) : (
        <ActionableTaskRow
          task={entry}
          showsAssignee={filterName === 'team'}
          onToggle={toggleCompletion}
          onReschedule={setReschedulingTask}
        />
      ),
    [t, filterName, toggleCompletion],
  );
  const options = FILTER_NAMES.map((value) => ({ value, label: t(`tasks.filters.${value}`) }));

  return (
    <TabScreen
      title={t('common.tabs.tasks')}
      subtitle={
        isCompletedList ? t('tasks.summary.completed') : sections && summarizeCounts(sections)
      }
      onCreate={openNewTaskForm}
      toolbar={
        <FilterChips options={options} selectedValue={filterName} onSelect={setFilterName} />
      }
    >
      <PagedList
        key={filterName}
        query={query}
        entries={sections?.entries ?? tasks}
        renderEntry={renderEntry}
        getEntryType={getEntryType}
        empty={{
          icon: 'checkbox-outline',
          title: t(`tasks.empty.${filterName}.title`),
          hint: t(`tasks.empty.${filterName}.hint`),
          action: isCompletedList
            ? undefined
            : { label: t('tasks.empty.action'), onPress: openNewTaskForm },
        }}
      />
      {reschedulingTask && (
        <DueTimeSheet
          title={t('tasks.actions.reschedule')}
          subtitle={reschedulingTask.title}
          dueAt={reschedulingTask.dueAt}
          onSelect={(dueAt) => rescheduleTask(reschedulingTask, dueAt)}
          onClose={() => setReschedulingTask(null)}
        />
      )}
    </TabScreen>
  );
}
