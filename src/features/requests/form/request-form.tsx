import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/api-error';
import type { RequestDetail, RequestType } from '@/api/schema';
import { textLimits } from '@/api/text-limits';
import { AppText } from '@/components/app-text';
import { FormContent } from '@/components/form/form-content';
import { FormSection } from '@/components/form/form-section';
import { TextField } from '@/components/form/text-field';
import { applyFieldErrors, buildTextRules } from '@/components/form/validation';
import { showToast } from '@/components/toast';
import { AttachmentsField } from '@/features/attachments/attachments-field';
import { SourceMessageLink } from '@/features/chat/source-message-link';

import { parseAnswer } from '../field-values';
import { useCreateRequest } from '../mutations';
import { describeRequestType, formatRequestNumber } from '../presentation';
import { AnswerField } from './answer-field';
import { ChoiceField } from './choice-field';
import { getAnswerKey, type RequestFormValues } from './request-form-values';

type Props = {
  requestType: RequestType;
  requestTypes: RequestType[];
  initialTitle?: string;
  sourceMessageId?: string;
  onSelectType: (requestType: RequestType) => void;
};

export function RequestForm({
  requestType,
  requestTypes,
  initialTitle = '',
  sourceMessageId,
  onSelectType,
}: Props): ReactElement {
  const { t } = useTranslation();
  const mutation = useCreateRequest();
  const form = useForm<RequestFormValues>({
    defaultValues: { title: initialTitle, answers: {}, attachments: [] },
  });
  const { control, formState } = form;
  const { fieldSchema } = requestType;

  function openCreatedRequest(request: RequestDetail): void {
    showToast({ message: t('requests.form.done', { number: formatRequestNumber(request) }) });
    router.replace({ pathname: '/requests/[id]', params: { id: request.id } });
  }

  function showFieldErrors(error: Error): void {
    if (!hasErrorCode(error, 'validation_failed')) return;
    applyFieldErrors(form, error);
    for (const field of fieldSchema) {
      const message = error.body?.fieldErrors?.[`fields.${field.key}`];
      if (message) form.setError(`answers.${getAnswerKey(requestType, field)}`, { message });
    }
  }

  // Only a text box can take the focus, so another invalid field may be out of view.
  function reportInvalidForm(): void {
    showToast({ message: t('requests.form.incomplete'), icon: 'alert', tone: 'error' });
  }

  function submitRequest({ title, answers, attachments }: RequestFormValues): void {
    const fieldEntries = fieldSchema.map((field) => [
      field.key,
      parseAnswer(field, answers[getAnswerKey(requestType, field)] ?? ''),
    ]);
    mutation.mutate(
      {
        typeId: requestType.id,
        title,
        fields: Object.fromEntries(fieldEntries),
        attachmentIds: attachments.map(({ id }) => id),
        sourceMessageId,
      },
      { onSuccess: openCreatedRequest, onError: showFieldErrors },
    );
  }

  return (
    <FormContent
      submitLabel={t('requests.form.submit')}
      isDirty={formState.isDirty}
      isSubmitting={mutation.isPending || mutation.isSuccess}
      error={mutation.error}
      onSubmit={form.handleSubmit(submitRequest, reportInvalidForm)}
    >
      {sourceMessageId ? <SourceMessageLink messageId={sourceMessageId} /> : null}
      <FormSection number={1} title={t('requests.form.chooseType')}>
        <ChoiceField
          label={t('requests.form.type')}
          valueLabel={requestType.name}
          options={requestTypes.map((option) => ({
            label: option.name,
            description: describeRequestType(option),
            value: option,
          }))}
          onSelect={onSelectType}
        />
        <AppText variant="secondary" tone="neutral">
          {describeRequestType(requestType)}
        </AppText>
        <TextField
          control={control}
          name="title"
          rules={buildTextRules(textLimits.Title)}
          label={t('requests.form.requestTitle')}
          placeholder={t('requests.form.titlePlaceholder')}
        />
      </FormSection>
      <FormSection number={2} title={t('requests.form.detailsSection')}>
        {fieldSchema.map((field) => {
          const key = getAnswerKey(requestType, field);
          return <AnswerField key={key} control={control} answerKey={key} definition={field} />;
        })}
        <AttachmentsField control={control} name="attachments" />
      </FormSection>
    </FormContent>
  );
}
