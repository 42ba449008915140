/** Applies chat events and responses to the cache, so that they show without a fetch. */
import type { QueryClient } from '@tanstack/react-query';

import type { ConversationDetail, Message, ReadMarker } from '@/api/schema';
import type { Session } from '@/auth/session';
import { patchQuery } from '@/realtime/patch-query';

import { chatKeys, getPageIndex, MESSAGES_PER_PAGE } from './queries';

/** Returns undefined when messages are missing between `page` and `message`. */
function appendMessage(page: Message[] = [], message: Message): Message[] | undefined {
  const index = (message.sequence - 1) % MESSAGES_PER_PAGE;
  if (index > page.length) return undefined;
  return index === page.length ? [...page, message] : page;
}

export async function cacheMessage(queryClient: QueryClient, message: Message): Promise<void> {
  const { conversationId, sequence } = message;
  await patchQuery<Message[]>(
    queryClient,
    chatKeys.page(conversationId, getPageIndex(sequence)),
    (page) => appendMessage(page, message),
  );
  await patchQuery<ConversationDetail>(
    queryClient,
    chatKeys.detail(conversationId),
    (detail) => detail && { ...detail, lastSequence: Math.max(detail.lastSequence, sequence) },
  );
}

export function cacheReadMarker(session: Session, marker: ReadMarker): Promise<void> {
  const advanceMarker = <Reader extends { lastReadSequence: number }>(reader: Reader): Reader => ({
    ...reader,
    lastReadSequence: Math.max(reader.lastReadSequence, marker.lastReadSequence),
  });
  return patchQuery<ConversationDetail>(
    session.queryClient,
    chatKeys.detail(marker.conversationId),
    (detail) =>
      detail && {
        ...(marker.userId === session.userId ? advanceMarker(detail) : detail),
        members: detail.members.map((member) =>
          member.id === marker.userId ? advanceMarker(member) : member,
        ),
      },
  );
}
