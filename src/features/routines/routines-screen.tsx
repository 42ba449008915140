import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Routine } from '@/api/schema';
import { useHasPermission, useIdentity } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/button';
import { TouchableCard } from '@/components/card';
import { IconCircle } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { PagedList } from '@/components/screen/paged-list';
import { StackScreen } from '@/components/screen/stack-screen';
import { PersonAvatar } from '@/features/directory/person-avatar';
import { useDisplayName } from '@/features/directory/use-display-name';
import { openRecord } from '@/features/navigation/open-record';

import { NextRunChip } from './next-run-chip';
import { useRoutines } from './queries';
import { describeSchedule } from './schedule-text';

export function RoutinesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRoutines();
  const newAction = useHasPermission('manage_projects')
    ? { label: t('routines.form.newTitle'), onPress: () => router.push('/routines/new') }
    : undefined;
  return (
    <StackScreen
      title={t('more.routines')}
      actions={newAction && <IconButton variant="primary" icon="add" {...newAction} />}
    >
      <PagedList
        query={query}
        entries={query.data}
        renderEntry={(routine) => <RoutineRow routine={routine} />}
        empty={{
          icon: 'repeat-outline',
          title: t('routines.empty.title'),
          hint: t('routines.empty.hint'),
          action: newAction,
        }}
      />
    </StackScreen>
  );
}

function RoutineRow({ routine }: { routine: Routine }): ReactElement {
  const { timeZone } = useIdentity().workspace;
  const getDisplayName = useDisplayName();
  const { id, name, schedule, ownerId, ownerName, nextRunAt } = routine;
  return (
    <TouchableCard onPress={() => openRecord({ type: 'routine', id })}>
      <Column gap="md">
        <Row gap="md">
          <IconCircle
            name={nextRunAt ? 'repeat' : 'pause'}
            tone={nextRunAt ? 'primary' : 'neutral'}
          />
          <Column fill>
            <AppText variant="rowTitle" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="secondary" tone="neutral">
              {describeSchedule(schedule, timeZone)}
            </AppText>
          </Column>
        </Row>
        <Row spread wrap>
          <Row style={styles.shrinking}>
            <PersonAvatar userId={ownerId} name={ownerName} size={24} />
            <AppText variant="secondary" tone="neutral" numberOfLines={1} style={styles.shrinking}>
              {getDisplayName(ownerId, ownerName)}
            </AppText>
          </Row>
          <NextRunChip nextRunAt={nextRunAt} />
        </Row>
      </Column>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
