import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ApprovalDetail } from '@/api/schema';
import { textLimits } from '@/api/text-limits';
import { useIdentity } from '@/auth/session-context';
import { FormContent } from '@/components/form/form-content';
import { FormSection } from '@/components/form/form-section';
import { TextField } from '@/components/form/text-field';
import { applyFieldErrors, buildTextRules } from '@/components/form/validation';
import { showToast } from '@/components/toast';
import { AttachmentsField } from '@/features/attachments/attachments-field';
import { formatMoneyInput, parseMoney } from '@/utils/money';

import { useCreateApproval } from '../mutations';
import { type ApprovalFormValues, buildInitialValues } from './approval-form-values';
import { ApproversField } from './approvers-field';
import { DeadlineField } from './deadline-field';

type Props = { previous?: ApprovalDetail; initialSubject?: string; sourceMessageId?: string };

export function ApprovalForm({ previous, initialSubject, sourceMessageId }: Props): ReactElement {
  const { t } = useTranslation();
  const { workspace } = useIdentity();
  const currency = previous?.amount?.currency ?? workspace.currency;
  const mutation = useCreateApproval();
  const form = useForm<ApprovalFormValues>({
    defaultValues: buildInitialValues(previous, initialSubject),
  });
  const { control, formState } = form;

  function validateAmount(text: string): string | true {
    if (text.trim() === '' || parseMoney(text, currency)) return true;
    return t('approvals.form.amountInvalid', {
      example: formatMoneyInput({ minorUnits: 125_050, currency }),
    });
  }

  function openCreatedApproval({ id, ownerName }: ApprovalDetail): void {
    showToast({ message: t('approvals.form.done', { name: ownerName }) });
    router.replace({ pathname: '/approvals/[id]', params: { id } });
  }

  const submitForm = form.handleSubmit(({ amount, attachments, ...values }) =>
    mutation.mutate(
      {
        ...values,
        amount: parseMoney(amount, currency),
        attachmentIds: attachments.map((attachment) => attachment.id),
        previousApprovalId: previous?.id,
        sourceMessageId,
      },
      { onSuccess: openCreatedApproval, onError: (error) => applyFieldErrors(form, error) },
    ),
  );

  return (
    <FormContent
      submitLabel={t('approvals.form.submit')}
      isDirty={formState.isDirty}
      isSubmitting={mutation.isPending || mutation.isSuccess}
      error={mutation.error}
      onSubmit={submitForm}
    >
      <FormSection number={1} title={t('approvals.form.whatSection')}>
        <TextField
          control={control}
          name="subject"
          rules={buildTextRules(textLimits.Title)}
          label={t('approvals.form.subject')}
        />
        <TextField
          control={control}
          name="summary"
          rules={buildTextRules(textLimits.LongText)}
          label={t('approvals.form.summary')}
          placeholder={t('approvals.form.summaryPlaceholder')}
          isOptional
          multiline
        />
        <TextField
          control={control}
          name="amount"
          rules={{ validate: validateAmount }}
          label={t('approvals.form.amountIn', { currency })}
          inputMode="decimal"
          isOptional
        />
        <AttachmentsField control={control} name="attachments" />
      </FormSection>
      <FormSection number={2} title={t('approvals.form.whoSection')}>
        <ApproversField control={control} />
        <DeadlineField control={control} />
      </FormSection>
    </FormContent>
  );
}
