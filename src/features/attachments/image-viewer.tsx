import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Attachment } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { useAndroidBackButton } from '@/components/use-android-back-button';
import { useColors } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { describeFile } from './file-types';
import type { LocalFile } from './local-file';
import { useOpenAttachment } from './use-open-attachment';
import { ZoomableImage } from './zoomable-image';

type Props = { attachment: Attachment | LocalFile; uri: string; onClose: () => void };

/** Covers the screen while it is mounted. */
export function ImageViewer({ attachment, uri, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { background } = useColors();
  const insets = useSafeAreaInsets();
  const { openAttachment } = useOpenAttachment(attachment);
  useAndroidBackButton(onClose);
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={attachment.fileName}
        onAccessibilityEscape={onClose}
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: background, paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <Row gap="md" style={styles.header}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          <Column fill>
            <AppText role="heading" variant="title" numberOfLines={1}>
              {attachment.fileName}
            </AppText>
            <AppText variant="secondary" tone="neutral">
              {describeFile(attachment)}
            </AppText>
          </Column>
          <IconButton
            icon="share-outline"
            label={t('attachments.share')}
            onPress={openAttachment}
          />
        </Row>
        <ZoomableImage uri={uri} label={attachment.fileName} />
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
