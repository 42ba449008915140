import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToneColors } from '@/theme/theme';
import { cornerRadius, spacing, type Tone } from '@/theme/tokens';

import { AppText } from './app-text';
import { Touchable } from './touchable';

type Props = {
  value: string | number;
  label: string;
  tone: Tone;
  isSelected?: boolean;
  onPress?: () => void;
};

/** One figure in a `Row` of tiles. With `onPress` it is a filter. */
export function FigureTile({ value, label, tone, isSelected, onPress }: Props): ReactElement {
  const { foreground, container } = useToneColors(tone);
  const style = [
    styles.tile,
    { backgroundColor: container, borderColor: isSelected ? foreground : container },
  ];
  const content = (
    <>
      <AppText variant="headline" tone={tone}>
        {value}
      </AppText>
      <AppText variant="captionStrong">{label}</AppText>
    </>
  );
  if (!onPress)
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  return (
    <Touchable
      role="switch"
      aria-checked={isSelected}
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    borderWidth: 1.5,
    borderRadius: cornerRadius.card,
    padding: spacing.md - 1,
  },
});
