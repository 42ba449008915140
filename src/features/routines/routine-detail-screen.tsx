import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import type { RoutineDetail } from '@/api/schema';
import { useIdentity, useSession } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { FeaturedCard, RowGroup } from '@/components/card';
import { Row } from '@/components/layout';
import { FactRow } from '@/components/rows';
import { QueryContent } from '@/components/screen/query-content';
import { ScrollContent } from '@/components/screen/scroll-content';
import { ScreenFooter, StackScreen } from '@/components/screen/stack-screen';
import { SectionHeader } from '@/components/section-header';
import { RelatedTasks } from '@/features/projects/related-tasks';

import { NextRunChip } from './next-run-chip';
import { useRoutine, useSetRoutinePaused } from './queries';
import { describeDueDelay, describeSchedule } from './schedule-text';

export function RoutineDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useSession();
  const query = useRoutine(useLocalSearchParams<{ id: string }>().id);
  return (
    <StackScreen title={t('routines.title')}>
      <QueryContent query={query}>
        {(routine) => (
          <>
            <ScrollContent onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
              <RoutineOverview routine={routine} />
              <SectionHeader title={t('routines.recentRuns')} />
              <RelatedTasks
                filter={{ routineId: routine.id, state: 'all' }}
                emptyText={t('routines.noRuns')}
              />
            </ScrollContent>
            {routine.allowedActions.includes('edit') && <RoutineFooter routine={routine} />}
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}

function RoutineOverview({ routine }: { routine: RoutineDetail }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useIdentity().workspace;
  return (
    <>
      <FeaturedCard>
        <Row>
          <NextRunChip nextRunAt={routine.nextRunAt} />
        </Row>
        <AppText variant="headline" selectable>
          {routine.name}
        </AppText>
        <AppText variant="rowTitle">{describeSchedule(routine.schedule, timeZone)}</AppText>
        {routine.description ? (
          <AppText tone="neutral" selectable>
            {routine.description}
          </AppText>
        ) : null}
      </FeaturedCard>
      <RowGroup>
        <FactRow label={t('routines.owner')} value={routine.ownerName} />
        <FactRow label={t('routines.dueAfter')} value={describeDueDelay(routine.dueAfterHours)} />
        <FactRow
          label={t('tasks.fields.priority')}
          value={t(`tasks.priorities.${routine.priority}`)}
        />
        {routine.projectName ? (
          <FactRow label={t('projects.title')} value={routine.projectName} />
        ) : null}
      </RowGroup>
    </>
  );
}

function RoutineFooter({ routine: { id, nextRunAt } }: { routine: RoutineDetail }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const mutation = useSetRoutinePaused(id);
  const isPaused = nextRunAt === null;
  return (
    <ScreenFooter>
      <Row>
        <Button
          fill
          variant="secondary"
          icon="create-outline"
          label={t('routines.edit')}
          onPress={() => router.push({ pathname: '/routines/[id]/edit', params: { id } })}
        />
        <Button
          fill
          variant={isPaused ? 'primary' : 'secondary'}
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'routines.resume' : 'routines.pause')}
          disabled={!isOnline}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate(!isPaused)}
        />
      </Row>
    </ScreenFooter>
  );
}
