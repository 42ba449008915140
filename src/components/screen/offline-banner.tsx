import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';

import { Notice } from '../notice';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Notice
      icon="cloud-offline-outline"
      tone="warning"
      label={t('common.offline.label')}
      message={t('common.offline.banner')}
    />
  );
}
