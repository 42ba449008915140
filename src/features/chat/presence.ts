import { type QueryClient, useQuery } from '@tanstack/react-query';

import { useIsOnline } from '@/api/connectivity';
import type { PresenceChange } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { patchQuery } from '@/realtime/patch-query';

const PRESENCE_KEY = ['presence'];

/** Empty while this device is offline, since it then cannot know. */
export function useOnlineUserIds(): string[] {
  const { api } = useSession();
  const { data = [] } = useQuery({
    queryKey: PRESENCE_KEY,
    queryFn: async () => (await api.get('/presence')).onlineUserIds,
    meta: { isPersisted: false },
  });
  return useIsOnline() ? data : [];
}

export function cachePresence(queryClient: QueryClient, change: PresenceChange): Promise<void> {
  return patchQuery<string[]>(queryClient, PRESENCE_KEY, (userIds) => {
    const otherIds = userIds?.filter((userId) => userId !== change.userId);
    return otherIds && change.isOnline ? [...otherIds, change.userId] : otherIds;
  });
}
