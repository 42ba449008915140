import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand';

import { createApiClient } from '@/api/api-client';
import { hasErrorCode } from '@/api/api-error';
import type { SsoResult } from '@/api/schema';
import type { Services } from '@/services/services';

import type { AuthState, SignInActions, SignInNotice, SsoResponse } from './auth-state';
import type { SessionLifecycle } from './session-lifecycle';

/** The verifier is stored, because Android may end the app while the browser is in front. */
const CODE_VERIFIER_KEY = 'ssoCodeVerifier';

const NOTICES_BY_SSO_ERROR: Record<string, SignInNotice> = {
  cancelled: 'ssoCancelled',
  not_member: 'ssoNotMember',
  provider_unavailable: 'ssoUnavailable',
};

/** PKCE S256: the unpadded base64url SHA-256 digest. */
async function buildCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export function createSignInActions(
  { serverUrl, secureStorage, openAuthSession, deviceName }: Services,
  { getState, setState }: StoreApi<AuthState>,
  { startSession }: SessionLifecycle,
): SignInActions {
  const api = createApiClient(serverUrl);
  let lastRedemption: { code: string; completion: Promise<void> } | undefined;

  async function runSignInStep(sendRequest: () => Promise<SsoResult>): Promise<void> {
    setState({ notice: null });
    void getState().sendPendingSignOuts();
    try {
      const result = await sendRequest();
      if ('mfaToken' in result) setState({ mfaToken: result.mfaToken });
      else if ('url' in result) await authenticateInBrowser(result.url);
      else await startSession(result);
    } catch (error) {
      if (!hasErrorCode(error, 'mobile_access_disabled')) throw error;
      setState({ phase: 'mobileAccessDisabled', mfaToken: null });
    }
  }

  async function authenticateInBrowser(url: string): Promise<void> {
    lastRedemption = undefined;
    const returnUrl = await openAuthSession(url);
    if (returnUrl) return finishSsoSignIn(Object.fromEntries(new URL(returnUrl).searchParams));
    // On Android the return link also closes the browser, and may have been handled already.
    if (!lastRedemption && !getState().notice) setState({ notice: 'ssoCancelled' });
  }

  async function redeemCode(code: string): Promise<void> {
    try {
      const codeVerifier = await secureStorage.getItem(CODE_VERIFIER_KEY);
      await runSignInStep(() =>
        api.post('/auth/sso', { body: { code, codeVerifier, deviceName } }),
      );
      await secureStorage.deleteItem(CODE_VERIFIER_KEY);
    } catch {
      setState({ notice: 'ssoFailed' });
    }
  }

  async function finishSsoSignIn({ code, error = '' }: SsoResponse): Promise<void> {
    if (!code) return setState({ notice: NOTICES_BY_SSO_ERROR[error] ?? 'ssoFailed' });
    if (lastRedemption?.code !== code) lastRedemption = { code, completion: redeemCode(code) };
    await lastRedemption.completion;
  }

  return {
    signIn: (credentials) =>
      runSignInStep(() => api.post('/auth/login', { body: { ...credentials, deviceName } })),
    signInWithSso: (domain) =>
      runSignInStep(async () => {
        const codeVerifier = randomUUID() + randomUUID();
        await secureStorage.setItem(CODE_VERIFIER_KEY, codeVerifier);
        const codeChallenge = await buildCodeChallenge(codeVerifier);
        return api.post('/auth/sso', { body: { domain, codeChallenge } });
      }),
    finishSsoSignIn,
    submitMfaCode: (code) =>
      runSignInStep(() =>
        api.post('/auth/mfa', { body: { mfaToken: getState().mfaToken ?? '', code } }),
      ),
    cancelMfa: () => setState({ mfaToken: null }),
  };
}
