import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attachment, DocumentDetail } from '@/api/schema';
import { Button, IconButton } from '@/components/button';
import { QueryContent } from '@/components/screen/query-content';
import { ScrollContent } from '@/components/screen/scroll-content';
import { ScreenFooter, StackScreen } from '@/components/screen/stack-screen';
import { ActionSheet } from '@/components/sheet/action-sheet';
import { ConfirmSheet } from '@/components/sheet/confirm-sheet';
import { showToast } from '@/components/toast';
import { TransferProgress } from '@/features/attachments/transfer-progress';
import { useOpenAttachment } from '@/features/attachments/use-open-attachment';
import { navigateBack } from '@/utils/navigation';

import { DocumentOverview } from './document-overview';
import { useDeleteDocument } from './mutations';
import { useDocument } from './queries';

export function DocumentDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDocument(id);
  const [sheetName, setSheetName] = useState<'actions' | 'deletion' | null>(null);
  const closeSheet = (): void => setSheetName(null);

  return (
    <StackScreen
      title={t('documents.fallbackTitle')}
      subtitle={query.data?.projectName ?? undefined}
      actions={
        query.data?.allowedActions.includes('edit') && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.moreActions')}
            onPress={() => setSheetName('actions')}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(document) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <DocumentOverview document={document} />
            </ScrollContent>
            <OpenFooter attachment={document.attachment} />
          </>
        )}
      </QueryContent>
      {sheetName === 'actions' && query.data && (
        <ActionSheet
          title={query.data.title}
          onClose={closeSheet}
          actions={[
            {
              icon: 'create-outline',
              label: t('documents.detail.edit'),
              description: t('documents.detail.editHint'),
              onPress: () => router.push({ pathname: '/documents/[id]/edit', params: { id } }),
            },
            {
              icon: 'trash-outline',
              tone: 'error',
              label: t('documents.detail.delete'),
              onPress: () => setSheetName('deletion'),
            },
          ]}
        />
      )}
      {sheetName === 'deletion' && query.data && (
        <DeletionSheet document={query.data} onClose={closeSheet} />
      )}
    </StackScreen>
  );
}

function OpenFooter({ attachment }: { attachment: Attachment }): ReactElement {
  const { t } = useTranslation();
  const { downloadProgress, openAttachment, cancelDownload } = useOpenAttachment(attachment);
  return (
    <ScreenFooter>
      {downloadProgress === undefined ? (
        <Button icon="open-outline" label={t('documents.detail.open')} onPress={openAttachment} />
      ) : (
        <>
          <TransferProgress direction="downloading" fraction={downloadProgress} />
          <Button
            variant="secondary"
            label={t('documents.detail.cancelDownload')}
            onPress={cancelDownload}
          />
        </>
      )}
    </ScreenFooter>
  );
}

function DeletionSheet({
  document,
  onClose,
}: {
  document: DocumentDetail;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const mutation = useDeleteDocument(document.id);

  function leaveDocument(): void {
    showToast({ message: t('documents.deletion.done') });
    onClose();
    navigateBack();
  }

  return (
    <ConfirmSheet
      title={t('documents.deletion.title')}
      subtitle={document.title}
      message={t('documents.deletion.message')}
      confirmLabel={t('documents.detail.delete')}
      isLoading={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: leaveDocument })}
      onClose={onClose}
    />
  );
}
