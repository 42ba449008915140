import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/auth/session-context';
import { PermissionGuard } from '@/components/screen/permission-guard';
import { QueryContent } from '@/components/screen/query-content';
import { StackScreen } from '@/components/screen/stack-screen';

import { AbsenceForm } from './absence-form';
import { useAbsences } from './queries';

export function AbsenceScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const query = useAbsences();
  return (
    <StackScreen title={t('absence.title')}>
      <PermissionGuard permission="decide_approvals">
        <QueryContent query={query}>
          {(absences) => (
            <AbsenceForm absence={absences.find((absence) => absence.userId === userId)} />
          )}
        </QueryContent>
      </PermissionGuard>
    </StackScreen>
  );
}
