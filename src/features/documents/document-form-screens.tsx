import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionGuard } from '@/components/screen/permission-guard';
import { NotPermitted, QueryContent } from '@/components/screen/query-content';
import { StackScreen } from '@/components/screen/stack-screen';

import { DocumentForm } from './document-form';
import { useDocument } from './queries';

export function NewDocumentScreen(): ReactElement {
  const { t } = useTranslation();
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  return (
    <StackScreen title={t('documents.upload')}>
      <PermissionGuard permission="manage_projects">
        <DocumentForm initialProjectId={projectId} />
      </PermissionGuard>
    </StackScreen>
  );
}

export function EditDocumentScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDocument(useLocalSearchParams<{ id: string }>().id);
  return (
    <StackScreen title={t('documents.form.editTitle')}>
      <QueryContent query={query}>
        {(document) =>
          document.allowedActions.includes('edit') ? (
            <DocumentForm document={document} />
          ) : (
            <NotPermitted />
          )
        }
      </QueryContent>
    </StackScreen>
  );
}
