import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { textLimits } from '@/api/text-limits';
import { PickerField } from '@/components/form/picker-field';
import { SelectField } from '@/components/form/select-field';
import { TextField } from '@/components/form/text-field';
import { buildTextRules } from '@/components/form/validation';
import { Icon } from '@/components/icon';
import { PersonAvatar } from '@/features/directory/person-avatar';
import { ProjectField } from '@/features/projects/project-field';
import { useSelectableProjects } from '@/features/projects/queries';
import { useNow } from '@/utils/use-now';

import { AssigneeSheet } from '../assignee-sheet';
import { formatDueTime } from '../due-time';
import { DueTimeSheet } from '../due-time-sheet';
import type { TaskFormValues } from './task-form-values';

const PRIORITIES = ['low', 'normal', 'high', 'urgent'] as const;
const STATUSES = ['open', 'in_progress', 'blocked', 'done', 'cancelled'] as const;

type Props = { control: Control<TaskFormValues> };

export function AssigneeField({ control, disabled }: Props & { disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const { field: idField, fieldState } = useController({ control, name: 'assigneeId' });
  const { field: nameField } = useController({ control, name: 'assigneeName' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('tasks.fields.assigneeId');
  return (
    <>
      <SelectField
        label={label}
        value={nameField.value}
        leading={<PersonAvatar userId={idField.value} name={nameField.value} size={28} />}
        error={fieldState.error?.message}
        disabled={disabled}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AssigneeSheet
          title={label}
          assigneeId={idField.value}
          onSelect={({ assigneeId, assigneeName }) => {
            idField.onChange(assigneeId);
            nameField.onChange(assigneeName);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function DueTimeField({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { field, fieldState } = useController({ control, name: 'dueAt' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('tasks.due.title');
  return (
    <>
      <SelectField
        label={label}
        isOptional
        value={field.value ? formatDueTime(field.value, now) : undefined}
        placeholder={t('tasks.due.none')}
        leading={<Icon name="calendar-outline" color="onSurfaceVariant" />}
        error={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DueTimeSheet
          title={label}
          dueAt={field.value}
          onSelect={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function PriorityField({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'priority' });
  return (
    <PickerField
      label={t('tasks.fields.priority')}
      options={PRIORITIES.map((value) => ({ value, label: t(`tasks.priorities.${value}`) }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

/** The status, and the reason that Blocked requires. */
export function StatusFields({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'status' });
  return (
    <>
      <PickerField
        label={t('tasks.fields.status')}
        options={STATUSES.map((value) => ({ value, label: t(`tasks.statuses.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'blocked' && (
        <TextField
          control={control}
          name="blockedReason"
          rules={buildTextRules(textLimits.Reason)}
          label={t('tasks.block.label')}
          multiline
        />
      )}
    </>
  );
}

export function TaskProjectField({ control }: Props): ReactElement {
  const projects = useSelectableProjects().data;
  const { field: idField, fieldState } = useController({ control, name: 'projectId' });
  const { field: nameField } = useController({ control, name: 'projectName' });
  return (
    <ProjectField
      value={idField.value}
      error={fieldState.error?.message}
      onChange={(projectId) => {
        idField.onChange(projectId);
        nameField.onChange(projects?.find(({ id }) => id === projectId)?.name ?? null);
      }}
    />
  );
}
