import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuth } from '@/auth/auth-context';
import { SwitchRow } from '@/components/rows';
import { showErrorToast } from '@/components/toast';
import { useServices } from '@/services/services';

import { useEnableLock } from './use-enable-lock';

export function LockSettingRow(): ReactElement {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const isLockEnabled = useAuth((state) => state.isLockEnabled);
  const disableLock = useAuth((state) => state.disableLock);
  const enableLock = useEnableLock();
  // Always stale, so that it is read again when the user returns from the phone's settings.
  const { data: availability = 'available' } = useQuery({
    queryKey: ['biometricAvailability'],
    queryFn: biometrics.getAvailability,
    networkMode: 'always',
    staleTime: 0,
    meta: { isPersisted: false },
  });
  return (
    <SwitchRow
      icon="finger-print"
      label={t('account.lock.title')}
      description={t(`account.lock.availability.${availability}`)}
      value={isLockEnabled}
      disabled={!isLockEnabled && availability !== 'available'}
      onChange={(isOn) => (isOn ? enableLock() : void disableLock().catch(showErrorToast))}
    />
  );
}
