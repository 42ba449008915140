import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AppMark } from '@/components/app-mark';
import { AppText } from '@/components/app-text';
import { Column } from '@/components/layout';
import { Screen } from '@/components/screen/screen';
import { spacing } from '@/theme/tokens';

/** Keeps the button beneath the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 110;

/** The frame of each step before the inbox: the app's mark, a heading and its controls. */
export function SignInLayout({
  title,
  hint,
  children,
}: PropsWithChildren<{ title: string; hint: string }>): ReactElement {
  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <AppMark />
        <Column gap="xs" style={styles.heading}>
          <AppText role="heading" variant="tabTitle">
            {title}
          </AppText>
          <AppText tone="neutral">{hint}</AppText>
        </Column>
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    paddingBottom: 2 * spacing.xxl,
  },
  heading: { paddingVertical: spacing.sm },
});
