import { ApiError } from '@/api/api-error';

import { buildApiError } from '../../test-support/fake-server';
import { buildTokens } from '../../test-support/fixtures';
import { createTokenManager } from './token-manager';

function createManager(tokens = buildTokens()) {
  const options = {
    tokens,
    requestRefresh: jest.fn(async (_refreshToken: string) => buildTokens('rotated')),
    saveTokens: jest.fn(async () => undefined),
    onRefreshRefused: jest.fn(),
  };
  const send = jest.fn(async (accessToken: string) => {
    if (accessToken.startsWith('initial')) throw buildApiError(401, 'unauthorized');
    return 'response';
  });
  const manager = createTokenManager(options);
  return { ...options, send, callApi: () => manager.runAuthorized(send) };
}

test('case 21: five simultaneous 401s cause one refresh and five retries', async () => {
  const { callApi, requestRefresh, send } = createManager();
  await Promise.all(Array.from({ length: 5 }, callApi));
  expect(requestRefresh).toHaveBeenCalledTimes(1);
  expect(send).toHaveBeenCalledTimes(10);
});

test('case 21: a refresh that times out keeps the session, and is retried with the same token', async () => {
  const { callApi, requestRefresh, onRefreshRefused } = createManager();
  requestRefresh.mockRejectedValueOnce(new ApiError());
  await expect(callApi()).rejects.toMatchObject({ code: 'unreachable' });
  await expect(callApi()).resolves.toBe('response');
  expect(requestRefresh.mock.calls).toEqual([['initial-refresh'], ['initial-refresh']]);
  expect(onRefreshRefused).not.toHaveBeenCalled();
});

test('a refused refresh ends the session', async () => {
  const { callApi, requestRefresh, onRefreshRefused } = createManager();
  requestRefresh.mockRejectedValueOnce(buildApiError(401, 'unauthorized'));
  await expect(callApi()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(onRefreshRefused).toHaveBeenCalledTimes(1);
});

test('a stored token that has expired is never sent', async () => {
  const { callApi, send } = createManager(buildTokens('initial', -1));
  await callApi();
  expect(send).toHaveBeenCalledTimes(1);
});
