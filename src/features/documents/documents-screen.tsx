import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasPermission } from '@/auth/session-context';
import { IconButton } from '@/components/button';
import { FilterChips } from '@/components/filter-chips';
import { PagedList } from '@/components/screen/paged-list';
import { StackScreen } from '@/components/screen/stack-screen';
import { useSelectableProjects } from '@/features/projects/queries';

import { DocumentRow } from './document-row';
import { openDocumentForm } from './open-document-form';
import { useDocuments } from './queries';

const ALL_PROJECTS = 'all';

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  const canUpload = useHasPermission('manage_projects');
  const { data: projects = [] } = useSelectableProjects();
  const [filter, setFilter] = useState(ALL_PROJECTS);
  const projectId = projects.find(({ id }) => id === filter)?.id;
  const query = useDocuments(projectId);
  const uploadAction = { label: t('documents.upload'), onPress: () => openDocumentForm(projectId) };
  const filterOptions = [
    { value: ALL_PROJECTS, label: t('documents.all') },
    ...projects.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <StackScreen
      title={t('documents.title')}
      actions={canUpload && <IconButton variant="primary" icon="add" {...uploadAction} />}
      toolbar={
        projects.length > 0 && (
          <FilterChips
            options={filterOptions}
            selectedValue={projectId ?? ALL_PROJECTS}
            onSelect={setFilter}
          />
        )
      }
    >
      <PagedList
        query={query}
        entries={query.data}
        renderEntry={(document) => <DocumentRow document={document} showsProject={!projectId} />}
        empty={{
          icon: 'folder-open-outline',
          title: t('documents.empty.title'),
          hint: t(canUpload ? 'documents.empty.managerHint' : 'documents.empty.memberHint'),
          action: canUpload ? uploadAction : undefined,
        }}
      />
    </StackScreen>
  );
}
