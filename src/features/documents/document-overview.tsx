import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentDetail } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { FeaturedCard, RowGroup } from '@/components/card';
import { IconCircle } from '@/components/icon';
import { Row } from '@/components/layout';
import { FactRow, MenuRow } from '@/components/rows';
import { AttachmentView } from '@/features/attachments/attachment-view';
import { describeFile, getFileType } from '@/features/attachments/file-types';
import { PersonTile } from '@/features/directory/person-tile';
import { openRecord } from '@/features/navigation/open-record';
import { formatDayAndTime } from '@/utils/dates';
import { useNow } from '@/utils/use-now';

export function DocumentOverview({ document }: { document: DocumentDetail }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { attachment, projectId, projectName } = document;
  const { icon, tone } = getFileType(attachment.fileName);
  return (
    <>
      <FeaturedCard>
        <IconCircle name={icon} tone={tone} size={56} />
        <AppText role="heading" variant="headline">
          {document.title}
        </AppText>
        <AppText tone="neutral">{describeFile(attachment)}</AppText>
      </FeaturedCard>
      {attachment.kind === 'image' && <AttachmentView attachment={attachment} />}
      <Row>
        <PersonTile
          label={t('documents.detail.uploadedBy')}
          userId={document.creatorId}
          name={document.creatorName}
        />
      </Row>
      <RowGroup>
        <FactRow label={t('documents.detail.file')} value={attachment.fileName} />
        <FactRow
          label={t('documents.detail.visibleTo')}
          value={t(projectId ? 'documents.detail.projectPeople' : 'documents.wholeWorkspace')}
        />
        <FactRow
          label={t('documents.detail.added')}
          value={formatDayAndTime(document.createdAt, now)}
        />
        {document.version > 1 && (
          <FactRow
            label={t('documents.detail.updated')}
            value={formatDayAndTime(document.updatedAt, now)}
          />
        )}
      </RowGroup>
      {projectId && projectName && document.allowedActions.includes('open_project') && (
        <RowGroup>
          <MenuRow
            icon="layers-outline"
            label={projectName}
            description={t('documents.detail.project')}
            onPress={() => openRecord({ type: 'project', id: projectId })}
          />
        </RowGroup>
      )}
    </>
  );
}
