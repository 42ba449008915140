import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors, useToneColors } from '@/theme/theme';
import { type ColorName, cornerRadius, type Tone, toneColorNames } from '@/theme/tokens';

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({
  name,
  size = 20,
  color = 'onSurface',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactElement {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}

export function IconCircle({
  name,
  tone = 'primary',
  size = 40,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const { container } = useToneColors(tone);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: container }]}>
      <Icon name={name} size={Math.round(size / 2)} color={toneColorNames[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: cornerRadius.full, alignItems: 'center', justifyContent: 'center' },
});
