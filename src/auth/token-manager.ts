import { jwtDecode } from 'jwt-decode';

import { hasErrorCode } from '@/api/api-error';
import type { TokenPair } from '@/api/schema';

export type TokenManager = {
  /** Calls `send` with an access token; after a 401, once more with a refreshed one. */
  runAuthorized: <T>(send: (accessToken: string) => Promise<T>) => Promise<T>;
};

type Options = {
  tokens: TokenPair;
  requestRefresh: (refreshToken: string) => Promise<TokenPair>;
  saveTokens: (tokens: TokenPair) => Promise<void>;
  /** Called only when the server refuses the refresh token; a timeout is not a refusal. */
  onRefreshRefused: () => void;
};

export function createTokenManager({
  tokens: initialTokens,
  requestRefresh,
  saveTokens,
  onRefreshRefused,
}: Options): TokenManager {
  let tokens = initialTokens;
  let pendingRefresh: Promise<void> | undefined;
  // Only the initial token is compared with the device's clock, which may be wrong.
  let isExpired = (jwtDecode(tokens.accessToken).exp ?? 0) * 1000 <= Date.now();

  async function rotateTokens(): Promise<void> {
    try {
      const newTokens = await requestRefresh(tokens.refreshToken);
      await saveTokens(newTokens);
      tokens = newTokens;
      isExpired = false;
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) onRefreshRefused();
      throw error;
    } finally {
      pendingRefresh = undefined;
    }
  }

  async function getAccessToken(): Promise<string> {
    if (isExpired) await (pendingRefresh ??= rotateTokens());
    return tokens.accessToken;
  }

  return {
    runAuthorized: async (send) => {
      const accessToken = await getAccessToken();
      const sentTokens = tokens;
      try {
        return await send(accessToken);
      } catch (error) {
        if (!hasErrorCode(error, 'unauthorized')) throw error;
        if (tokens === sentTokens) isExpired = true;
        return send(await getAccessToken());
      }
    },
  };
}
