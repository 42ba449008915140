import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToneColors } from '@/theme/theme';
import { cornerRadius, type Tone } from '@/theme/tokens';
import { getInitials } from '@/utils/text';

import { AppText } from './app-text';

const TONES: Tone[] = ['info', 'warning', 'primary', 'error'];

function selectTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TONES[checksum % TONES.length] ?? 'info';
}

type Props = { name: string; uri?: string; size?: number };

/** The photo at `uri`, over initials in a color that is stable for `name`. */
export function Avatar({ name, uri, size = 36 }: Props): ReactElement {
  const tone = selectTone(name);
  const { container } = useToneColors(tone);
  const fontSize = Math.max(10, Math.round(size * 0.36));
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: container }]}
    >
      <AppText
        variant="button"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: size }}
      >
        {getInitials(name)}
      </AppText>
      {uri && <Image source={{ uri }} recyclingKey={uri} alt="" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: cornerRadius.full,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
