import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { spacing, textVariants } from '@/theme/tokens';

import { Icon, type IconName } from '../icon';
import { useInputBoxStyle } from './field';

export type TextBoxProps = TextInputProps & {
  ref?: Ref<TextInput>;
  /** For screen readers; `Field` shows the visible label. */
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  hasError?: boolean;
};

export function TextBox({
  label,
  icon,
  trailing,
  hasError,
  onFocus,
  onBlur,
  style,
  ...props
}: TextBoxProps): ReactElement {
  const { colors, dark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        useInputBoxStyle({ hasError, isFocused }),
        trailing ? styles.withTrailing : undefined,
      ]}
    >
      {icon && <Icon name={icon} size={18} color="onSurfaceVariant" />}
      <TextInput
        {...props}
        aria-label={label}
        maxFontSizeMultiplier={2}
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { color: colors.onSurface },
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

export function SearchBox(props: TextBoxProps): ReactElement {
  return (
    <TextBox
      icon="search"
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...textVariants.input,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // The height limit keeps the caret and the button beneath visible above a keyboard.
  multiline: { minHeight: 80, maxHeight: 112, textAlignVertical: 'top' },
  withTrailing: { paddingRight: 2 },
});
