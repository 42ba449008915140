import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Attachment } from '@/api/schema';
import { TouchableCard } from '@/components/card';
import type { TouchableProps } from '@/components/touchable';
import { useColors } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import type { LocalFile } from './local-file';

type CardOptions = {
  /** Tints the card as the user's own message. */
  isOwn?: boolean;
  onLongPress?: () => void;
  /** Names `onLongPress` as an accessibility action. */
  longPressLabel?: string;
};

export type AttachmentViewProps = CardOptions & {
  attachment: Attachment | LocalFile;
  /** From 0 to 1, while the file is being sent. */
  uploadProgress?: number;
};

/** The surface that files, images and voice notes share. */
export function AttachmentCard({
  isOwn,
  onLongPress,
  longPressLabel,
  style,
  ...props
}: CardOptions & Omit<TouchableProps, 'onLongPress'>): ReactElement {
  const { t } = useTranslation();
  const { primaryContainer } = useColors();
  const longPressAction = { name: 'longpress', label: longPressLabel ?? t('common.moreActions') };
  return (
    <TouchableCard
      {...props}
      onLongPress={onLongPress}
      accessibilityActions={onLongPress && [longPressAction]}
      onAccessibilityAction={onLongPress}
      style={[
        styles.card,
        isOwn && { backgroundColor: primaryContainer, borderColor: primaryContainer },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
