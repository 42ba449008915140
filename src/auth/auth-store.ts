import { createStore, type StoreApi } from 'zustand';

import { createApiClient } from '@/api/api-client';
import { hasErrorCode } from '@/api/api-error';
import type { Credentials } from '@/api/schema';
import type { Services } from '@/services/services';

import { createSession, type Session } from './session';
import { deleteSession, loadSession, saveSession, type StoredSession } from './session-storage';

export type AuthPhase = 'restoring' | 'signedOut' | 'mobileAccessDisabled' | 'signedIn';

export type AuthState = {
  phase: AuthPhase;
  session: Session | null;
  restoreSession: () => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  signOut: () => Promise<void>;
};

export function createAuthStore(services: Services): StoreApi<AuthState> {
  const { serverUrl, secureStorage } = services;
  const anonymousApi = createApiClient(serverUrl);

  return createStore<AuthState>((set, get) => {
    function openSession(stored: StoredSession): void {
      const isCurrent = (): boolean => get().session === session;
      const session = createSession(services, stored, {
        isCurrent,
        onRefreshRefused: () => isCurrent() && void closeSession('signedOut'),
        onMobileAccessDisabled: () => isCurrent() && void closeSession('mobileAccessDisabled'),
      });
      set({ phase: 'signedIn', session });
    }

    async function closeSession(phase: AuthPhase): Promise<void> {
      const { session } = get();
      set({ phase, session: null });
      if (!session) return;
      const body = { refreshToken: session.getRefreshToken() };
      // Signing out must work offline; the server's session then expires unused.
      anonymousApi.post('/auth/logout', { body }).catch(() => undefined);
      await Promise.all([deleteSession(secureStorage), session.cachePersister.destroy()]);
    }

    return {
      phase: 'restoring',
      session: null,
      restoreSession: async () => {
        // An unreadable keystore leaves signing in again as the only way forward.
        const stored = await loadSession(secureStorage).catch(() => null);
        if (stored) openSession(stored);
        else set({ phase: 'signedOut' });
      },
      signIn: async (credentials) => {
        try {
          const tokens = await anonymousApi.post('/auth/login', { body: credentials });
          if ('mfaToken' in tokens) throw new Error('MFA is required');
          const identity = await createApiClient(serverUrl, (send) => send(tokens.accessToken)).get(
            '/me',
          );
          await saveSession(secureStorage, { tokens, identity });
          openSession({ tokens, identity });
        } catch (error) {
          if (!hasErrorCode(error, 'mobile_access_disabled')) throw error;
          set({ phase: 'mobileAccessDisabled' });
        }
      },
      signOut: () => closeSession('signedOut'),
    };
  });
}
