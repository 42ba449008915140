import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useColors } from '@/theme/theme';
import { cornerRadius } from '@/theme/tokens';

import { AppText } from '../app-text';
import { Column, Row } from '../layout';
import { FieldError } from './field';

const CODE_LENGTH = 6;

type Props = {
  label: string;
  error?: string;
  autoFocus?: boolean;
  disabled?: boolean;
  /** Called with the sixth digit. The input clears when the promise settles. */
  onComplete: (code: string) => Promise<unknown>;
};

/** Six boxes over one invisible input, so that paste and one-time-code autofill work. */
export function CodeInput({ label, error, autoFocus, disabled, onComplete }: Props): ReactElement {
  const colors = useColors();
  const [code, setCode] = useState('');
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text: string): void {
    if (code.length === CODE_LENGTH) return;
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    const clearCode = (): void => setCode('');
    if (digits.length === CODE_LENGTH) onComplete(digits).then(clearCode, clearCode);
  }

  function getBorderColor(index: number): string {
    if (isFocused && index === code.length && !disabled) return colors.primary;
    return error && code === '' ? colors.error : colors.outline;
  }

  return (
    <Column gap="sm">
      <View>
        <Row aria-hidden style={disabled && styles.disabled}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
              ]}
            >
              <AppText variant="headline">{code[index]}</AppText>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          value={code}
          readOnly={disabled}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          style={styles.input}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: cornerRadius.input,
  },
  disabled: { opacity: 0.4 },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent', fontSize: 16 },
});
