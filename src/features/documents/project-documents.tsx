import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasPermission } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { QueryPlaceholder } from '@/components/screen/query-content';
import { SectionHeader } from '@/components/section-header';

import { DocumentRow } from './document-row';
import { openDocumentForm } from './open-document-form';
import { useDocuments } from './queries';

/** The documents section of a project, with its header, for a `ScrollContent`. */
export function ProjectDocuments({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const canUpload = useHasPermission('manage_projects');
  const query = useDocuments(projectId);
  const count = query.hasNextPage ? undefined : query.data?.length;
  return (
    <>
      <SectionHeader title={t('documents.title')} count={count || undefined} />
      {query.data?.map((document) => <DocumentRow key={document.id} document={document} />) ?? (
        <QueryPlaceholder query={query} />
      )}
      {count === 0 && (
        <Card>
          <AppText tone="neutral">{t('documents.empty.project')}</AppText>
        </Card>
      )}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('documents.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      {canUpload && (
        <Button
          variant="secondary"
          icon="cloud-upload-outline"
          label={t('documents.upload')}
          onPress={() => openDocumentForm(projectId)}
        />
      )}
    </>
  );
}
