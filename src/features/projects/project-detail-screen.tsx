import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProjectDetail } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { Button, IconButton } from '@/components/button';
import { FeaturedCard } from '@/components/card';
import { FilterChips } from '@/components/filter-chips';
import { Row } from '@/components/layout';
import { QueryContent } from '@/components/screen/query-content';
import { ScrollContent } from '@/components/screen/scroll-content';
import { ScreenFooter, StackScreen } from '@/components/screen/stack-screen';
import { PersonTile } from '@/features/directory/person-tile';
import { ProjectDocuments } from '@/features/documents/project-documents';

import { ProjectProgress, ProjectStatusChip } from './project-progress';
import { useProject } from './queries';
import { RelatedTasks } from './related-tasks';

const SECTIONS = ['open', 'completed', 'documents'] as const;

export function ProjectDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProject(id);
  return (
    <StackScreen
      title={t('projects.title')}
      actions={
        query.data?.allowedActions.includes('edit') && (
          <IconButton
            icon="create-outline"
            label={t('projects.form.editTitle')}
            onPress={() => router.push({ pathname: '/projects/[id]/edit', params: { id } })}
          />
        )
      }
    >
      <QueryContent query={query}>{(project) => <ProjectContent project={project} />}</QueryContent>
    </StackScreen>
  );
}

function ProjectContent({ project }: { project: ProjectDetail }): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useSession();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('open');
  const projectId = project.id;
  return (
    <>
      <ScrollContent onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <FeaturedCard>
          <Row>
            <ProjectStatusChip status={project.status} />
          </Row>
          <AppText variant="headline" selectable>
            {project.name}
          </AppText>
          {project.description ? (
            <AppText tone="neutral" selectable>
              {project.description}
            </AppText>
          ) : null}
          <ProjectProgress project={project} />
        </FeaturedCard>
        <Row>
          <PersonTile
            label={t('projects.owner')}
            userId={project.ownerId}
            name={project.ownerName}
          />
        </Row>
        <FilterChips
          options={SECTIONS.map((value) => ({ value, label: t(`projects.sections.${value}`) }))}
          selectedValue={section}
          onSelect={setSection}
        />
        {section === 'documents' ? (
          <ProjectDocuments projectId={projectId} />
        ) : (
          <RelatedTasks
            filter={{ projectId, state: section }}
            emptyText={t(`projects.emptySections.${section}`)}
          />
        )}
      </ScrollContent>
      {section !== 'documents' && project.allowedActions.includes('edit') && (
        <ScreenFooter>
          <Button
            icon="add"
            label={t('projects.addTask')}
            onPress={() => router.push({ pathname: '/tasks/new', params: { projectId } })}
          />
        </ScreenFooter>
      )}
    </>
  );
}
