import type { ConversationDetail, Message } from '@/api/schema';

const START_TIME = '2027-03-01T09:00:00.000Z';

/** A message from a colleague of `buildIdentity`'s user. */
export function buildMessage(sequence: number, overrides?: Partial<Message>): Message {
  return {
    id: `message-${sequence}`,
    conversationId: 'conversation-1',
    sequence,
    authorId: 'user-2',
    authorName: 'Priya Nair',
    clientId: `client-${sequence}`,
    body: `Pallet ${sequence}`,
    attachmentId: null,
    attachment: null,
    mentions: [],
    linkedRecords: [],
    createdAt: START_TIME,
    ...overrides,
  };
}

export function buildChannel(overrides?: Partial<ConversationDetail>): ConversationDetail {
  return {
    id: 'conversation-1',
    kind: 'channel',
    name: 'dispatch',
    peerId: null,
    lastSequence: 1,
    lastReadSequence: 1,
    unreadCount: 0,
    lastActivityAt: START_TIME,
    lastMessage: null,
    memberIds: ['user-1', 'user-2'],
    members: [
      { id: 'user-1', name: 'Tomas Berg', title: null, lastReadSequence: 1 },
      { id: 'user-2', name: 'Priya Nair', title: null, lastReadSequence: 1 },
    ],
    ...overrides,
  };
}
