import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/button';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { useColors } from '@/theme/theme';
import { cornerRadius, MINIMUM_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { formatClock } from './format-clock';

type Props = { elapsedSec: number; isHeld: boolean; isStopped: boolean; onDiscard: () => void };

/** Covers its parent row, except for the record button at the end. */
export function RecordingBar({ elapsedSec, isHeld, isStopped, onDiscard }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const handsFreeStatus = isStopped ? 'stopped' : 'recording';
  return (
    <View style={[styles.cover, { backgroundColor: colors.background }]}>
      <Row style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
        <View
          style={[styles.dot, { backgroundColor: isStopped ? colors.outline : colors.error }]}
        />
        <AppText role="timer" variant="figure">
          {formatClock(elapsedSec)}
        </AppText>
        <Row fill gap="xs" style={isHeld && styles.slideHint}>
          {isHeld && <Icon name="chevron-back" size={16} color="onSurfaceVariant" />}
          <AppText variant="secondary" tone="neutral" numberOfLines={1}>
            {t(`attachments.voice.${isHeld ? 'slideToCancel' : handsFreeStatus}`)}
          </AppText>
        </Row>
        {!isHeld && (
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={t('attachments.voice.discard')}
            onPress={onDiscard}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: MINIMUM_TOUCH_SIZE + spacing.xs,
    paddingRight: spacing.xs,
  },
  bar: { flex: 1, borderRadius: cornerRadius.full, paddingLeft: spacing.lg },
  dot: { width: 10, height: 10, borderRadius: cornerRadius.full },
  slideHint: { justifyContent: 'flex-end', paddingRight: spacing.lg },
});
