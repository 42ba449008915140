import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/auth/session-context';
import { Column } from '@/components/layout';
import { Notice } from '@/components/notice';
import { MenuRow } from '@/components/rows';
import { Sheet } from '@/components/sheet/sheet';
import { PermissionDeniedError, type PickedFile } from '@/services/media-services';
import { useServices } from '@/services/services';

import { type LocalFile, RefusedFileError, storeLocalFile } from './local-file';
import { PermissionSheet } from './permission-sheet';

const SOURCES = {
  camera: { icon: 'camera-outline', method: 'takePhoto' },
  library: { icon: 'images-outline', method: 'pickPhoto' },
  file: { icon: 'document-outline', method: 'pickFile' },
} as const;

type Props = {
  title?: string;
  sources?: (keyof typeof SOURCES)[];
  /** The receiver owns the file, and calls `deleteLocalFile` when it is done with it. */
  onPick: (file: LocalFile) => void;
  onClose: () => void;
};

/** Stays open behind the system's picker, so that it can explain a refusal. */
export function AttachmentPickerSheet({
  title,
  sources = ['camera', 'library', 'file'],
  onPick,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { picker, files } = useServices();
  const [recoveredPhoto, setRecoveredPhoto] = useState<PickedFile | null>(null);
  useEffect(() => {
    picker.recoverPhoto().then(setRecoveredPhoto, () => setRecoveredPhoto(null));
  }, [picker]);

  const { mutate, isPending, error } = useMutation({
    mutationFn: async (pickFile: () => Promise<PickedFile | null>) => {
      const pickedFile = await pickFile();
      return pickedFile && storeLocalFile(files, userId, pickedFile);
    },
    onSuccess: (file) => {
      if (!file) return;
      onPick(file);
      onClose();
    },
  });

  if (error instanceof PermissionDeniedError) {
    return <PermissionSheet permission={error.permission} onClose={onClose} />;
  }
  const errorMessage =
    error instanceof RefusedFileError ? error.message : t('attachments.errors.unreadable');
  return (
    <Sheet
      title={title ?? t('attachments.picker.title')}
      subtitle={isPending ? t('attachments.picker.preparing') : undefined}
      footer={error && <Notice icon="alert-circle" tone="error" message={errorMessage} />}
      onClose={onClose}
    >
      <Column>
        {recoveredPhoto && (
          <MenuRow
            icon="refresh"
            label={t('attachments.picker.recovered')}
            hasChevron={false}
            disabled={isPending}
            onPress={() => mutate(async () => recoveredPhoto)}
          />
        )}
        {sources.map((source) => (
          <MenuRow
            key={source}
            icon={SOURCES[source].icon}
            label={t(`attachments.picker.${source}`)}
            description={source === 'file' ? t('attachments.picker.fileHint') : undefined}
            hasChevron={false}
            disabled={isPending}
            onPress={() => mutate(picker[SOURCES[source].method])}
          />
        ))}
      </Column>
    </Sheet>
  );
}
