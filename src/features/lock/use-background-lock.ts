import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAuth } from '@/auth/auth-context';
import { MINUTE_MS } from '@/utils/dates';

const LOCK_TIMEOUT_MS = 5 * MINUTE_MS;

/** Locks the app when it returns after `LOCK_TIMEOUT_MS`. Returns whether it is in the foreground. */
export function useBackgroundLock(): boolean {
  const lockApp = useAuth((state) => state.lockApp);
  const [isActive, setIsActive] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    let backgroundedAt: number | undefined;
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') backgroundedAt ??= Date.now();
      if (status === 'active' && backgroundedAt !== undefined) {
        const elapsedMs = Date.now() - backgroundedAt;
        // A negative duration means that the clock was set back.
        if (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0) lockApp();
        backgroundedAt = undefined;
      }
      setIsActive(status === 'active');
    });
    return () => subscription.remove();
  }, [lockApp]);
  return isActive;
}
