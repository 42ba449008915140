import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '@/api/api-error';
import { buildStorageKey } from '@/outbox/outbox-storage';

import { createTestBiometrics } from '../../test-support/account-services';
import { buildApiError, installFakeServer, type Responses } from '../../test-support/fake-server';
import { buildIdentity, buildPage, buildTokens } from '../../test-support/fixtures';
import { createTestServices } from '../../test-support/services';
import { createAuthStore } from './auth-store';

const CREDENTIALS = { domain: 'acme.example', email: 'tomas@acme.example', password: 'secret' };
const OUTBOX_KEY = buildStorageKey('user-1', 'workspace-1');
const identity = buildIdentity();
const secondWorkspace = { ...identity.workspace, id: 'workspace-2', domain: 'beta.example' };

async function signIn(overrides?: Responses) {
  await AsyncStorage.clear();
  const responses: Responses = {
    'POST /auth/login': buildTokens(),
    'POST /auth/logout': null,
    'POST /auth/workspace': buildTokens('second'),
    'GET /me': identity,
    ...overrides,
  };
  const requests = installFakeServer(responses);
  const biometrics = createTestBiometrics();
  const services = createTestServices({ biometrics });
  const { getState } = createAuthStore(services);
  await getState().signIn(CREDENTIALS);

  async function restartApp() {
    const store = createAuthStore(services);
    await store.getState().restoreSession();
    return store.getState;
  }
  async function switchWorkspace() {
    responses['GET /me'] = buildIdentity({ workspace: secondWorkspace });
    await getState().switchWorkspace(secondWorkspace.id);
  }
  return { getState, responses, requests, biometrics, services, restartApp, switchWorkspace };
}

test('a response that arrives after a workspace switch is dropped', async () => {
  let sendResponse = (_page: unknown) => {};
  const response = new Promise((resolve) => (sendResponse = resolve));
  const { getState, switchWorkspace } = await signIn({ 'GET /directory': () => response });
  const lateRequest = getState().session?.api.get('/directory');
  await switchWorkspace();
  sendResponse(buildPage());
  await expect(lateRequest).rejects.toMatchObject({ isTransient: true });
});

test('a replaced session sends nothing', async () => {
  const { getState, requests, switchWorkspace } = await signIn();
  const { session } = getState();
  await switchWorkspace();
  await expect(session?.api.get('/directory')).rejects.toBeInstanceOf(ApiError);
  expect(requests.map(({ route }) => route)).not.toContain('GET /directory');
});

test('a restart opens the workspace that was used last', async () => {
  const { restartApp, switchWorkspace } = await signIn();
  await switchWorkspace();
  expect((await restartApp())().session?.workspaceId).toBe(secondWorkspace.id);
});

test('a workspace with mobile access off does not end the current session', async () => {
  const refusal = buildApiError(403, 'mobile_access_disabled');
  const { getState, switchWorkspace } = await signIn({ 'POST /auth/workspace': refusal });
  await expect(switchWorkspace()).rejects.toMatchObject({ code: 'mobile_access_disabled' });
  expect(getState().session?.workspaceId).toBe(identity.workspace.id);
});

test('the picker follows only the first sign-in of a person with several workspaces', async () => {
  const { getState } = await signIn({ 'GET /workspaces': buildPage([{}, {}]) });
  expect(getState().phase).toBe('choosingWorkspace');
  await getState().signOut();
  await getState().signIn(CREDENTIALS);
  expect(getState().phase).toBe('signedIn');
});

test('case 6: a sign-out that the server missed is sent after a restart', async () => {
  const { getState, responses, restartApp } = await signIn({ 'POST /auth/logout': new ApiError() });
  await getState().signOut();
  await getState().sendPendingSignOuts();
  const logOut = (responses['POST /auth/logout'] = jest.fn());
  await (await restartApp())().sendPendingSignOuts();
  expect(logOut).toHaveBeenCalledWith({ signOutToken: 'initial-sign-out' }, expect.anything());
});

test('queued changes survive a sign-out for the same user', async () => {
  const { getState } = await signIn();
  await AsyncStorage.setItem(OUTBOX_KEY, 'entries');
  await getState().signOut();
  await getState().signIn(CREDENTIALS);
  expect(await AsyncStorage.getItem(OUTBOX_KEY)).toBe('entries');
});

test('case 6: queued changes are deleted when another user signs in', async () => {
  const { getState, responses } = await signIn();
  await AsyncStorage.setItem(OUTBOX_KEY, 'entries');
  await getState().signOut();
  responses['GET /me'] = buildIdentity({ user: { ...identity.user, id: 'user-2' } });
  await getState().signIn(CREDENTIALS);
  expect(await AsyncStorage.getItem(OUTBOX_KEY)).toBeNull();
});

test('tokens that rotate while the lock is on stay encrypted, and need no prompt', async () => {
  const { getState, services, biometrics, switchWorkspace } = await signIn();
  await getState().enableLock();
  await switchWorkspace();
  expect(await services.secureStorage.getItem('tokens')).not.toContain('second-refresh');
  expect(biometrics.releaseKey).not.toHaveBeenCalled();
});

test.each([
  ['lockedOut', 'signedOut'],
  ['cancelled', 'locked'],
] as const)('a prompt that ends as %s leaves the app %s', async (refusal, expectedPhase) => {
  const { getState, biometrics, restartApp } = await signIn();
  await getState().enableLock();
  const getRestartedState = await restartApp();
  biometrics.releaseKey.mockResolvedValue(refusal);
  await getRestartedState().unlockApp();
  expect(getRestartedState()).toMatchObject({ phase: expectedPhase, remainingUnlockCount: 3 });
});

test('turning the lock off lets a restart open without a prompt', async () => {
  const { getState, restartApp } = await signIn();
  await getState().enableLock();
  await getState().disableLock();
  expect((await restartApp())().phase).toBe('signedIn');
});

test('an SSO code that arrives twice is redeemed once', async () => {
  const { getState, requests } = await signIn({ 'POST /auth/sso': buildTokens() });
  await getState().signOut();
  await Promise.all([1, 2].map(() => getState().finishSsoSignIn({ code: 'code-1' })));
  expect(requests.filter(({ route }) => route === 'POST /auth/sso')).toHaveLength(1);
});
