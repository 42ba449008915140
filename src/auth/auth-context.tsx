import { onlineManager } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useState,
} from 'react';
import { type StoreApi, useStore } from 'zustand';

import { useServices } from '@/services/services';

import type { AuthState } from './auth-state';
import { createAuthStore } from './auth-store';

const AuthContext = createContext<StoreApi<AuthState> | null>(null);

export function AuthProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [store] = useState(() => createAuthStore(services));
  useEffect(() => {
    const { restoreSession, sendPendingSignOuts } = store.getState();
    void restoreSession();
    void sendPendingSignOuts();
    return onlineManager.subscribe((isOnline) => isOnline && void sendPendingSignOuts());
  }, [store]);
  return <AuthContext value={store}>{children}</AuthContext>;
}

export function useAuth<T>(selector: (state: AuthState) => T): T {
  const store = use(AuthContext);
  if (!store) throw new Error('useAuth requires an AuthProvider');
  return useStore(store, selector);
}

/** Whether the workspace's screens are showing: signed in, and not behind the lock. */
export function useIsUnlocked(): boolean {
  return useAuth(({ phase, isLocked }) => phase === 'signedIn' && !isLocked);
}
