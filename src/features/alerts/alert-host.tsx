import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ApiError } from '@/api/api-error';
import type { DeviceToken, InboxItem } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { useInboxCounts } from '@/features/inbox/queries';
import { useSocket } from '@/realtime/realtime-context';
import type { PushPayload } from '@/services/push-services';
import { useServices } from '@/services/services';

/** Keeps the device's push token, local alerts and badge in step with the session. */
export function AlertHost(): null {
  useRegisterDeviceToken();
  useShowLocalAlerts();
  useUpdateBadge();
  return null;
}

function useRegisterDeviceToken(): void {
  const { pushGateway } = useServices();
  const { api } = useSession();
  const { mutate: registerToken } = useMutation({
    mutationFn: async (body: DeviceToken) => {
      await api.put('/device-token', { body });
      await pushGateway.register(body.token, body.platform);
    },
    // Unlike a user's write, this one waits for the connection.
    networkMode: 'online',
    retry: (_, error) => error instanceof ApiError && error.isTransient,
  });
  // A token ends with its session, so each new session registers it again.
  useEffect(() => pushGateway.onToken(registerToken), [pushGateway, registerToken, api]);
}

function useShowLocalAlerts(): void {
  const { pushGateway } = useServices();
  const socket = useSocket();
  useEffect(() => {
    // The server sends no `alert` for the user's own action, or for a muted category.
    function showAlert({ alert, isUrgent }: InboxItem & { alert?: PushPayload | null }): void {
      if (alert) void pushGateway.showAlert(alert, { isUrgent });
    }
    socket.on('inbox:new', showAlert);
    return () => void socket.off('inbox:new', showAlert);
  }, [socket, pushGateway]);
}

function useUpdateBadge(): void {
  const { pushGateway } = useServices();
  const unreadCount = useInboxCounts()?.unreadCount;
  useEffect(() => {
    if (unreadCount !== undefined) void pushGateway.setBadgeCount(unreadCount);
  }, [unreadCount, pushGateway]);
}
