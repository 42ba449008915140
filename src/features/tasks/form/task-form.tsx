import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/api-error';
import type { ErrorBody, Task } from '@/api/schema';
import { textLimits } from '@/api/text-limits';
import { FormContent } from '@/components/form/form-content';
import { FormSection } from '@/components/form/form-section';
import { TextField } from '@/components/form/text-field';
import { applyFieldErrors, buildTextRules } from '@/components/form/validation';

import {
  AssigneeField,
  DueTimeField,
  PriorityField,
  StatusFields,
  TaskProjectField,
} from './task-form-fields';
import { type TaskFormValues, toFormValues, toTaskFields } from './task-form-values';
import { type SaveOutcome, useSaveTask } from './use-save-task';

type Props = {
  task: Task;
  isNew: boolean;
  /** Why the server refused the values in `task`. */
  refusal?: ErrorBody | null;
  onSaved: (outcome: SaveOutcome) => void;
};

export function TaskForm({ task, isNew, refusal, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const mutation = useSaveTask(task, isNew);
  const form = useForm<TaskFormValues>({ defaultValues: toFormValues(task) });
  const { control, formState } = form;

  // A refusal may also arrive before the form opens, or after a slow save has stopped waiting.
  const showRefusal = useEffectEvent((body: ErrorBody) => {
    // The outbox holds these values, so leaving the form loses nothing.
    form.reset(form.getValues());
    applyFieldErrors(form, new ApiError(undefined, body));
  });
  useEffect(() => {
    if (refusal) showRefusal(refusal);
  }, [refusal]);

  // After the render that lifts the discard guard.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (mutation.data) handleSaved(mutation.data);
  }, [mutation.data]);

  return (
    <FormContent
      submitLabel={t(isNew ? 'tasks.form.create' : 'common.save')}
      isDirty={formState.isDirty}
      isSubmitting={mutation.isPending || mutation.isSuccess}
      error={refusal ? new ApiError(undefined, refusal) : mutation.error}
      onSubmit={form.handleSubmit((values) => mutation.mutate(toTaskFields(values)))}
    >
      <FormSection number={1} title={t('tasks.form.whatSection')}>
        <TextField
          control={control}
          name="title"
          rules={buildTextRules(textLimits.Title)}
          label={t('tasks.fields.title')}
          autoFocus={isNew && task.title === ''}
        />
        <TextField
          control={control}
          name="description"
          rules={buildTextRules(textLimits.LongText)}
          label={t('tasks.fields.description')}
          placeholder={t('tasks.form.descriptionPlaceholder')}
          isOptional
          multiline
        />
      </FormSection>
      <FormSection number={2} title={t('tasks.form.whoSection')}>
        <AssigneeField control={control} disabled={!task.allowedActions.includes('reassign')} />
        <DueTimeField control={control} />
      </FormSection>
      <FormSection number={3} title={t('tasks.form.trackingSection')}>
        <PriorityField control={control} />
        <StatusFields control={control} />
        <TaskProjectField control={control} />
      </FormSection>
    </FormContent>
  );
}
