import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { hasErrorCode } from '@/api/api-error';
import type { Credentials } from '@/api/schema';
import { textLimits } from '@/api/text-limits';
import { useAuth } from '@/auth/auth-context';
import { AppMark } from '@/components/app-mark';
import { AppText } from '@/components/app-text';
import { Button, IconButton } from '@/components/button';
import { SubmitError } from '@/components/form/submit-error';
import { TextField } from '@/components/form/text-field';
import { buildTextRules } from '@/components/form/validation';
import { Column } from '@/components/layout';
import { Screen } from '@/components/screen/screen';
import { spacing } from '@/theme/tokens';

/** Keeps the button beneath the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 110;
const LITERAL_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const signIn = useAuth((state) => state.signIn);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [submitError, setSubmitError] = useState<unknown>();
  const { control, formState, handleSubmit, setError, setFocus } = useForm<Credentials>({
    defaultValues: { domain: '', email: '', password: '' },
  });

  const submitCredentials = handleSubmit(async (credentials) => {
    setSubmitError(undefined);
    try {
      await signIn(credentials);
    } catch (error) {
      if (hasErrorCode(error, 'workspace_not_found'))
        setError('domain', { message: error.message });
      else if (hasErrorCode(error, 'unauthorized'))
        setError('password', { message: error.message });
      else setSubmitError(error);
    }
  });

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
            {t('common.appName')}
          </AppText>
          <AppText tone="neutral">{t('signIn.tagline')}</AppText>
        </Column>
        <TextField
          {...LITERAL_INPUT}
          control={control}
          name="domain"
          rules={buildTextRules(textLimits.Title)}
          label={t('signIn.workspace')}
          placeholder={t('signIn.workspacePlaceholder')}
          inputMode="url"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('email')}
        />
        <TextField
          {...LITERAL_INPUT}
          control={control}
          name="email"
          rules={buildTextRules(textLimits.Title)}
          label={t('signIn.email')}
          inputMode="email"
          autoComplete="username"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <TextField
          {...LITERAL_INPUT}
          control={control}
          name="password"
          rules={{ required: t('common.validation.required') }}
          label={t('signIn.password')}
          secureTextEntry={!isPasswordVisible}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitCredentials}
          trailing={
            <IconButton
              variant="plain"
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              label={t(isPasswordVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
        <SubmitError error={submitError} />
        <Button
          label={t('signIn.submit')}
          isLoading={formState.isSubmitting}
          onPress={submitCredentials}
          style={styles.submit}
        />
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
  submit: { marginTop: spacing.sm },
});
