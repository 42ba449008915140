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

import { type AuthState, createAuthStore } from './auth-store';

const AuthContext = createContext<StoreApi<AuthState> | null>(null);

export function AuthProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [store] = useState(() => createAuthStore(services));
  useEffect(() => void store.getState().restoreSession(), [store]);
  return <AuthContext value={store}>{children}</AuthContext>;
}

export function useAuth<T>(selector: (state: AuthState) => T): T {
  const store = use(AuthContext);
  if (!store) throw new Error('useAuth requires an AuthProvider');
  return useStore(store, selector);
}
