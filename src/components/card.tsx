import { Children, Fragment, type PropsWithChildren, type ReactElement, useId } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { Touchable, type TouchableProps } from './touchable';

function useCardColors(): ViewStyle {
  const colors = useColors();
  return { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
}

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.card, useCardColors(), style]} />;
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactElement {
  return <Touchable {...props} style={[styles.card, useCardColors(), style]} />;
}

/** The tinted card at the top of a detail screen. */
export function FeaturedCard({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  return (
    <Card style={[styles.featured, { borderColor: colors.primaryOutline }]}>
      <View style={StyleSheet.absoluteFill} aria-hidden>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0.8" y2="0.8">
              <Stop offset="0" stopColor={colors.primaryContainer} stopOpacity={0.8} />
              <Stop offset="1" stopColor={colors.primaryContainer} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </Card>
  );
}

/** A card whose children are rows, separated by hairlines. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: cornerRadius.card, padding: spacing.md },
  featured: { padding: spacing.lg, gap: spacing.sm, overflow: 'hidden' },
  group: { paddingVertical: 0 },
});
