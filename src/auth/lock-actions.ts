import { t } from 'i18next';
import type { StoreApi } from 'zustand';

import type { Biometrics, Cipher } from '@/services/account-services';

import { type AuthState, type LockActions, MAXIMUM_UNLOCK_FAILURE_COUNT } from './auth-state';
import { updateLocalSettings } from './local-settings';
import type { SessionLifecycle } from './session-lifecycle';

export function createLockActions(
  biometrics: Biometrics,
  { getState, setState }: StoreApi<AuthState>,
  { closeSession, decryptSession, setCipher }: SessionLifecycle,
): LockActions {
  let isPrompting = false;

  /** The count is stored, so that restarting the app grants no further attempts. */
  async function setRemainingUnlockCount(remainingUnlockCount: number): Promise<void> {
    setState({ remainingUnlockCount });
    const unlockFailureCount = MAXIMUM_UNLOCK_FAILURE_COUNT - remainingUnlockCount;
    await updateLocalSettings({ unlockFailureCount });
  }

  async function finishUnlock(cipher: Cipher): Promise<void> {
    try {
      if (!getState().session) await decryptSession(cipher);
    } catch {
      return closeSession({ notice: 'biometricsChanged' });
    }
    setState({ isLocked: false });
    await setRemainingUnlockCount(MAXIMUM_UNLOCK_FAILURE_COUNT);
  }

  return {
    enableLock: async () => {
      const result = await biometrics.createKey(t('account.lock.enablePrompt'));
      if (typeof result === 'string') return false;
      await setCipher(result);
      setState({ isLockEnabled: true, shouldOfferLock: false });
      await updateLocalSettings({ biometricEnabled: true });
      return true;
    },
    disableLock: async () => {
      setState({ isLockEnabled: false, shouldOfferLock: false });
      await setCipher(null);
      await Promise.all([biometrics.deleteKey(), updateLocalSettings({ biometricEnabled: false })]);
    },
    lockApp: () => setState(({ isLockEnabled }) => ({ isLocked: isLockEnabled })),
    unlockApp: async () => {
      if (isPrompting) return;
      isPrompting = true;
      const result = await biometrics
        .releaseKey(t('account.lock.unlockPrompt'))
        .finally(() => (isPrompting = false));
      const { isLocked, remainingUnlockCount } = getState();
      if (!isLocked || result === 'cancelled') return;
      if (typeof result !== 'string') return finishUnlock(result);
      if (result === 'invalidated') return closeSession({ notice: 'biometricsChanged' });
      if (result === 'lockedOut' || remainingUnlockCount <= 1)
        return closeSession({ notice: 'biometricsFailed' });
      await setRemainingUnlockCount(remainingUnlockCount - 1);
    },
  };
}
