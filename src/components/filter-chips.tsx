import type { PropsWithChildren, ReactElement } from 'react';
import { type Role, ScrollView, StyleSheet } from 'react-native';

import { useColors } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Touchable, type TouchableProps } from './touchable';

type FilterChipsProps<Value> = {
  options: readonly { value: Value; label: string; count?: number }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

/** One choice among a few. */
export function FilterChips<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
}: FilterChipsProps<Value>): ReactElement {
  return (
    <ChipScroller role="tablist">
      {options.map(({ value, label, count }) => (
        <Chip
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          label={count ? `${label} ${count}` : label}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ChipScroller>
  );
}

export function ChipScroller({ role, children }: PropsWithChildren<{ role?: Role }>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row role={role}>{children}</Row>
    </ScrollView>
  );
}

type ChipProps = TouchableProps & { label: string; icon?: IconName; isSelected: boolean };

export function Chip({ label, icon, isSelected, ...props }: ChipProps): ReactElement {
  const colors = useColors();
  const color = isSelected ? 'primary' : 'onSurfaceVariant';
  const chipColors = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryOutline }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Touchable {...props} style={styles.target}>
      <Row gap="xs" style={[styles.chip, chipColors]}>
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={14} color={color} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  target: { justifyContent: 'center' },
  chip: {
    borderWidth: 1,
    borderRadius: cornerRadius.full,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
});
