import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '@/api/schema';
import { useHasPermission } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/button';
import { TouchableCard } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { PagedList } from '@/components/screen/paged-list';
import { StackScreen } from '@/components/screen/stack-screen';
import { PersonAvatar } from '@/features/directory/person-avatar';
import { useDisplayName } from '@/features/directory/use-display-name';
import { openRecord } from '@/features/navigation/open-record';

import { ProjectProgress, ProjectStatusChip } from './project-progress';
import { useProjects } from './queries';

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useProjects();
  const newAction = useHasPermission('manage_projects')
    ? { label: t('projects.form.newTitle'), onPress: () => router.push('/projects/new') }
    : undefined;
  return (
    <StackScreen
      title={t('more.projects')}
      actions={newAction && <IconButton variant="primary" icon="add" {...newAction} />}
    >
      <PagedList
        query={query}
        entries={query.data}
        renderEntry={(project) => <ProjectRow project={project} />}
        empty={{
          icon: 'layers-outline',
          title: t('projects.empty.title'),
          hint: t('projects.empty.hint'),
          action: newAction,
        }}
      />
    </StackScreen>
  );
}

function ProjectRow({ project }: { project: Project }): ReactElement {
  const getDisplayName = useDisplayName();
  const { id, name, ownerId, ownerName, status } = project;
  return (
    <TouchableCard onPress={() => openRecord({ type: 'project', id })}>
      <Column gap="sm">
        <Row gap="md">
          <PersonAvatar userId={ownerId} name={ownerName} />
          <Column fill>
            <AppText variant="rowTitle" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="secondary" tone="neutral" numberOfLines={1}>
              {getDisplayName(ownerId, ownerName)}
            </AppText>
          </Column>
          <ProjectStatusChip status={status} />
        </Row>
        <ProjectProgress project={project} />
      </Column>
    </TouchableCard>
  );
}
