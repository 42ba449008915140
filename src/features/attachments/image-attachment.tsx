import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { useColors } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { AttachmentCard, type AttachmentViewProps } from './attachment-card';
import { ImageViewer } from './image-viewer';
import { useAttachmentUri } from './queries';
import { TransferProgress } from './transfer-progress';

export function ImageAttachment({
  attachment,
  uploadProgress,
  ...cardProps
}: AttachmentViewProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { data: uri, isFetching, isPaused, refetch } = useAttachmentUri(attachment);
  const [isViewing, setIsViewing] = useState(false);

  function openViewer(): void {
    Keyboard.dismiss();
    setIsViewing(true);
  }

  return (
    <>
      <AttachmentCard
        {...cardProps}
        aria-label={t('attachments.viewImage', { name: attachment.fileName })}
        onPress={uri ? openViewer : () => void refetch()}
        style={styles.card}
      >
        {uri && <Image source={{ uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
        {!uri && isFetching && <ActivityIndicator aria-hidden color={colors.onSurfaceVariant} />}
        {!uri && !isFetching && (
          <>
            <Icon name="image-outline" size={28} color="onSurfaceVariant" />
            <AppText variant="secondary" tone="neutral">
              {t(isPaused ? 'common.offline.title' : 'attachments.imageUnavailable')}
            </AppText>
          </>
        )}
        {uploadProgress !== undefined && (
          <View style={[styles.progress, { backgroundColor: colors.surface }]}>
            <TransferProgress direction="uploading" fraction={uploadProgress} />
          </View>
        )}
      </AttachmentCard>
      {isViewing && uri && (
        <ImageViewer attachment={attachment} uri={uri} onClose={() => setIsViewing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps a list from jumping when the image arrives.
  card: {
    height: 190,
    minWidth: 200,
    flexDirection: 'column',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
  },
  progress: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: cornerRadius.input,
  },
});
