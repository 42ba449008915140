import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';

import { useColors } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import { Column, Row } from '../layout';

export type FieldProps = { label: string; isOptional?: boolean; error?: string };

/** A control with its label above and its error beneath. */
export function Field({
  label,
  isOptional,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <Column style={styles.field}>
      <AppText variant="label" tone="neutral">
        {isOptional ? t('common.optionalLabel', { label }) : label}
      </AppText>
      {children}
      <FieldError message={error} />
    </Column>
  );
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  if (!message) return null;
  return (
    <Row role="alert" aria-live="polite" accessible>
      <Icon name="alert-circle" size={16} color="error" />
      <AppText variant="label" tone="error" style={styles.error}>
        {message}
      </AppText>
    </Row>
  );
}

/** The outlined box of a text or select control. */
export function useInputBoxStyle({
  hasError,
  isFocused,
}: {
  hasError?: boolean;
  isFocused?: boolean;
}): ViewStyle[] {
  const colors = useColors();
  const idleColor = isFocused ? colors.primary : colors.outline;
  return [
    styles.box,
    { backgroundColor: colors.surface, borderColor: hasError ? colors.error : idleColor },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    borderWidth: 1,
    borderRadius: cornerRadius.input,
    paddingHorizontal: 14,
  },
});
