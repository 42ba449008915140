import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/api-error';
import type { AccountSecurity, PasswordChangeInput } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { FormContent } from '@/components/form/form-content';
import { PasswordField } from '@/components/form/password-field';
import { applyFieldErrors } from '@/components/form/validation';
import { QueryContent } from '@/components/screen/query-content';
import { StackScreen } from '@/components/screen/stack-screen';
import { showToast } from '@/components/toast';
import { navigateBack } from '@/utils/navigation';

import { useAccountSecurity } from './queries';

export function PasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAccountSecurity();
  const isFirstPassword = query.data?.hasPassword === false;
  return (
    <StackScreen title={t(isFirstPassword ? 'account.password.set' : 'account.password.change')}>
      <QueryContent query={query}>{(security) => <PasswordForm {...security} />}</QueryContent>
    </StackScreen>
  );
}

function PasswordForm({ hasPassword, minimumPasswordLength }: AccountSecurity): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useSession();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: (body: PasswordChangeInput) => api.put('/account/password', { body }),
    onError: (saveError) => applyFieldErrors(form, saveError),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: ['user'] });
      showToast({ message: t('account.password.saved') });
      navigateBack();
    },
  });
  const submitForm = form.handleSubmit((values) => mutate(values));
  const tooShortMessage = t('common.validation.tooShort', { count: minimumPasswordLength });

  return (
    <FormContent
      submitLabel={t('account.password.submit')}
      isDirty={form.formState.isDirty}
      isSubmitting={isPending || isSuccess}
      error={hasErrorCode(error, 'validation_failed') ? undefined : error}
      onSubmit={submitForm}
    >
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('account.currentPassword')}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <PasswordField
        control={form.control}
        name="newPassword"
        rules={{ minLength: { value: minimumPasswordLength, message: tooShortMessage } }}
        label={t('account.password.newPassword')}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <AppText variant="secondary" tone="neutral">
        {t('account.password.hint', { count: minimumPasswordLength })}
      </AppText>
    </FormContent>
  );
}
