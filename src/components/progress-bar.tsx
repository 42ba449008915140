import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors, useToneColors } from '@/theme/theme';
import { cornerRadius, type Tone } from '@/theme/tokens';

/** Decorative: text beside the bar states the value. `fraction` is clamped to 0..1. */
export function ProgressBar({ fraction, tone }: { fraction: number; tone: Tone }): ReactElement {
  const colors = useColors();
  const { foreground } = useToneColors(tone);
  const percentage = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: foreground }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: cornerRadius.full },
});
