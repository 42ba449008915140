import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { AppText } from './app-text';
import { Touchable } from './touchable';

type Props<Value> = {
  options: readonly { value: Value; label: string; count?: number }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

export function FilterChips<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
}: Props<Value>): ReactElement {
  const colors = useColors();
  const selectedColors = {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primaryOutline,
  };
  const defaultColors = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="tablist" style={styles.list}>
        {options.map(({ value, label, count }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(value)}
              style={styles.target}
            >
              <View style={[styles.chip, isSelected ? selectedColors : defaultColors]}>
                <AppText variant="label" tone={isSelected ? 'primary' : 'neutral'}>
                  {count ? `${label} ${count}` : label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  list: { flexDirection: 'row', gap: spacing.sm },
  target: { justifyContent: 'center' },
  chip: {
    borderWidth: 1,
    borderRadius: cornerRadius.full,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
});
