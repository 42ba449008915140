import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIdentity } from '@/auth/session-context';
import { RowGroup } from '@/components/card';
import { MenuRow } from '@/components/rows';
import { ScrollContent } from '@/components/screen/scroll-content';
import { TabScreen } from '@/components/screen/tab-screen';
import { SectionHeader } from '@/components/section-header';

import { IdentityCard } from './identity-card';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { workspace } = useIdentity();
  return (
    <TabScreen title={t('common.tabs.more')} subtitle={workspace.name}>
      <ScrollContent>
        <IdentityCard />
        <SectionHeader title={t('more.work')} />
        <RowGroup>
          <MenuRow
            icon="shield-checkmark-outline"
            label={t('more.myApprovalRequests')}
            onPress={() => router.push('/approvals/requested')}
          />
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
