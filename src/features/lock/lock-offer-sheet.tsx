import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuth } from '@/auth/auth-context';
import { ConfirmSheet } from '@/components/sheet/confirm-sheet';

import { useEnableLock } from './use-enable-lock';

/** A sign-out destroys the lock's key, and the user must not believe that the lock is still on. */
export function LockOfferSheet(): ReactElement | null {
  const { t } = useTranslation();
  const shouldOfferLock = useAuth((state) => state.shouldOfferLock);
  const disableLock = useAuth((state) => state.disableLock);
  const enableLock = useEnableLock();
  if (!shouldOfferLock) return null;
  return (
    <ConfirmSheet
      variant="primary"
      title={t('account.lock.offerTitle')}
      message={t('account.lock.offerMessage')}
      confirmLabel={t('account.lock.offerConfirm')}
      cancelLabel={t('account.lock.offerCancel')}
      onConfirm={enableLock}
      onClose={() => void disableLock()}
    />
  );
}
