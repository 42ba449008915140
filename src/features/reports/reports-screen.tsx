import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportId } from '@/api/schema';
import { RowGroup } from '@/components/card';
import { MenuRow } from '@/components/rows';
import { PermissionGuard } from '@/components/screen/permission-guard';
import { ScrollContent } from '@/components/screen/scroll-content';
import { StackScreen } from '@/components/screen/stack-screen';

import { REPORT_ICONS } from './presentation';

const REPORT_IDS = Object.keys(REPORT_ICONS) as ReportId[];

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('more.reports')}>
      <PermissionGuard permission="read_reports">
        <ScrollContent>
          {REPORT_IDS.map((id) => (
            <RowGroup key={id}>
              <MenuRow
                icon={REPORT_ICONS[id]}
                label={t(`reports.${id}.name`)}
                description={t(`reports.${id}.description`)}
                onPress={() => router.push({ pathname: '/reports/[id]', params: { id } })}
              />
            </RowGroup>
          ))}
        </ScrollContent>
      </PermissionGuard>
    </StackScreen>
  );
}
