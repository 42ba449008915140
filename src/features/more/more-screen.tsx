import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIdentity } from '@/auth/session-context';
import { RowGroup } from '@/components/card';
import { MenuRow } from '@/components/rows';
import { ScrollContent } from '@/components/screen/scroll-content';
import { TabScreen } from '@/components/screen/tab-screen';
import { SectionHeader } from '@/components/section-header';
import { useOpenRequestCount } from '@/features/requests/queries';

import { IdentityCard } from './identity-card';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { workspace, permissions } = useIdentity();
  const openRequestCount = useOpenRequestCount();
  return (
    <TabScreen title={t('common.tabs.more')} subtitle={workspace.name}>
      <ScrollContent>
        <IdentityCard />
        <SectionHeader title={t('more.work')} />
        <RowGroup>
          <MenuRow
            icon="ticket-outline"
            label={t('more.requests')}
            value={openRequestCount ? t('more.openCount', { count: openRequestCount }) : undefined}
            onPress={() => router.push('/requests')}
          />
          <MenuRow
            icon="shield-checkmark-outline"
            label={t('more.myApprovalRequests')}
            onPress={() => router.push('/approvals/requested')}
          />
          {permissions.includes('read_projects') && (
            <MenuRow
              icon="layers-outline"
              label={t('more.projects')}
              onPress={() => router.push('/projects')}
            />
          )}
          {permissions.includes('read_projects') && (
            <MenuRow
              icon="repeat-outline"
              label={t('more.routines')}
              onPress={() => router.push('/routines')}
            />
          )}
        </RowGroup>
        <SectionHeader title={t('more.workspace')} />
        <RowGroup>
          <MenuRow
            icon="people-outline"
            label={t('more.directory')}
            onPress={() => router.push('/directory')}
          />
          <MenuRow
            icon="folder-open-outline"
            label={t('more.documents')}
            onPress={() => router.push('/documents')}
          />
          {permissions.includes('read_reports') && (
            <MenuRow
              icon="bar-chart-outline"
              label={t('more.reports')}
              onPress={() => router.push('/reports')}
            />
          )}
          {permissions.includes('read_audit_log') && (
            <MenuRow
              icon="receipt-outline"
              label={t('more.auditLog')}
              onPress={() => router.push('/audit')}
            />
          )}
        </RowGroup>
        <RowGroup>
          <MenuRow
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => router.push('/settings')}
          />
        </RowGroup>
      </ScrollContent>
    </TabScreen>
  );
}
