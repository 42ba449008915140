import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/api-error';
import { getErrorMessage } from '@/api/error-message';
import { useAuth } from '@/auth/auth-context';
import { Button } from '@/components/button';
import { CodeInput } from '@/components/form/code-input';
import { Field } from '@/components/form/field';
import { TextBox } from '@/components/form/text-box';
import { Column } from '@/components/layout';
import { Notice } from '@/components/notice';

import { SignInLayout } from './sign-in-layout';
import { formatCountdown, useCountdown } from './use-countdown';

export function MfaStep(): ReactElement {
  const { t } = useTranslation();
  const submitMfaCode = useAuth((state) => state.submitMfaCode);
  const cancelMfa = useAuth((state) => state.cancelMfa);
  const [isRecovering, setIsRecovering] = useState(false);
  const [recoveryCode, setRecoveryCode] = useState('');
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [lockSeconds, startCountdown] = useCountdown();
  const isLocked = lockSeconds > 0;

  async function submitCode(code: string): Promise<void> {
    setErrorMessage(undefined);
    setIsSubmitting(true);
    try {
      await submitMfaCode(code);
    } catch (error) {
      if (hasErrorCode(error, 'account_locked')) startCountdown(error.body?.retryAfterSeconds ?? 0);
      else setErrorMessage(getErrorMessage(error));
    }
    setIsSubmitting(false);
  }

  function toggleMethod(): void {
    setErrorMessage(undefined);
    setIsRecovering(!isRecovering);
  }

  return (
    <SignInLayout
      title={t(isRecovering ? 'signIn.mfa.recoveryTitle' : 'signIn.mfa.title')}
      hint={t(isRecovering ? 'signIn.mfa.recoveryHint' : 'signIn.mfa.hint')}
    >
      {isRecovering ? (
        <Field label={t('signIn.mfa.recoveryCode')} error={errorMessage}>
          <TextBox
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            label={t('signIn.mfa.recoveryCode')}
            value={recoveryCode}
            hasError={Boolean(errorMessage)}
            returnKeyType="go"
            onChangeText={setRecoveryCode}
            onSubmitEditing={() => void submitCode(recoveryCode)}
          />
        </Field>
      ) : (
        <CodeInput
          autoFocus
          label={t('signIn.mfa.code')}
          error={errorMessage}
          disabled={isLocked}
          onComplete={submitCode}
        />
      )}
      {isLocked && (
        <Notice
          icon="lock-closed"
          tone="error"
          message={t('signIn.mfa.locked', { time: formatCountdown(lockSeconds) })}
        />
      )}
      <Column gap="sm">
        {isRecovering && (
          <Button
            label={t('signIn.mfa.submit')}
            isLoading={isSubmitting}
            disabled={isLocked || recoveryCode.trim() === ''}
            onPress={() => void submitCode(recoveryCode)}
          />
        )}
        {isSubmitting && !isRecovering ? (
          <Button variant="secondary" label={t('signIn.mfa.verifying')} isLoading />
        ) : (
          <Button
            variant="secondary"
            label={t(isRecovering ? 'signIn.mfa.useAuthenticator' : 'signIn.mfa.useRecoveryCode')}
            onPress={toggleMethod}
          />
        )}
        <Button variant="text" label={t('signIn.mfa.back')} onPress={cancelMfa} />
      </Column>
    </SignInLayout>
  );
}
