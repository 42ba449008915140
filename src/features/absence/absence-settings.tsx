import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasPermission, useSession } from '@/auth/session-context';
import { RowGroup } from '@/components/card';
import { MenuRow } from '@/components/rows';
import { SectionHeader } from '@/components/section-header';
import { useNow } from '@/utils/use-now';

import { describeAbsence } from './presentation';
import { useAbsences } from './queries';

export function AbsenceSettings(): ReactElement | null {
  const { t } = useTranslation();
  const { userId } = useSession();
  const now = useNow();
  const absence = useAbsences().data?.find((entry) => entry.userId === userId);
  if (!useHasPermission('decide_approvals')) return null;
  return (
    <>
      <SectionHeader title={t('common.tabs.approvals')} />
      <RowGroup>
        <MenuRow
          icon="airplane-outline"
          tone={absence ? 'warning' : undefined}
          label={t('absence.title')}
          description={absence ? describeAbsence(absence, now) : t('absence.hint')}
          onPress={() => router.push('/absence')}
        />
      </RowGroup>
    </>
  );
}
