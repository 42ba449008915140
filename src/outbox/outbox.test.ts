import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { ApiError } from '@/api/api-error';
import type { Session } from '@/auth/session';

import { buildApiError } from '../../test-support/fake-server';
import { launchOutbox, resetDevice } from '../../test-support/outbox';
import type { OutboxEntry, OutboxHandler } from './outbox-entry';
import { buildStorageKey, countQueuedChanges, deleteOutboxesOfOtherUsers } from './outbox-storage';

const STORAGE_KEY = buildStorageKey('user-1', 'workspace-1');
const REFUSAL = buildApiError(422, 'validation_failed', { message: 'Too long.' });

const send = jest.fn<Promise<void>, [OutboxEntry<string>]>();
const listSentPayloads = () => send.mock.calls.map(([entry]) => entry.payload);
const mergeText = (queued: string, next: string) => `${queued}+${next}`;

/** The first letter of a payload is its ordering key. */
async function launch(options?: Partial<OutboxHandler<string>>, session?: Partial<Session>) {
  const handler = { kind: 'note', send, describe: jest.fn(), edit: jest.fn(), ...options };
  const app = await launchOutbox(handler, session);
  async function enqueue(...payloads: string[]) {
    for (const payload of payloads) {
      const entry = { clientId: payload, orderingKey: payload.charAt(0), payload };
      await app.outbox.enqueue(handler, entry);
      await jest.advanceTimersByTimeAsync(0);
    }
  }
  return { ...app, enqueue };
}

async function reconnect() {
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  await resetDevice();
  send.mockReset().mockResolvedValue();
});

test('an entry is stored as attempted before it is sent', async () => {
  let storedDocument: unknown;
  send.mockImplementation(async () => {
    storedDocument = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '');
  });
  const { enqueue, stop } = await launch();
  await enqueue('a1');
  expect(storedDocument).toMatchObject({
    formatVersion: 1,
    entries: [{ payload: 'a1', attemptCount: 1 }],
  });
  stop();
});

test('entries queued offline are sent once and in order, however many reconnects arrive', async () => {
  onlineManager.setOnline(false);
  const { enqueue, getEntries, stop } = await launch();
  await enqueue('a1', 'b1', 'a2');
  [true, false, true].forEach((isOnline) => onlineManager.setOnline(isOnline));
  await reconnect();
  expect(listSentPayloads()).toEqual(['a1', 'b1', 'a2']);
  expect(getEntries()).toEqual([]);
  stop();
});

test('a cold start sends what the last run left', async () => {
  onlineManager.setOnline(false);
  const firstRun = await launch();
  await firstRun.enqueue('a1');
  firstRun.stop();
  await reconnect();
  (await launch()).stop();
  expect(listSentPayloads()).toEqual(['a1']);
});

test.each([
  ['a timeout', new ApiError()],
  ['a 429', buildApiError(429, 'rate_limited')],
  ['a 500', buildApiError(500, 'internal_error')],
  ['a captive portal', new ApiError(403)],
  ['case 21: an ended session', buildApiError(401, 'unauthorized')],
])('%s keeps the entry, and is retried with a doubling delay', async (_, error) => {
  send.mockRejectedValue(error);
  const { enqueue, getEntries, stop } = await launch();
  await enqueue('a1');
  const attemptCounts = [];
  for (const delay of [999, 1, 1_999, 1]) {
    await jest.advanceTimersByTimeAsync(delay);
    attemptCounts.push(send.mock.calls.length);
  }
  expect(attemptCounts).toEqual([1, 2, 2, 3]);
  expect(getEntries()).toMatchObject([{ clientId: 'a1', refusal: null }]);
  stop();
});

test('a retry waits as long as the server asks', async () => {
  send.mockRejectedValueOnce(buildApiError(429, 'rate_limited', { retryAfterSeconds: 30 }));
  const { enqueue, stop } = await launch();
  await enqueue('a1');
  await jest.advanceTimersByTimeAsync(29_999);
  expect(send).toHaveBeenCalledTimes(1);
  stop();
});

