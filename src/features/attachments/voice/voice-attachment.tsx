import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { useColors } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { AttachmentCard, type AttachmentViewProps } from '../attachment-card';
import { formatClock } from './format-clock';
import { useVoicePlayback } from './use-voice-playback';

/** The shape of the progress track, the same for every note. */
const BAR_HEIGHTS = [6, 12, 18, 10, 22, 14, 8, 16, 24, 18, 12, 6, 14, 20, 10, 8, 16, 12, 6, 14, 8];

export function VoiceAttachment({
  attachment,
  uploadProgress,
  ...cardProps
}: AttachmentViewProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { state, positionSec, togglePlayback } = useVoicePlayback(attachment);
  const durationSec = attachment.durationSec ?? 1;
  const isPlaying = state === 'playing';
  const hasStarted = isPlaying || positionSec > 0;
  const filledFraction = hasStarted ? positionSec / durationSec : (uploadProgress ?? 1);
  const duration = formatClock(durationSec);

  return (
    <AttachmentCard
      {...cardProps}
      aria-label={
        isPlaying ? t('attachments.voice.pause') : t('attachments.voice.play', { duration })
      }
      onPress={togglePlayback}
      style={styles.card}
    >
      <View style={[styles.control, { backgroundColor: colors.primary }]}>
        {state === 'loading' ? (
          <ActivityIndicator aria-hidden color={colors.onPrimary} />
        ) : (
          <Icon name={isPlaying ? 'pause' : 'play'} size={18} color="onPrimary" />
        )}
      </View>
      <View style={styles.track}>
        {BAR_HEIGHTS.map((height, index) => {
          const isFilled = index < filledFraction * BAR_HEIGHTS.length;
          const backgroundColor = isFilled ? colors.primary : colors.outline;
          return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
        })}
      </View>
      <AppText variant="secondary" tone="neutral" style={styles.time}>
        {hasStarted ? formatClock(positionSec) : duration}
      </AppText>
    </AttachmentCard>
  );
}

const styles = StyleSheet.create({
  card: { minWidth: 200, gap: spacing.sm, paddingVertical: spacing.sm },
  control: {
    width: 36,
    height: 36,
    borderRadius: cornerRadius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: 3, borderRadius: cornerRadius.full },
  time: { fontVariant: ['tabular-nums'] },
});
