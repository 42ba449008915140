import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useColors } from '@/theme/theme';
import { type ColorName, textVariants, type Tone, toneColorNames } from '@/theme/tokens';

type Props = TextProps & {
  variant?: keyof typeof textVariants;
  /** `neutral` is the secondary text color. */
  tone?: Tone;
  color?: ColorName;
};

export function AppText({
  variant = 'body',
  tone,
  color = 'onSurface',
  style,
  ...props
}: Props): ReactElement {
  const colors = useColors();
  const colorName = tone ? toneColorNames[tone].foreground : color;
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[textVariants[variant], { color: colors[colorName] }, style]}
    />
  );
}
