import { createStore, type StoreApi } from 'zustand';

import { createApiClient } from '@/api/api-client';
import type { Services } from '@/services/services';

import type { AuthState } from './auth-state';
import { createLockActions } from './lock-actions';
import { sendPendingSignOuts } from './pending-sign-outs';
import { createSessionLifecycle, SIGNED_OUT_STATUS } from './session-lifecycle';
import { createSignInActions } from './sign-in-actions';

export function createAuthStore(services: Services): StoreApi<AuthState> {
  return createStore<AuthState>((_set, _get, store) => {
    const lifecycle = createSessionLifecycle(services, store);
    return {
      ...SIGNED_OUT_STATUS,
      phase: 'restoring',
      lastWorkspaceDomain: '',
      ...createSignInActions(services, store, lifecycle),
      ...createLockActions(services.biometrics, store, lifecycle),
      restoreSession: lifecycle.restoreSession,
      sendPendingSignOuts: () => sendPendingSignOuts(createApiClient(services.serverUrl)),
      switchWorkspace: lifecycle.switchWorkspace,
      signOut: (nextDomain) =>
        lifecycle.closeSession(nextDomain ? { lastWorkspaceDomain: nextDomain } : undefined),
    };
  });
}
