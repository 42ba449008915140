import type { QueryClient } from '@tanstack/react-query';

import { type ApiClient, createApiClient } from '@/api/api-client';
import { ApiError, hasErrorCode } from '@/api/api-error';
import { type CachePersister, createCachePersister } from '@/api/cache-persister';
import { reportServerUnreachable } from '@/api/connectivity';
import { createQueryClient } from '@/api/query-client';
import type { Identity, TokenPair } from '@/api/schema';

import type { SessionData } from './session-storage';
import { createTokenManager, type TokenManager } from './token-manager';

/** Everything bound to one user in one workspace. A new session shares nothing with the last. */
export type Session = TokenManager & {
  userId: string;
  workspaceId: string;
  /** The identity at sign-in; `useIdentity` keeps it current. */
  initialIdentity: Identity;
  api: ApiClient;
  requestWorkspaceTokens: (workspaceId: string) => Promise<TokenPair>;
  queryClient: QueryClient;
  cachePersister: CachePersister;
};

type Callbacks = {
  isCurrent: () => boolean;
  saveTokens: (tokens: TokenPair) => Promise<void>;
  onRefreshRefused: () => void;
  onMobileAccessDisabled: () => void;
};

export function createSession(
  serverUrl: string,
  { tokens, identity }: SessionData,
  { isCurrent, saveTokens, onRefreshRefused, onMobileAccessDisabled }: Callbacks,
): Session {
  const anonymousApi = createApiClient(serverUrl);
  const tokenManager = createTokenManager({
    tokens,
    requestRefresh: (refreshToken) =>
      anonymousApi.post('/auth/refresh', { body: { refreshToken } }),
    saveTokens: async (newTokens) => {
      if (isCurrent()) await saveTokens(newTokens);
    },
    onRefreshRefused: () => isCurrent() && onRefreshRefused(),
  });

  /** A replaced session sends and delivers nothing. The error is transient, so queued work stays. */
  function requireCurrent(): void {
    if (!isCurrent()) throw new ApiError();
  }

  const runAuthorized: TokenManager['runAuthorized'] = async (send) => {
    try {
      requireCurrent();
      const response = await tokenManager.runAuthorized(send);
      requireCurrent();
      return response;
    } catch (error) {
      requireCurrent();
      if (hasErrorCode(error, 'unreachable')) reportServerUnreachable();
      if (hasErrorCode(error, 'mobile_access_disabled')) onMobileAccessDisabled();
      throw error;
    }
  };

  return {
    userId: identity.user.id,
    workspaceId: identity.workspace.id,
    initialIdentity: identity,
    runAuthorized,
    // Another workspace's refusal says nothing about this one, so it must not end this session.
    requestWorkspaceTokens: (workspaceId) =>
      createApiClient(serverUrl, tokenManager.runAuthorized).post('/auth/workspace', {
        body: { workspaceId },
      }),
    api: createApiClient(serverUrl, runAuthorized),
    queryClient: createQueryClient(),
    cachePersister: createCachePersister(identity.user.id, identity.workspace.id),
  };
}
