import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/theme/tokens';

import { Button } from '../button';
import { ScreenFooter } from '../screen/stack-screen';
import { DiscardGuard } from './discard-guard';
import { SubmitError } from './submit-error';

/** Clears the footer, which sits between the focused field and the keyboard. */
const KEYBOARD_CLEARANCE = 120;

type Props = PropsWithChildren<{
  submitLabel: string;
  isDirty: boolean;
  /** True from the submit until the screen closes or the save fails. It lifts the discard guard. */
  isSubmitting: boolean;
  error?: unknown;
  onSubmit: () => void;
}>;

/** The body of a form in a `StackScreen`: its fields, submit button and discard guard. */
export function FormContent({
  submitLabel,
  isDirty,
  isSubmitting,
  error,
  onSubmit,
  children,
}: Props): ReactElement {
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <ScreenFooter>
        <SubmitError error={error} />
        <Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />
      </ScreenFooter>
      <DiscardGuard hasUnsavedInput={isDirty && !isSubmitting} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
