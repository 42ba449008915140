import { onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';

import type { InboxItem, Message, PresenceChange, ReadMarker, RecordReference } from '@/api/schema';
import type { Session } from '@/auth/session';

export type ServerEvents = {
  'inbox:new': (item: InboxItem) => void;
  'message:new': (message: Message) => void;
  'message:read': (marker: ReadMarker) => void;
  presence: (change: PresenceChange) => void;
  'record:changed': (record: RecordReference) => void;
};

export type RealtimeSocket = Socket<ServerEvents>;

const INITIAL_RETRY_DELAY_MS = 500;
const MAXIMUM_RETRY_DELAY_MS = 30_000;

export function createSocket(serverUrl: string): RealtimeSocket {
  return io(serverUrl, {
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
  });
}

/**
 * Keeps `socket` connected while the server is reachable, and returns the cleanup.
 *
 * socket.io-client does not reconnect after the server refuses or closes a socket, which it does
 * whenever the access token expires. So every retry goes through here, with a verified token.
 */
export function maintainConnection(socket: RealtimeSocket, session: Session): () => void {
  let retryDelay = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function connectSocket(): Promise<void> {
    try {
      // An API call refreshes an expired token, and detects an ended session or disabled access.
      await session.api.get('/me');
      socket.auth = { token: await session.runAuthorized(async (accessToken) => accessToken) };
      if (!isStopped) socket.connect();
    } catch {
      scheduleRetry();
    }
  }

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    if (isStopped || !onlineManager.isOnline()) return;
    retryTimer = setTimeout(connectSocket, retryDelay * (0.5 + Math.random()));
    retryDelay = Math.min(retryDelay * 2, MAXIMUM_RETRY_DELAY_MS);
  }

  function resetRetryDelay(): void {
    retryDelay = INITIAL_RETRY_DELAY_MS;
  }

  socket
    .on('connect', resetRetryDelay)
    .on('connect_error', scheduleRetry)
    .on('disconnect', scheduleRetry);
  const unsubscribe = onlineManager.subscribe((isOnline) =>
    isOnline ? void connectSocket() : socket.disconnect(),
  );
  void connectSocket();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
    socket
      .off('connect', resetRetryDelay)
      .off('connect_error', scheduleRetry)
      .off('disconnect', scheduleRetry);
    socket.disconnect();
  };
}
