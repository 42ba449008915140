import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createApiClient } from '@/api/api-client';
import { textLimits } from '@/api/text-limits';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { SubmitError } from '@/components/form/submit-error';
import { TextField } from '@/components/form/text-field';
import { buildTextRules } from '@/components/form/validation';
import { Sheet } from '@/components/sheet/sheet';
import { useServices } from '@/services/services';

type Props = { email: string; onClose: () => void };

export function ForgotPasswordSheet({ email, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { serverUrl } = useServices();
  const { control, formState, handleSubmit } = useForm({ defaultValues: { email } });
  const [recipient, setRecipient] = useState<string | null>(null);
  const [error, setError] = useState<unknown>();

  const requestLink = handleSubmit((body) =>
    createApiClient(serverUrl)
      .post('/auth/password-reset', { body })
      .then(() => setRecipient(body.email.trim()), setError),
  );

  if (recipient) {
    return (
      <Sheet
        title={t('signIn.forgotPassword.sentTitle')}
        footer={<Button label={t('common.done')} onPress={onClose} />}
        onClose={onClose}
      >
        <AppText tone="neutral">
          {t('signIn.forgotPassword.sentHint', { email: recipient })}
        </AppText>
      </Sheet>
    );
  }
  const footer = (
    <>
      <TextField
        control={control}
        name="email"
        rules={buildTextRules(textLimits.Title)}
        label={t('signIn.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={requestLink}
      />
      <SubmitError error={error} />
      <Button
        label={t('signIn.forgotPassword.submit')}
        isLoading={formState.isSubmitting}
        onPress={requestLink}
      />
    </>
  );
  return (
    <Sheet
      title={t('signIn.forgotPassword.title')}
      subtitle={t('signIn.forgotPassword.hint')}
      footer={footer}
      onClose={onClose}
    />
  );
}
