import { type PropsWithChildren, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/theme/theme';

const GRADIENT_SIZE = 380;

/** The background and top inset of every screen. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const gradientId = useId();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <View style={styles.gradient} aria-hidden>
        <Svg width={GRADIENT_SIZE} height={GRADIENT_SIZE}>
          <Defs>
            <RadialGradient
              id={gradientId}
              cx={GRADIENT_SIZE}
              cy={0}
              r={GRADIENT_SIZE}
              gradientUnits="userSpaceOnUse"
            >
              <Stop offset="0" stopColor={colors.backgroundAccent} />
              <Stop offset="1" stopColor={colors.backgroundAccent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width={GRADIENT_SIZE} height={GRADIENT_SIZE} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  gradient: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
