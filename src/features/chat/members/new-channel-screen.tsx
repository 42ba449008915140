import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { textLimits } from '@/api/text-limits';
import { useSession } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { Field } from '@/components/form/field';
import { FormContent } from '@/components/form/form-content';
import { TextField } from '@/components/form/text-field';
import { applyFieldErrors, buildTextRules } from '@/components/form/validation';
import { StackScreen } from '@/components/screen/stack-screen';

import { useCreateChannel } from '../mutations';
import { MemberPicker } from './member-picker';

type ChannelFormValues = { name: string; memberIds: string[] };

export function NewChannelScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const mutation = useCreateChannel();
  const form = useForm<ChannelFormValues>({ defaultValues: { name: '', memberIds: [] } });
  const { field, fieldState } = useController({ control: form.control, name: 'memberIds' });

  const submitForm = form.handleSubmit((values) =>
    mutation.mutate(values, {
      onSuccess: ({ id }) => router.replace({ pathname: '/conversations/[id]', params: { id } }),
      onError: (error) => applyFieldErrors(form, error),
    }),
  );

  return (
    <StackScreen
      title={t('chat.create.channel')}
      subtitle={t('chat.memberCount', { count: field.value.length + 1 })}
    >
      <FormContent
        submitLabel={t('chat.create.submit')}
        isDirty={form.formState.isDirty}
        isSubmitting={mutation.isPending || mutation.isSuccess}
        error={mutation.error}
        onSubmit={submitForm}
      >
        <TextField
          control={form.control}
          name="name"
          rules={buildTextRules(textLimits.Title)}
          label={t('chat.create.name')}
          placeholder={t('chat.create.namePlaceholder')}
          autoCapitalize="none"
        />
        <AppText variant="secondary" tone="neutral">
          {t('chat.create.privacy')}
        </AppText>
        <Field label={t('chat.create.people')} error={fieldState.error?.message}>
          <MemberPicker value={field.value} excludedIds={[userId]} onChange={field.onChange} />
        </Field>
      </FormContent>
    </StackScreen>
  );
}
