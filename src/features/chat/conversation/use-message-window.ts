import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import type { Conversation, Message } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import type { QueryStatus } from '@/components/screen/query-content';

import { chatKeys, CONTEXT_MESSAGE_COUNT, defineMessagePageQuery, getPageIndex } from '../queries';

/** Pages within this distance of the newest loaded one load as soon as they have messages. */
const LOOKAHEAD_PAGE_COUNT = 3;

export type MessageWindow = {
  /** Consecutive messages, oldest first. */
  messages: Message[];
  /** True until the pages around the anchor have loaded, failed or paused. */
  isLoading: boolean;
  hasOlder: boolean;
  hasNewer: boolean;
  /** Explains why messages are missing, when they are. */
  status: QueryStatus;
  loadOlder: () => void;
  loadNewer: () => void;
};

/**
 * Returns the consecutive messages that include `anchorSequence`, or are nearest to it. A cached
 * page may end early or be missing, and a gap must never look like a complete history.
 */
export function selectConsecutiveMessages(messages: Message[], anchorSequence: number): Message[] {
  let startIndex = 0;
  for (const [index, { sequence }] of messages.entries()) {
    if (index === 0 || messages[index - 1]?.sequence === sequence - 1) continue;
    if (sequence > anchorSequence) return messages.slice(startIndex, index);
    startIndex = index;
  }
  return messages.slice(startIndex);
}

function combinePages(pages: UseQueryResult<Message[]>[]): {
  loadedMessages: Message[];
  isLoadingPage: boolean;
  status: Omit<QueryStatus, 'refetch'>;
} {
  return {
    loadedMessages: pages.flatMap((page) => page.data ?? []),
    isLoadingPage: pages.some((page) => page.isLoading),
    status: {
      error: pages.find((page) => page.error)?.error ?? null,
      isPaused: pages.some((page) => page.isPaused),
    },
  };
}

/** The part of a history that is loaded around `anchorSequence`, and grows in both directions. */
export function useMessageWindow(
  conversation: Conversation,
  anchorSequence: number,
): MessageWindow {
  const { api, queryClient } = useSession();
  const [range, setRange] = useState({
    firstIndex: getPageIndex(anchorSequence - CONTEXT_MESSAGE_COUNT),
    lastIndex: getPageIndex(anchorSequence) + LOOKAHEAD_PAGE_COUNT,
  });
  const [hasLoaded, setHasLoaded] = useState(false);
  const lastIndex = Math.min(range.lastIndex, getPageIndex(conversation.lastSequence));
  const { loadedMessages, isLoadingPage, status } = useQueries({
    queries: Array.from({ length: lastIndex - range.firstIndex + 1 }, (_, offset) =>
      defineMessagePageQuery(api, conversation.id, range.firstIndex + offset),
    ),
    combine: combinePages,
  });
  if (!hasLoaded && !isLoadingPage) setHasLoaded(true);

  const messages = useMemo(
    () => selectConsecutiveMessages(loadedMessages, anchorSequence),
    [loadedMessages, anchorSequence],
  );
  const firstSequence = messages[0]?.sequence ?? 0;
  const lastSequence = messages.at(-1)?.sequence ?? 0;

  return {
    messages,
    isLoading: !hasLoaded,
    hasOlder: firstSequence > 1,
    hasNewer: lastSequence < conversation.lastSequence,
    status: {
      ...status,
      refetch: () =>
        queryClient.refetchQueries({ queryKey: chatKeys.pages(conversation.id), type: 'active' }),
    },
    loadOlder: () => {
      const firstIndex = getPageIndex(firstSequence - 1);
      if (firstSequence > 1 && firstIndex < range.firstIndex)
        setRange((current) => ({ ...current, firstIndex }));
    },
    loadNewer: () => {
      const index = getPageIndex(lastSequence) + LOOKAHEAD_PAGE_COUNT;
      if (index > range.lastIndex) setRange((current) => ({ ...current, lastIndex: index }));
    },
  };
}
