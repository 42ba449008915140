import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Attachment, DocumentDetail } from '@/api/schema';
import { textLimits } from '@/api/text-limits';
import { FormContent } from '@/components/form/form-content';
import { TextField } from '@/components/form/text-field';
import { applyFieldErrors, buildTextRules } from '@/components/form/validation';
import { AppText } from '@/components/app-text';
import { showToast } from '@/components/toast';
import { AttachmentsField } from '@/features/attachments/attachments-field';
import { ProjectField } from '@/features/projects/project-field';
import { navigateBack } from '@/utils/navigation';

import { useSaveDocument } from './mutations';

type Values = { attachments: Attachment[]; title: string; projectId: string | null };

type Props = { document?: DocumentDetail; initialProjectId?: string };

export function DocumentForm({ document, initialProjectId }: Props): ReactElement {
  const { t } = useTranslation();
  const mutation = useSaveDocument(document);
  const form = useForm<Values>({
    defaultValues: {
      attachments: document ? [document.attachment] : [],
      title: document?.title ?? '',
      projectId: document?.projectId ?? initialProjectId ?? null,
    },
  });
  const { control, formState, getValues, setValue } = form;
  const project = useController({ control, name: 'projectId' });

  const fileName = useWatch({ control, name: 'attachments' })[0]?.fileName;
  useEffect(() => {
    if (!fileName || getValues('title') !== '') return;
    setValue('title', fileName.replace(/\.\w+$/, ''), { shouldValidate: true });
  }, [fileName, getValues, setValue]);

  function showSavedDocument({ id }: DocumentDetail): void {
    showToast({ message: t(document ? 'documents.form.saved' : 'documents.form.created') });
    if (document) navigateBack();
    else router.replace({ pathname: '/documents/[id]', params: { id } });
  }

  const submitForm = form.handleSubmit(({ attachments: [attachment], ...fields }) => {
    if (!attachment) return;
    mutation.mutate(
      { ...fields, attachmentId: attachment.id },
      { onSuccess: showSavedDocument, onError: (error) => applyFieldErrors(form, error) },
    );
  });

  return (
    <FormContent
      submitLabel={t(document ? 'common.save' : 'documents.form.submit')}
      isDirty={formState.isDirty}
      isSubmitting={mutation.isPending || mutation.isSuccess}
      error={mutation.error}
      onSubmit={submitForm}
    >
      <AttachmentsField
        control={control}
        name="attachments"
        label={t('documents.form.file')}
        maximumCount={1}
        isRequired
      />
      <TextField
        control={control}
        name="title"
        rules={buildTextRules(textLimits.Title)}
        label={t('documents.form.title')}
      />
      <ProjectField
        value={project.field.value}
        onChange={project.field.onChange}
        error={project.fieldState.error?.message}
      />
      <AppText variant="secondary" tone="neutral">
        {t(project.field.value ? 'documents.form.projectHint' : 'documents.form.workspaceHint')}
      </AppText>
    </FormContent>
  );
}
