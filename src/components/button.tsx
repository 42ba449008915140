import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '@/theme/theme';
import { type ColorName, cornerRadius, MINIMUM_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'onSurface', background: 'surfaceVariant' },
  destructive: { foreground: 'error', background: 'errorContainer' },
  text: { foreground: 'primary' },
};

type ButtonProps = TouchableProps & {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and disables the button. */
  isLoading?: boolean;
  isCompact?: boolean;
  /** Shares a row equally with its siblings. */
  fill?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading,
  isCompact,
  fill,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      {...props}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        !isCompact && styles.regular,
        fill && styles.fill,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={18} color={foreground} />
      )}
      <AppText variant="button" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

type IconButtonProps = TouchableProps & {
  icon: IconName;
  label: string;
  variant?: 'outlined' | 'plain' | 'primary';
};

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  ...props
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const variantStyle = {
    outlined: {
      backgroundColor: colors.surface,
      borderColor: colors.outlineVariant,
      borderWidth: 1,
    },
    primary: { backgroundColor: colors.primary },
    plain: undefined,
  }[variant];
  const iconColor = (
    { outlined: 'onSurface', primary: 'onPrimary', plain: 'onSurfaceVariant' } as const
  )[variant];
  return (
    <Touchable {...props} aria-label={label} style={[styles.iconButton, variantStyle]}>
      <Icon name={icon} color={iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: cornerRadius.full,
  },
  regular: { minHeight: 50 },
  fill: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    borderRadius: cornerRadius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
