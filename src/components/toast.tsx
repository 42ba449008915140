import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { getErrorMessage } from '@/api/error-message';
import { useColors } from '@/theme/theme';
import { cornerRadius, spacing, type Tone } from '@/theme/tokens';

import { AppText } from './app-text';
import { Button } from './button';
import { IconCircle, type IconName } from './icon';
import { Row } from './layout';

/** Keeps a toast above the tallest footer, so that it covers no action. */
const FOOTER_CLEARANCE = 140;

type ToastOptions = {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

export function showToast(options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(options.message);
  Toast.show({ type: 'message', props: options, visibilityTime: options.action ? 6_000 : 3_000 });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), icon: 'alert', tone: 'error' });
}

function ToastMessage({
  message,
  icon = 'checkmark',
  tone = 'primary',
  action,
}: ToastOptions): ReactElement {
  const colors = useColors();
  return (
    <Row
      role="status"
      style={[
        styles.toast,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.outline },
      ]}
    >
      <IconCircle name={icon} tone={tone} size={32} />
      <AppText variant="label" numberOfLines={3} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="text"
          isCompact
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }) => (isVisible ? <ToastMessage {...props} /> : null),
};

export function ToastHost(): ReactElement {
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + FOOTER_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    minHeight: 48,
    borderWidth: 1,
    borderRadius: cornerRadius.sheet,
    paddingLeft: spacing.sm,
  },
  message: { flexShrink: 1, paddingRight: spacing.lg, paddingVertical: spacing.sm },
});
