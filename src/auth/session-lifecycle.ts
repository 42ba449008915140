/** Opens, stores, replaces and closes the session of the auth store. */
import type { StoreApi } from 'zustand';

import { createApiClient } from '@/api/api-client';
import { createCachePersister } from '@/api/cache-persister';
import type { TokenPair } from '@/api/schema';
import { deleteOutboxesOfOtherUsers } from '@/outbox/outbox-storage';
import type { Cipher } from '@/services/account-services';
import type { Services } from '@/services/services';

import {
  type AuthPhase,
  type AuthState,
  type AuthStatus,
  MAXIMUM_UNLOCK_FAILURE_COUNT,
} from './auth-state';
import { loadLocalSettings, updateLocalSettings } from './local-settings';
import { queueSignOut } from './pending-sign-outs';
import { createSession } from './session';
import { createSessionStorage, type SessionData } from './session-storage';

export type SessionLifecycle = {
  restoreSession: () => Promise<void>;
  /** Opens the stored session with the key that the lock released. */
  decryptSession: (cipher: Cipher) => Promise<void>;
  /** Stores the tokens again: encrypted with `cipher`, or with null, as they are. */
  setCipher: (cipher: Cipher | null) => Promise<void>;
  startSession: (tokens: TokenPair) => Promise<void>;
  switchWorkspace: (workspaceId: string) => Promise<void>;
  closeSession: (status?: Partial<AuthStatus>) => Promise<void>;
};

export const SIGNED_OUT_STATUS = {
  phase: 'signedOut',
  session: null,
  notice: null,
  mfaToken: null,
  isLockEnabled: false,
  shouldOfferLock: false,
  isLocked: false,
  remainingUnlockCount: MAXIMUM_UNLOCK_FAILURE_COUNT,
} satisfies Partial<AuthStatus>;

export function createSessionLifecycle(
  { serverUrl, secureStorage, biometrics, files }: Services,
  { getState, setState }: StoreApi<AuthState>,
): SessionLifecycle {
  const storage = createSessionStorage(secureStorage);
  let sessionData: SessionData | null = null;
  let lockCipher: Cipher | null = null;

  function saveSession(data: SessionData): Promise<void> {
    sessionData = data;
    return storage.saveSession(data, lockCipher);
  }

  function openSession(data: SessionData, phase: AuthPhase = 'signedIn'): void {
    const session = createSession(serverUrl, data, {
      isCurrent: (): boolean => getState().session === session,
      saveTokens: (tokens) => saveSession({ ...data, tokens }),
      onRefreshRefused: () => void closeSession({ notice: 'sessionEnded' }),
      onMobileAccessDisabled: () => void closeSession({ phase: 'mobileAccessDisabled' }),
    });
    sessionData = data;
    const lastWorkspaceDomain = data.identity.workspace.domain;
    setState({ phase, session, lastWorkspaceDomain, notice: null, mfaToken: null });
  }

  /** The outbox stays, for the same user's next sign-in. */
  async function closeSession(status?: Partial<AuthStatus>): Promise<void> {
    const { session } = getState();
    setState({ ...SIGNED_OUT_STATUS, ...status });
    sessionData = null;
    lockCipher = null;
    const stored = await storage.loadSession();
    if (!stored) return;
    await queueSignOut(stored.signOutToken);
    const { user, workspace } = stored.identity;
    await Promise.all([
      storage.deleteSession(),
      (session?.cachePersister ?? createCachePersister(user.id, workspace.id)).destroy(),
      biometrics.deleteKey(),
      files.clearDownloads(),
    ]);
    void getState().sendPendingSignOuts();
  }

  async function restoreSession(): Promise<void> {
    // An unreadable keystore leaves signing in again as the only way forward.
    const [stored, settings] = await Promise.all([
      storage.loadSession().catch(() => null),
      loadLocalSettings(),
    ]);
    setState({ lastWorkspaceDomain: settings.lastWorkspaceDomain ?? '' });
    if (!stored) return setState({ phase: 'signedOut' });
    if ('tokens' in stored) return openSession(stored);
    const remainingUnlockCount = MAXIMUM_UNLOCK_FAILURE_COUNT - (settings.unlockFailureCount ?? 0);
    setState({ phase: 'locked', isLockEnabled: true, isLocked: true, remainingUnlockCount });
  }

  async function decryptSession(cipher: Cipher): Promise<void> {
    const stored = await storage.loadSession();
    if (!stored || 'tokens' in stored) throw new Error('The stored session is not encrypted');
    const tokens: TokenPair = JSON.parse(await cipher.decrypt(stored.encryptedTokens));
    lockCipher = cipher;
    openSession({ tokens, identity: stored.identity });
  }

  async function startSession(tokens: TokenPair): Promise<void> {
    const api = createApiClient(serverUrl, (send) => send(tokens.accessToken));
    const [identity, workspaces, settings] = await Promise.all([
      api.get('/me'),
      // Without the list, the workspace that was named at sign-in opens.
      api.get('/workspaces').catch(() => null),
      loadLocalSettings(),
    ]);
    const userId = identity.user.id;
    const isReturningUser = settings.userId === userId;
    const biometricEnabled = isReturningUser && Boolean(settings.biometricEnabled);
    await Promise.all([
      deleteOutboxesOfOtherUsers(userId),
      files.deleteFilesOfOtherUsers(userId),
      saveSession({ tokens, identity }),
      updateLocalSettings({
        userId,
        biometricEnabled,
        lastWorkspaceDomain: identity.workspace.domain,
        unlockFailureCount: 0,
      }),
    ]);
    const shouldChoose = !isReturningUser && workspaces !== null && workspaces.items.length > 1;
    setState({ shouldOfferLock: biometricEnabled });
    openSession({ tokens, identity }, shouldChoose ? 'choosingWorkspace' : 'signedIn');
  }

  async function switchWorkspace(workspaceId: string): Promise<void> {
    const { session } = getState();
    if (!session) return;
    if (session.workspaceId === workspaceId) return setState({ phase: 'signedIn' });
    const tokens = await session.requestWorkspaceTokens(workspaceId);
    const api = createApiClient(serverUrl, (send) => send(tokens.accessToken));
    const identity = await api.get('/me');
    if (getState().session !== session) return;
    openSession({ tokens, identity });
    await Promise.all([
      saveSession({ tokens, identity }),
      session.cachePersister.destroy(),
      files.clearDownloads(),
      updateLocalSettings({ lastWorkspaceDomain: identity.workspace.domain }),
    ]);
  }

  async function setCipher(cipher: Cipher | null): Promise<void> {
    if (!sessionData) return;
    lockCipher = cipher;
    await saveSession(sessionData);
  }

  return { restoreSession, decryptSession, setCipher, startSession, switchWorkspace, closeSession };
}
