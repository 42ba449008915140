import type { QueryClient } from '@tanstack/react-query';

import { type ApiClient, createApiClient } from '@/api/api-client';
import { hasErrorCode } from '@/api/api-error';
import { type CachePersister, createCachePersister } from '@/api/cache-persister';
import { reportServerUnreachable } from '@/api/connectivity';
import { createQueryClient } from '@/api/query-client';
import type { Identity } from '@/api/schema';
import type { Services } from '@/services/services';

import { saveTokens, type StoredSession } from './session-storage';
import { createTokenManager, type TokenManager } from './token-manager';

/** Everything bound to one user in one workspace. A new session shares nothing with the last. */
export type Session = TokenManager & {
  userId: string;
  workspaceId: string;
  /** The identity at sign-in; `useIdentity` keeps it current. */
  initialIdentity: Identity;
  api: ApiClient;
  queryClient: QueryClient;
  cachePersister: CachePersister;
};

type Callbacks = {
  isCurrent: () => boolean;
  onRefreshRefused: () => void;
  onMobileAccessDisabled: () => void;
};

export function createSession(
  services: Services,
  { tokens, identity }: StoredSession,
  callbacks: Callbacks,
): Session {
  const anonymousApi = createApiClient(services.serverUrl);
  const tokenManager = createTokenManager({
    tokens,
    requestRefresh: (refreshToken) =>
      anonymousApi.post('/auth/refresh', { body: { refreshToken } }),
    saveTokens: async (newTokens) => {
      if (callbacks.isCurrent()) await saveTokens(services.secureStorage, newTokens);
    },
    onRefreshRefused: callbacks.onRefreshRefused,
  });

  const runAuthorized: TokenManager['runAuthorized'] = async (send) => {
    try {
      return await tokenManager.runAuthorized(send);
    } catch (error) {
      if (hasErrorCode(error, 'unreachable')) reportServerUnreachable();
      if (hasErrorCode(error, 'mobile_access_disabled')) callbacks.onMobileAccessDisabled();
      throw error;
    }
  };

  return {
    userId: identity.user.id,
    workspaceId: identity.workspace.id,
    initialIdentity: identity,
    getRefreshToken: tokenManager.getRefreshToken,
    runAuthorized,
    api: createApiClient(services.serverUrl, runAuthorized),
    queryClient: createQueryClient(),
    cachePersister: createCachePersister(identity.user.id, identity.workspace.id),
  };
}
