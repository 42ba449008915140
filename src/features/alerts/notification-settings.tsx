import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import type { NotificationCategory } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { RowGroup } from '@/components/card';
import type { IconName } from '@/components/icon';
import { SwitchRow } from '@/components/rows';
import { QueryPlaceholder } from '@/components/screen/query-content';
import { SectionHeader } from '@/components/section-header';

import { AlertPermissionNotice } from './alert-permission-card';
import { useMuteCategory, useNotificationSettings } from './queries';

const CATEGORIES: { category: NotificationCategory; icon: IconName }[] = [
  { category: 'blockers', icon: 'hand-left-outline' },
  { category: 'sla_risk', icon: 'timer-outline' },
  { category: 'mentions', icon: 'at' },
  { category: 'approvals', icon: 'shield-checkmark-outline' },
  { category: 'assignments', icon: 'checkbox-outline' },
];

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useNotificationSettings();
  const { mutate: muteCategory } = useMuteCategory();
  return (
    <>
      <SectionHeader title={t('alerts.settings.title')} />
      <AlertPermissionNotice />
      {query.data ? (
        <RowGroup>
          {CATEGORIES.map(({ category, icon }) => (
            <SwitchRow
              key={category}
              icon={icon}
              label={t(`alerts.categories.${category}.label`)}
              description={t(`alerts.categories.${category}.description`)}
              value={!query.data.mutedCategories.includes(category)}
              disabled={!isOnline}
              onChange={(isOn) => muteCategory({ category, isMuted: !isOn })}
            />
          ))}
        </RowGroup>
      ) : (
        <QueryPlaceholder query={query} />
      )}
      <AppText variant="caption" tone="neutral">
        {t('alerts.settings.hint')}
      </AppText>
    </>
  );
}
