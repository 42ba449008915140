import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { useAuth } from '@/auth/auth-context';
import { SessionProvider } from '@/auth/session-context';
import { AlertHost } from '@/features/alerts/alert-host';
import { ChatSynchronizer } from '@/features/chat/chat-synchronizer';
import { OutboxHost } from '@/features/pending-changes/outbox-host';
import { RealtimeProvider } from '@/realtime/realtime-context';

export function SignedInLayout(): ReactElement | null {
  const session = useAuth((state) => state.session);
  if (!session) return null;
  return (
    <SessionProvider key={`${session.userId}:${session.workspaceId}`} session={session}>
      <RealtimeProvider>
        <OutboxHost>
          {/* Sheets render in this host, so that they can use the session. */}
          <Portal.Host>
            <Stack screenOptions={{ headerShown: false }} />
            <AlertHost />
            <ChatSynchronizer />
          </Portal.Host>
        </OutboxHost>
      </RealtimeProvider>
    </SessionProvider>
  );
}
