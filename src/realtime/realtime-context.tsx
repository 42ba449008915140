import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useState,
} from 'react';

import { useSession } from '@/auth/session-context';
import { useServices } from '@/services/services';

import { invalidateQueriesOnEvents } from './query-invalidation';
import { createSocket, maintainConnection, type RealtimeSocket } from './realtime-connection';

const SocketContext = createContext<RealtimeSocket | null>(null);

export function RealtimeProvider({ children }: PropsWithChildren): ReactElement {
  const { serverUrl } = useServices();
  const session = useSession();
  const [socket] = useState(() => createSocket(serverUrl));
  useEffect(() => invalidateQueriesOnEvents(socket, session.queryClient), [socket, session]);
  useEffect(() => maintainConnection(socket, session), [socket, session]);
  return <SocketContext value={socket}>{children}</SocketContext>;
}

export function useSocket(): RealtimeSocket {
  const socket = use(SocketContext);
  if (!socket) throw new Error('useSocket requires a RealtimeProvider');
  return socket;
}
