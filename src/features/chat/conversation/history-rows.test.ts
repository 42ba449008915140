import { buildMessage } from '../../../../test-support/chat';
import { buildHistoryRows } from './history-rows';
import { selectConsecutiveMessages } from './use-message-window';

const user = { id: 'user-1', name: 'Tomas Berg' };

test('an author’s messages are grouped until five minutes pass', () => {
  const messages = ['09:00', '09:04', '09:10'].map((time, index) =>
    buildMessage(index + 1, { createdAt: `2027-03-01T${time}:00` }),
  );
  const rows = buildHistoryRows({ messages, entries: [], user });
  expect(rows.map((row) => row.startsGroup)).toEqual([true, false, true]);
});

test('a day starts at local midnight', () => {
  const messages = ['01T23:58', '01T23:59', '02T00:00'].map((time, index) =>
    buildMessage(index + 1, { createdAt: `2027-03-${time}:00` }),
  );
  const rows = buildHistoryRows({ messages, entries: [], user });
  expect(rows.map((row) => row.startsDay)).toEqual([true, false, true]);
});

test('the unread marker skips the user’s own messages', () => {
  const messages = [buildMessage(1), buildMessage(2, { authorId: user.id }), buildMessage(3)];
  const rows = buildHistoryRows({ messages, entries: [], user, unreadAfterSequence: 1 });
  expect(rows.map((row) => row.isFirstUnread)).toEqual([false, false, true]);
});

test('case 1: a queued message that the server already has shows once', () => {
  const message = buildMessage(1, { authorId: user.id });
  const entry = {
    clientId: message.clientId,
    kind: 'message',
    orderingKey: message.conversationId,
    payload: { conversationName: '# dispatch', body: 'Pallet 1', file: null },
    createdAt: message.createdAt,
    attemptCount: 1,
    refusal: null,
  };
  expect(buildHistoryRows({ messages: [message], entries: [entry], user })).toMatchObject([
    { stored: message },
  ]);
});

test.each([
  [2, [1, 2]],
  [30, [1, 2]],
  [51, [51, 52]],
])('with a gap in the cache, anchor %i shows messages %j', (anchorSequence, expected) => {
  const messages = [1, 2, 51, 52].map((sequence) => buildMessage(sequence));
  expect(
    selectConsecutiveMessages(messages, anchorSequence).map(({ sequence }) => sequence),
  ).toEqual(expected);
});
