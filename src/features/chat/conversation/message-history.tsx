import { type ReactElement, type Ref, useState } from 'react';

import type { Conversation, ConversationDetail } from '@/api/schema';

import { type Anchor, MessageList, type MessageListHandle } from './message-list';

export type MessageHistoryHandle = MessageListHandle;

type Props = {
  ref: Ref<MessageHistoryHandle>;
  conversation: ConversationDetail;
  linkedSequence?: number;
};

function selectInitialAnchor(
  { lastSequence, lastReadSequence }: Conversation,
  linkedSequence?: number,
): Anchor {
  if (linkedSequence) return { kind: 'link', sequence: linkedSequence };
  if (lastReadSequence < lastSequence) return { kind: 'unread', sequence: lastReadSequence + 1 };
  return { kind: 'latest', sequence: lastSequence };
}

/** Opens at the linked message, else the first unread one, else the newest. */
export function MessageHistory({ ref, conversation, linkedSequence }: Props): ReactElement {
  const [anchor, setAnchor] = useState(() => selectInitialAnchor(conversation, linkedSequence));
  return (
    <MessageList
      // A new anchor is a new list, so that the messages in between are never loaded.
      key={`${anchor.kind}:${anchor.sequence}`}
      ref={ref}
      conversation={conversation}
      anchor={anchor}
      onAnchorChange={setAnchor}
    />
  );
}
