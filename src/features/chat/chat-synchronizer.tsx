import { useEffect } from 'react';

import type { Message, PresenceChange, ReadMarker } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { createBatchedInvalidator } from '@/realtime/query-invalidation';
import { useSocket } from '@/realtime/realtime-context';

import { deleteDraftsOfOtherUsers } from './composer/drafts';
import { cacheMessage, cacheReadMarker } from './message-cache';
import { cachePresence } from './presence';
import { chatKeys } from './queries';

/** Keeps the cache current with chat events. Those missed are fetched when the socket connects. */
export function ChatSynchronizer(): null {
  const socket = useSocket();
  const session = useSession();

  useEffect(() => void deleteDraftsOfOtherUsers(session.userId), [session]);

  useEffect(() => {
    const { queryClient, userId } = session;
    const invalidator = createBatchedInvalidator(queryClient);
    function handleMessage(message: Message): void {
      void cacheMessage(queryClient, message);
      invalidator.invalidate(chatKeys.overview);
    }
    function handleReadMarker(marker: ReadMarker): void {
      void cacheReadMarker(session, marker);
      if (marker.userId === userId) invalidator.invalidate(chatKeys.overview);
    }
    function handlePresence(change: PresenceChange): void {
      void cachePresence(queryClient, change);
    }

    socket
      .on('message:new', handleMessage)
      .on('message:read', handleReadMarker)
      .on('presence', handlePresence);
    return () => {
      socket
        .off('message:new', handleMessage)
        .off('message:read', handleReadMarker)
        .off('presence', handlePresence);
      invalidator.cancel();
    };
  }, [socket, session]);
  return null;
}
