import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/tokens';

type Props = ViewProps & {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
};

export function Column({ gap, fill, style, ...props }: Props): ReactElement {
  return <View {...props} style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]} />;
}

/** Children are centered vertically. With `spread`, the first and last touch the edges. */
export function Row({
  gap = 'sm',
  spread,
  wrap,
  style,
  ...props
}: Props & { spread?: boolean; wrap?: boolean }): ReactElement {
  return (
    <Column
      gap={gap}
      {...props}
      style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
