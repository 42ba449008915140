import { createTokenManager } from '@/auth/token-manager';
import { TransferError } from '@/services/media-services';

import { buildTokens } from '../../../test-support/fixtures';
import { createTestMediaServices } from '../../../test-support/media-services';
import type { LocalFile } from './local-file';
import { downloadAndOpen, uploadAttachment } from './transfers';

const FILE: LocalFile = {
  id: 'file-1',
  storageKey: 'user-1/file-1.pdf',
  kind: 'file',
  fileName: 'Quote.pdf',
  bytes: 2048,
  durationSec: null,
};

function createContext() {
  const files = jest.mocked(createTestMediaServices().files);
  const services = { files, serverUrl: 'https://server.example' };
  const session = createTokenManager({
    tokens: buildTokens(),
    requestRefresh: async () => buildTokens('refreshed'),
    saveTokens: async () => undefined,
    onRefreshRefused: jest.fn(),
  });
  return { files, services, session };
}

test('an upload that gets 401 is repeated with a refreshed token and the same clientId', async () => {
  const { files, services, session } = createContext();
  const body = JSON.stringify({ code: 'unauthorized', message: 'Please sign in again.' });
  files.uploadFile.mockResolvedValueOnce({ status: 401, body });
  await uploadAttachment(session, services, FILE);
  expect(files.uploadFile.mock.lastCall?.[1]).toMatchObject({
    headers: { Authorization: expect.stringMatching(/^Bearer refreshed/) },
    fields: { clientId: FILE.id },
  });
});

test('a lost connection and the error page of a proxy are transient', async () => {
  const { files, services, session } = createContext();
  files.uploadFile.mockRejectedValueOnce(new TransferError());
  files.uploadFile.mockResolvedValueOnce({ status: 502, body: '<h1>Bad gateway</h1>' });
  const expected = { code: 'unreachable', isTransient: true };
  await expect(uploadAttachment(session, services, FILE)).rejects.toMatchObject(expected);
  await expect(uploadAttachment(session, services, FILE)).rejects.toMatchObject(expected);
});

test('a missing local file is a permanent failure', async () => {
  const { files, services, session } = createContext();
  files.findStoredUri.mockResolvedValue(null);
  await expect(uploadAttachment(session, services, FILE)).rejects.toMatchObject({
    isTransient: false,
  });
});

test('an export that gets 401 is downloaded again, then opened', async () => {
  const { files, services, session } = createContext();
  files.downloadFile.mockRejectedValueOnce(new TransferError(401));
  await downloadAndOpen(session, services, {
    path: '/export',
    fileName: 'a.csv',
    mime: 'text/csv',
  });
  expect(files.downloadFile.mock.lastCall?.[1].headers?.Authorization).toMatch(/^Bearer refreshed/);
  expect(files.openFile).toHaveBeenCalledTimes(1);
});
