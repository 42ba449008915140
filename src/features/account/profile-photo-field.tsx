import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Attachment } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { Button } from '@/components/button';
import { SubmitError } from '@/components/form/submit-error';
import { Column, Row } from '@/components/layout';
import { AttachmentPickerSheet } from '@/features/attachments/attachment-picker-sheet';
import type { LocalFile } from '@/features/attachments/local-file';
import { deleteLocalFile, uploadAttachment } from '@/features/attachments/transfers';
import { PhotoAvatar } from '@/features/directory/person-avatar';
import { useServices } from '@/services/services';
import { spacing } from '@/theme/tokens';

type PhotoUpload = UseMutationResult<Attachment, Error, LocalFile>;

export function usePhotoUpload(): PhotoUpload {
  const session = useSession();
  const services = useServices();
  return useMutation({
    mutationFn: (file: LocalFile) =>
      uploadAttachment(session, services, file).finally(() => deleteLocalFile(services, file)),
  });
}

type Props = {
  name: string;
  photoId: string | null;
  /** The form owns the upload, because it must not save while one is running. */
  upload: PhotoUpload;
  onChange: (photoId: string | null) => void;
};

export function ProfilePhotoField({ name, photoId, upload, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Column gap="md">
      <Column gap="md" style={styles.photo}>
        <PhotoAvatar name={name} photoId={photoId} size={96} />
        <Row wrap style={styles.buttons}>
          <Button
            isCompact
            variant="secondary"
            icon="camera-outline"
            label={t(photoId ? 'account.profile.changePhoto' : 'account.profile.addPhoto')}
            isLoading={upload.isPending}
            onPress={() => setIsPicking(true)}
          />
          {photoId && (
            <Button
              isCompact
              variant="secondary"
              label={t('account.profile.removePhoto')}
              onPress={() => onChange(null)}
            />
          )}
        </Row>
      </Column>
      <SubmitError error={upload.error} />
      {isPicking && (
        <AttachmentPickerSheet
          title={t('account.profile.photo')}
          sources={['camera', 'library']}
          onPick={(file) => upload.mutate(file, { onSuccess: ({ id }) => onChange(id) })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { alignItems: 'center', paddingVertical: spacing.md },
  buttons: { justifyContent: 'center' },
});
