import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '@/api/api-error';
import { textLimits } from '@/api/text-limits';
import { useAuth } from '@/auth/auth-context';
import { Button } from '@/components/button';
import { PasswordField } from '@/components/form/password-field';
import { SubmitError } from '@/components/form/submit-error';
import { TextField } from '@/components/form/text-field';
import { buildTextRules } from '@/components/form/validation';
import { Column } from '@/components/layout';
import { Notice } from '@/components/notice';
import { spacing } from '@/theme/tokens';

import { ForgotPasswordSheet } from './forgot-password-sheet';
import { SignInLayout } from './sign-in-layout';

const LITERAL_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

export function CredentialsStep(): ReactElement {
  const { t } = useTranslation();
  const signIn = useAuth((state) => state.signIn);
  const signInWithSso = useAuth((state) => state.signInWithSso);
  const notice = useAuth((state) => state.notice);
  const lastWorkspaceDomain = useAuth((state) => state.lastWorkspaceDomain);
  const [pendingMethod, setPendingMethod] = useState<'password' | 'sso' | null>(null);
  const [submitError, setSubmitError] = useState<unknown>();
  const [isResetOpen, setIsResetOpen] = useState(false);
  const form = useForm({ defaultValues: { domain: lastWorkspaceDomain, email: '', password: '' } });
  const { control, setError, setFocus, getValues } = form;

  async function attemptSignIn(method: 'password' | 'sso'): Promise<void> {
    setSubmitError(undefined);
    setPendingMethod(method);
    try {
      await (method === 'sso' ? signInWithSso(getValues('domain')) : signIn(getValues()));
    } catch (error) {
      if (hasErrorCode(error, 'workspace_not_found'))
        setError('domain', { message: error.message });
      else if (hasErrorCode(error, 'unauthorized'))
        setError('password', { message: error.message });
      else setSubmitError(error);
    }
    setPendingMethod(null);
  }

  const submitCredentials = form.handleSubmit(() => attemptSignIn('password'));

  async function continueWithSso(): Promise<void> {
    form.clearErrors();
    if (await form.trigger('domain', { shouldFocus: true })) await attemptSignIn('sso');
  }

  return (
    <SignInLayout title={t('common.appName')} hint={t('signIn.tagline')}>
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
      <PasswordField
        control={control}
        name="password"
        label={t('signIn.password')}
        returnKeyType="go"
        onSubmitEditing={submitCredentials}
      />
      {notice && (
        <Notice icon="information-circle" tone="warning" message={t(`signIn.notices.${notice}`)} />
      )}
      <SubmitError error={submitError} />
      <Column gap="sm" style={styles.actions}>
        <Button
          label={t('signIn.submit')}
          isLoading={pendingMethod === 'password'}
          disabled={pendingMethod !== null}
          onPress={submitCredentials}
        />
        <Button
          variant="secondary"
          icon="key-outline"
          label={t('signIn.continueWithSso')}
          isLoading={pendingMethod === 'sso'}
          disabled={pendingMethod !== null}
          onPress={() => void continueWithSso()}
        />
        <Button
          variant="text"
          label={t('signIn.forgotPassword.open')}
          onPress={() => setIsResetOpen(true)}
        />
      </Column>
      {isResetOpen && (
        <ForgotPasswordSheet email={getValues('email')} onClose={() => setIsResetOpen(false)} />
      )}
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.sm },
});