test.each([
  ['refused', REFUSAL],
  ['failing', new ApiError()],
])('a %s entry holds up its own record only', async (_, error) => {
  send.mockRejectedValueOnce(error);
  const { enqueue, stop } = await launch();
  await enqueue('a1', 'a2', 'b1');
  expect(listSentPayloads()).toEqual(['a1', 'b1']);
  stop();
});

test('with canSkipRefusedEntries, later entries pass a refused one', async () => {
  send.mockRejectedValueOnce(REFUSAL);
  const { enqueue, stop } = await launch({ canSkipRefusedEntries: true });
  await enqueue('a1', 'a2');
  expect(listSentPayloads()).toEqual(['a1', 'a2']);
  stop();
});

test('a refusal keeps its message across a restart, until the entry is revised', async () => {
  send.mockRejectedValueOnce(REFUSAL);
  const firstRun = await launch();
  await firstRun.enqueue('a1');
  firstRun.stop();
  const { outbox, getEntries, stop } = await launch();
  expect(getEntries()).toMatchObject([{ refusal: { message: 'Too long.' } }]);
  await outbox.resend('a1', { payload: 'revised' });
  await jest.advanceTimersByTimeAsync(0);
  expect(listSentPayloads()).toEqual(['a1', 'revised']);
  stop();
});

test('discarding a refused entry releases its files and the entries behind it', async () => {
  send.mockRejectedValueOnce(REFUSAL);
  const onRemoved = jest.fn();
  const { outbox, enqueue, stop } = await launch({ onRemoved });
  await enqueue('a1', 'a2');
  await outbox.discard(['a1']);
  await jest.advanceTimersByTimeAsync(0);
  expect(listSentPayloads()).toEqual(['a1', 'a2']);
  expect(onRemoved.mock.calls.map(([entry]) => entry.clientId)).toEqual(['a1', 'a2']);
  stop();
});

test('entries merge until one is attempted, and never into that one', async () => {
  onlineManager.setOnline(false);
  send.mockRejectedValueOnce(new ApiError());
  const { enqueue, getEntries, stop } = await launch({ merge: mergeText });
  await enqueue('a1', 'a2');
  await reconnect();
  await enqueue('a3', 'a4');
  expect(getEntries().map((entry) => entry.payload)).toEqual(['a1+a2', 'a3+a4']);
  stop();
});

test('an entry that cannot be stored is rejected and not sent', async () => {
  const { enqueue, stop } = await launch();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));
  await expect(enqueue('a1')).rejects.toThrow('disk is full');
  await enqueue('b1');
  expect(listSentPayloads()).toEqual(['b1']);
  stop();
});

test('an entry that would make the outbox too large to read back is rejected', async () => {
  const { enqueue, stop } = await launch();
  await expect(enqueue('a'.repeat(800_000))).rejects.toMatchObject({ code: 'payload_too_large' });
  stop();
});

test('a document of another format version is kept, and not sent', async () => {
  const document = JSON.stringify({ formatVersion: 2, entries: [{ kind: 'note' }] });
  await AsyncStorage.setItem(STORAGE_KEY, document);
  const { enqueue, stop } = await launch();
  await enqueue('a1');
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored.map(([, text]) => text)).toContain(document);
  expect(listSentPayloads()).toEqual(['a1']);
  stop();
});

test('each user and workspace has its own outbox, and only other users’ are deleted', async () => {
  onlineManager.setOnline(false);
  for (const session of [{}, { workspaceId: 'workspace-2' }, { userId: 'user-2' }]) {
    const { enqueue, stop } = await launch({}, session);
    await enqueue('a1');
    stop();
  }
  await deleteOutboxesOfOtherUsers('user-1');
  expect([await countQueuedChanges('user-1'), await countQueuedChanges('user-2')]).toEqual([2, 0]);
});
