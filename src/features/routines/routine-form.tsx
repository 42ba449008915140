import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RoutineDetail } from '@/api/schema';
import { textLimits } from '@/api/text-limits';
import { useIdentity, useSession } from '@/auth/session-context';
import { FilterChips } from '@/components/filter-chips';
import { Field } from '@/components/form/field';
import { FormContent } from '@/components/form/form-content';
import { FormSection } from '@/components/form/form-section';
import { PickerField } from '@/components/form/picker-field';
import { TextField } from '@/components/form/text-field';
import { buildTextRules } from '@/components/form/validation';
import { OwnerField } from '@/features/projects/owner-field';
import { ProjectField } from '@/features/projects/project-field';
import { useSaveRecord } from '@/features/projects/use-save-record';

import { DEFAULT_RECURRENCES, hasRunDay, ScheduleField } from './schedule-field';
import { describeDueDelay } from './schedule-text';

const PRIORITIES = ['low', 'normal', 'high', 'urgent'] as const;
const DUE_AFTER_HOURS = [2, 8, 24, 72, 168];

type Values = Pick<
  RoutineDetail,
  'name' | 'description' | 'ownerId' | 'projectId' | 'priority' | 'schedule' | 'dueAfterHours'
>;

const NEW_ROUTINE_VALUES: Omit<Values, 'ownerId'> = {
  name: '',
  description: '',
  projectId: null,
  priority: 'normal',
  schedule: { recurrence: DEFAULT_RECURRENCES.weekly, time: '09:00' },
  dueAfterHours: 8,
};

function buildValues(routine: RoutineDetail): Values {
  const { name, description, ownerId, projectId, priority, schedule, dueAfterHours } = routine;
  return { name, description, ownerId, projectId, priority, schedule, dueAfterHours };
}

export function RoutineForm({ routine }: { routine?: RoutineDetail }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const { user } = useIdentity();
  const form = useForm<Values>({
    defaultValues: routine ? buildValues(routine) : { ...NEW_ROUTINE_VALUES, ownerId: user.id },
  });
  const { control, formState } = form;
  const owner = useController({ control, name: 'ownerId' });
  const project = useController({ control, name: 'projectId' });
  const priority = useController({ control, name: 'priority' });
  const dueAfterHours = useController({ control, name: 'dueAfterHours' });
  const schedule = useController({
    control,
    name: 'schedule',
    rules: { validate: (value) => hasRunDay(value) || t('routines.form.chooseDay') },
  });
  const mutation = useSaveRecord({
    type: 'routine',
    record: routine,
    form,
    buildValues,
    send: (values, keys) => {
      const body = { ...values, ...keys };
      return routine
        ? api.put('/routines/{id}', { path: { id: routine.id }, body })
        : api.post('/routines', { body });
    },
  });
  const hourOptions = [...new Set([...DUE_AFTER_HOURS, dueAfterHours.field.value])];

  return (
    <FormContent
      submitLabel={t(routine ? 'common.save' : 'routines.form.create')}
      isDirty={formState.isDirty}
      isSubmitting={mutation.isPending || mutation.isSuccess}
      error={mutation.error}
      onSubmit={form.handleSubmit((values) => mutation.mutate(values))}
    >
      <FormSection number={1} title={t('routines.form.whatSection')}>
        <TextField
          control={control}
          name="name"
          rules={buildTextRules(textLimits.Title)}
          label={t('routines.form.name')}
        />
        <TextField
          control={control}
          name="description"
          rules={buildTextRules(textLimits.LongText)}
          label={t('routines.form.description')}
          isOptional
          multiline
        />
      </FormSection>
      <FormSection number={2} title={t('routines.form.whenSection')}>
        <ScheduleField
          value={schedule.field.value}
          error={schedule.fieldState.error?.message}
          onChange={schedule.field.onChange}
        />
      </FormSection>
      <FormSection number={3} title={t('routines.form.taskSection')}>
        <OwnerField
          label={t('routines.owner')}
          value={owner.field.value}
          fallbackName={routine?.ownerName ?? user.name}
          error={owner.fieldState.error?.message}
          onChange={owner.field.onChange}
        />
        <Field label={t('routines.dueAfter')}>
          <FilterChips
            options={hourOptions.map((value) => ({ value, label: describeDueDelay(value) }))}
            selectedValue={dueAfterHours.field.value}
            onSelect={dueAfterHours.field.onChange}
          />
        </Field>
        <PickerField
          label={t('tasks.fields.priority')}
          options={PRIORITIES.map((value) => ({ value, label: t(`tasks.priorities.${value}`) }))}
          value={priority.field.value}
          onChange={priority.field.onChange}
        />
        <ProjectField
          value={project.field.value}
          error={project.fieldState.error?.message}
          onChange={project.field.onChange}
        />
      </FormSection>
    </FormContent>
  );
}
