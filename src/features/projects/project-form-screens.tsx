import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProjectDetail } from '@/api/schema';
import { textLimits } from '@/api/text-limits';
import { useIdentity, useSession } from '@/auth/session-context';
import { FilterChips } from '@/components/filter-chips';
import { Field } from '@/components/form/field';
import { FormContent } from '@/components/form/form-content';
import { TextField } from '@/components/form/text-field';
import { buildTextRules } from '@/components/form/validation';
import { PermissionGuard } from '@/components/screen/permission-guard';
import { NotPermitted, QueryContent } from '@/components/screen/query-content';
import { StackScreen } from '@/components/screen/stack-screen';

import { OwnerField } from './owner-field';
import { useProject } from './queries';
import { useSaveRecord } from './use-save-record';

const STATUSES = ['active', 'on_hold', 'completed'] as const;

type Values = Pick<ProjectDetail, 'name' | 'description' | 'ownerId' | 'status'>;

function buildValues({ name, description, ownerId, status }: ProjectDetail): Values {
  return { name, description, ownerId, status };
}

export function NewProjectScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('projects.form.newTitle')}>
      <PermissionGuard permission="manage_projects">
        <ProjectForm />
      </PermissionGuard>
    </StackScreen>
  );
}

export function EditProjectScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useProject(useLocalSearchParams<{ id: string }>().id);
  return (
    <StackScreen title={t('projects.form.editTitle')}>
      <QueryContent query={query}>
        {(project) =>
          project.allowedActions.includes('edit') ? (
            <ProjectForm project={project} />
          ) : (
            <NotPermitted />
          )
        }
      </QueryContent>
    </StackScreen>
  );
}

function ProjectForm({ project }: { project?: ProjectDetail }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const { user } = useIdentity();
  const form = useForm<Values>({
    defaultValues: project
      ? buildValues(project)
      : { name: '', description: '', ownerId: user.id, status: 'active' },
  });
  const { control, formState } = form;
  const owner = useController({ control, name: 'ownerId' });
  const status = useController({ control, name: 'status' });
  const mutation = useSaveRecord({
    type: 'project',
    record: project,
    form,
    buildValues,
    send: (values, keys) => {
      const body = { ...values, ...keys };
      return project
        ? api.put('/projects/{id}', { path: { id: project.id }, body })
        : api.post('/projects', { body });
    },
  });

  return (
    <FormContent
      submitLabel={t(project ? 'common.save' : 'projects.form.create')}
      isDirty={formState.isDirty}
      isSubmitting={mutation.isPending || mutation.isSuccess}
      error={mutation.error}
      onSubmit={form.handleSubmit((values) => mutation.mutate(values))}
    >
      <TextField
        control={control}
        name="name"
        rules={buildTextRules(textLimits.Title)}
        label={t('projects.form.name')}
      />
      <TextField
        control={control}
        name="description"
        rules={buildTextRules(textLimits.LongText)}
        label={t('projects.form.description')}
        placeholder={t('projects.form.descriptionPlaceholder')}
        isOptional
        multiline
      />
      <OwnerField
        label={t('projects.owner')}
        value={owner.field.value}
        fallbackName={project?.ownerName ?? user.name}
        error={owner.fieldState.error?.message}
        isEligible={({ role }) => role === 'manager' || role === 'admin'}
        onChange={owner.field.onChange}
      />
      <Field label={t('projects.form.status')}>
        <FilterChips
          options={STATUSES.map((value) => ({ value, label: t(`projects.statuses.${value}`) }))}
          selectedValue={status.field.value}
          onSelect={status.field.onChange}
        />
      </Field>
    </FormContent>
  );
}
