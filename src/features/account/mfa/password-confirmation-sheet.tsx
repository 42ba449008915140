import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/api-error';
import type { PasswordConfirmation } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { Button, type ButtonVariant } from '@/components/button';
import { PasswordField } from '@/components/form/password-field';
import { SubmitError } from '@/components/form/submit-error';
import { applyFieldErrors } from '@/components/form/validation';
import { Sheet } from '@/components/sheet/sheet';

export type ConfirmedAction = {
  title: string;
  message: string;
  confirmLabel: string;
  variant?: ButtonVariant;
  run: (body: PasswordConfirmation) => Promise<void>;
};

type Props = { action: ConfirmedAction; hasPassword: boolean; onClose: () => void };

/** Confirms a change to MFA, with the current password where the account has one. */
export function PasswordConfirmationSheet({ action, hasPassword, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { currentPassword: '' } });
  const { mutate, error, isPending } = useMutation({
    mutationFn: action.run,
    onError: (actionError) => applyFieldErrors(form, actionError),
    onSuccess: onClose,
  });
  const submitForm = form.handleSubmit((values) => mutate(values));
  const footer = (
    <>
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('account.currentPassword')}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      )}
      <SubmitError error={hasErrorCode(error, 'validation_failed') ? undefined : error} />
      <Button
        variant={action.variant}
        label={action.confirmLabel}
        isLoading={isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Sheet title={action.title} footer={footer} onClose={onClose}>
      <AppText tone="neutral">{action.message}</AppText>
    </Sheet>
  );
}
