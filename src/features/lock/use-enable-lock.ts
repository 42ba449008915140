import { useTranslation } from 'react-i18next';

import { useAuth } from '@/auth/auth-context';
import { showErrorToast, showToast } from '@/components/toast';

/** Returns the function that turns the lock on, and says so if that did not work. */
export function useEnableLock(): () => void {
  const { t } = useTranslation();
  const enableLock = useAuth((state) => state.enableLock);
  function reportResult(isEnabled: boolean): void {
    if (!isEnabled)
      showToast({ message: t('account.lock.notEnabled'), icon: 'alert', tone: 'warning' });
  }
  return () => void enableLock().then(reportResult, showErrorToast);
}
