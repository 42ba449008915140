import { createQueryClient } from '@/api/query-client';

import { buildMessage } from '../../../test-support/chat';
import { cacheMessage } from './message-cache';
import { chatKeys } from './queries';

const PAGE_KEY = chatKeys.page('conversation-1', 0);

function createClientWithFirstMessage() {
  const queryClient = createQueryClient();
  queryClient.setQueryData(PAGE_KEY, [buildMessage(1)]);
  return queryClient;
}

test('the event and the response of a message add it once', async () => {
  const queryClient = createClientWithFirstMessage();
  await cacheMessage(queryClient, buildMessage(2));
  await cacheMessage(queryClient, buildMessage(2));
  expect(queryClient.getQueryData(PAGE_KEY)).toEqual([buildMessage(1), buildMessage(2)]);
});

test('a message after a missed one invalidates its page instead of leaving a gap', async () => {
  const queryClient = createClientWithFirstMessage();
  await cacheMessage(queryClient, buildMessage(3));
  expect(queryClient.getQueryState(PAGE_KEY)).toMatchObject({
    data: [buildMessage(1)],
    isInvalidated: true,
  });
});

test('a new message leaves an outdated page outdated', async () => {
  const queryClient = createClientWithFirstMessage();
  await queryClient.invalidateQueries();
  await cacheMessage(queryClient, buildMessage(2));
  expect(queryClient.getQueryState(PAGE_KEY)?.isInvalidated).toBe(true);
});
