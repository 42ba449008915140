import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import { Touchable } from '../touchable';
import { Field, type FieldProps, useInputBoxStyle } from './field';

type Props = FieldProps & {
  value?: string;
  placeholder?: string;
  leading?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
};

/** A field that shows its value, and opens a sheet to change it. */
export function SelectField({
  value,
  placeholder,
  leading,
  disabled,
  onPress,
  ...fieldProps
}: Props): ReactElement {
  const boxStyle = useInputBoxStyle({ hasError: Boolean(fieldProps.error) });
  const text = value ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        disabled={disabled}
        style={boxStyle}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        {leading}
        <AppText variant="input" tone={value ? undefined : 'neutral'} style={styles.value}>
          {text}
        </AppText>
        <Icon name="chevron-down" size={18} color="onSurfaceVariant" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.md },
});
