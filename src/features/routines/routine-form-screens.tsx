import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionGuard } from '@/components/screen/permission-guard';
import { NotPermitted, QueryContent } from '@/components/screen/query-content';
import { StackScreen } from '@/components/screen/stack-screen';

import { useRoutine } from './queries';
import { RoutineForm } from './routine-form';

export function NewRoutineScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('routines.form.newTitle')}>
      <PermissionGuard permission="manage_projects">
        <RoutineForm />
      </PermissionGuard>
    </StackScreen>
  );
}

export function EditRoutineScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRoutine(useLocalSearchParams<{ id: string }>().id);
  return (
    <StackScreen title={t('routines.form.editTitle')}>
      <QueryContent query={query}>
        {(routine) =>
          routine.allowedActions.includes('edit') ? (
            <RoutineForm routine={routine} />
          ) : (
            <NotPermitted />
          )
        }
      </QueryContent>
    </StackScreen>
  );
}
