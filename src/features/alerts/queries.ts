import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { NotificationSettings, NotificationSettingsPatch } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { showErrorToast } from '@/components/toast';
import type { PushPermission } from '@/services/push-services';
import { useServices } from '@/services/services';

const SETTINGS_KEY = ['user', 'notification-settings'];
const PERMISSION_KEY = ['push-permission'];

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  const { api } = useSession();
  return useQuery({ queryKey: SETTINGS_KEY, queryFn: () => api.get('/notification-settings') });
}

/** Moves the switch at once, and back if the save fails. */
export function useMuteCategory(): UseMutationResult<unknown, Error, NotificationSettingsPatch> {
  const { api, queryClient } = useSession();
  function applyPatch({ category, isMuted }: NotificationSettingsPatch): void {
    queryClient.setQueryData<NotificationSettings>(SETTINGS_KEY, (settings) => {
      const others = settings?.mutedCategories.filter((muted) => muted !== category) ?? [];
      return { mutedCategories: isMuted ? [...others, category] : others };
    });
  }
  return useMutation({
    scope: { id: 'notification-settings' },
    mutationFn: (body) => api.patch('/notification-settings', { body }),
    onMutate: async (patch) => {
      await queryClient.cancelQueries({ queryKey: SETTINGS_KEY });
      applyPatch(patch);
    },
    onError: (error, patch) => {
      applyPatch({ ...patch, isMuted: !patch.isMuted });
      showErrorToast(error);
    },
  });
}

/** `permission` is read again whenever the app returns, as it does from the system's settings. */
export function usePushPermission(): {
  permission: PushPermission | undefined;
  requestPermission: () => void;
} {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: pushGateway.getPermission,
    networkMode: 'always',
    staleTime: 0,
    meta: { isPersisted: false },
  });
  const { mutate } = useMutation({
    mutationFn: pushGateway.requestPermission,
    onSuccess: (answer) => queryClient.setQueryData(PERMISSION_KEY, answer),
    onError: showErrorToast,
  });
  return { permission, requestPermission: () => mutate() };
}
