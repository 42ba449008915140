/** Rows for a `RowGroup` or a sheet. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { useColors } from '@/theme/theme';
import { cornerRadius, spacing, type Tone } from '@/theme/tokens';

import { AppText } from './app-text';
import { Icon, IconCircle, type IconName } from './icon';
import { Column, Row } from './layout';
import { Touchable } from './touchable';

type RowText = { label: string; description?: string };

function RowLabel({ label, description, tone }: RowText & { tone?: Tone }): ReactElement {
  return (
    <Column fill>
      <AppText variant="rowTitle" tone={tone}>
        {label}
      </AppText>
      {description ? (
        <AppText variant="secondary" tone="neutral">
          {description}
        </AppText>
      ) : null}
    </Column>
  );
}

export type MenuRowProps = RowText & {
  icon: IconName;
  tone?: Tone;
  value?: string;
  disabled?: boolean;
  hasChevron?: boolean;
  onPress: () => void;
};

export function MenuRow({
  icon,
  tone,
  value,
  hasChevron = true,
  disabled,
  onPress,
  ...text
}: MenuRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
      <IconCircle name={icon} tone={tone} size={34} />
      <RowLabel {...text} tone={tone === 'error' ? tone : undefined} />
      {value ? (
        <AppText variant="secondary" tone="neutral">
          {value}
        </AppText>
      ) : null}
      {hasChevron && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />}
    </Touchable>
  );
}

type SwitchRowProps = RowText & {
  icon?: IconName;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({
  icon,
  value,
  disabled,
  onChange,
  ...text
}: SwitchRowProps): ReactElement {
  return (
    <Row style={styles.row}>
      {icon && <IconCircle name={icon} size={34} />}
      <RowLabel {...text} />
      <Switch
        aria-label={text.label}
        aria-disabled={disabled}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
      />
    </Row>
  );
}

type OptionRowProps = RowText & {
  leading?: ReactNode;
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
  onPress: () => void;
};

export function OptionRow({
  leading,
  isSelected,
  role = 'radio',
  onPress,
  ...text
}: OptionRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.row,
        styles.option,
        isSelected && { backgroundColor: colors.primaryContainer },
      ]}
    >
      {leading}
      <RowLabel {...text} />
      {isSelected && <Icon name="checkmark-circle" size={24} color="primary" />}
    </Touchable>
  );
}

export function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row spread gap="lg" style={styles.fact}>
      <AppText variant="secondary" tone="neutral" style={styles.factLabel}>
        {label}
      </AppText>
      <AppText variant="rowTitle" style={styles.factValue}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: spacing.sm,
  },
  option: { paddingHorizontal: spacing.md, borderRadius: cornerRadius.card },
  fact: { paddingVertical: spacing.md },
  factLabel: { maxWidth: '50%' },
  factValue: { flex: 1, textAlign: 'right' },
});
