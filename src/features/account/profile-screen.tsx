import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { textLimits } from '@/api/text-limits';
import { useIdentity, useSession } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { FormContent } from '@/components/form/form-content';
import { TextField } from '@/components/form/text-field';
import { applyFieldErrors, buildTextRules } from '@/components/form/validation';
import { StackScreen } from '@/components/screen/stack-screen';
import { showToast } from '@/components/toast';
import { navigateBack } from '@/utils/navigation';

import { ProfilePhotoField, usePhotoUpload } from './profile-photo-field';

type ProfileValues = { name: string; title: string; photoId: string | null };

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useSession();
  const { user } = useIdentity();
  const form = useForm<ProfileValues>({
    defaultValues: { name: user.name, title: user.title ?? '', photoId: user.photoId },
  });
  const photoUpload = usePhotoUpload();
  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: (values: ProfileValues) =>
      api.put('/account/profile', { body: { ...values, title: values.title.trim() || null } }),
    onError: (saveError) => applyFieldErrors(form, saveError),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: ['user'] });
      showToast({ message: t('account.profile.saved') });
      navigateBack();
    },
  });

  return (
    <StackScreen title={t('account.profile.title')} subtitle={user.email}>
      <FormContent
        submitLabel={t('common.save')}
        isDirty={form.formState.isDirty}
        isSubmitting={isPending || isSuccess || photoUpload.isPending}
        error={error}
        onSubmit={form.handleSubmit((values) => mutate(values))}
      >
        <Controller
          control={form.control}
          name="photoId"
          render={({ field }) => (
            <ProfilePhotoField
              name={user.name}
              photoId={field.value}
              upload={photoUpload}
              onChange={field.onChange}
            />
          )}
        />
        <TextField
          control={form.control}
          name="name"
          rules={buildTextRules(textLimits.Title)}
          label={t('account.profile.name')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <TextField
          isOptional
          control={form.control}
          name="title"
          rules={buildTextRules({ ...textLimits.Title, minLength: 0 })}
          label={t('account.profile.jobTitle')}
        />
        <AppText variant="secondary" tone="neutral">
          {t('account.profile.hint')}
        </AppText>
      </FormContent>
    </StackScreen>
  );
}
