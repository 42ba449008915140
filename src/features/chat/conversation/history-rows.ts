/** Turns stored and queued messages into the rows of a history. */
import dayjs from 'dayjs';

import type { Attachment, LinkedRecord, Mention, Message } from '@/api/schema';
import type { OutboxEntry } from '@/outbox/outbox-entry';
import type { LocalFile } from '@/features/attachments/local-file';
import { MINUTE_MS } from '@/utils/dates';

import type { MessagePayload } from '../message-outbox';

const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

/** A message as the history shows it, whether or not the server has it yet. */
export type DisplayedMessage = {
  /** Stays the same when a queued message is stored. */
  key: string;
  authorId: string;
  authorName: string;
  body: string | null;
  file: Attachment | LocalFile | null;
  mentions: Mention[];
  linkedRecords: LinkedRecord[];
  createdAt: string;
} & (
  | { stored: Message; entry?: undefined }
  | { stored?: undefined; entry: OutboxEntry<MessagePayload> }
);

export type HistoryRow = DisplayedMessage & {
  isOwn: boolean;
  startsDay: boolean;
  /** The first of an author's messages in quick succession, which shows the name and time. */
  startsGroup: boolean;
  isFirstUnread: boolean;
};

type Input = {
  messages: Message[];
  entries: OutboxEntry<MessagePayload>[];
  user: { id: string; name: string };
  /** The read marker when the conversation opened; undefined when nothing was unread. */
  unreadAfterSequence?: number;
};

function displayStoredMessage(stored: Message): DisplayedMessage {
  return {
    ...stored,
    key: `${stored.authorId}:${stored.clientId}`,
    file: stored.attachment,
    stored,
  };
}

function displayQueuedMessage(
  entry: OutboxEntry<MessagePayload>,
  user: Input['user'],
): DisplayedMessage {
  return {
    ...entry.payload,
    key: `${user.id}:${entry.clientId}`,
    authorId: user.id,
    authorName: user.name,
    mentions: [],
    linkedRecords: [],
    createdAt: entry.createdAt,
    entry,
  };
}

export function buildHistoryRows({
  messages,
  entries,
  user,
  unreadAfterSequence = Infinity,
}: Input): HistoryRow[] {
  const storedMessages = messages.map(displayStoredMessage);
  const storedKeys = new Set(storedMessages.map(({ key }) => key));
  // The event of a message can arrive before its response, or without it.
  const queuedMessages = entries
    .map((entry) => displayQueuedMessage(entry, user))
    .filter(({ key }) => !storedKeys.has(key));
  const firstUnread = messages.find(
    ({ sequence, authorId }) => sequence > unreadAfterSequence && authorId !== user.id,
  );

  return [...storedMessages, ...queuedMessages].map((message, index, all) => {
    const previous = all[index - 1];
    const createdAt = dayjs(message.createdAt);
    const startsDay = !previous || !createdAt.isSame(previous.createdAt, 'day');
    const isFirstUnread = firstUnread !== undefined && message.stored === firstUnread;
    const continuesGroup =
      previous?.authorId === message.authorId &&
      createdAt.diff(previous.createdAt) < GROUP_INTERVAL_MS;
    return {
      ...message,
      isOwn: message.authorId === user.id,
      startsDay,
      startsGroup: startsDay || isFirstUnread || !continuesGroup,
      isFirstUnread,
    };
  });
}
