import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { PushGateway, PushPayload, PushPermission, PushServices } from '../push-services';

/** The running app hears of an event twice: from its socket, and from the provider. */
const DUPLICATE_WINDOW_MS = 30_000;

function isPushPayload(data: Record<string, unknown> | undefined): data is PushPayload {
  return typeof data?.targetType === 'string' && typeof data.targetId === 'string';
}

function convertPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows no permission prompt, and no notification, until a channel exists. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('urgent', {
    name: t('alerts.channels.urgent'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync('updates', {
    name: t('alerts.channels.updates'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Decides which notifications show while the app is in the foreground. */
function installForegroundHandler(isRegistered: () => boolean): void {
  const lastShown = new Map<string, { isRemote: boolean; time: number }>();

  function shouldShow({ content, trigger }: Notifications.NotificationRequest): boolean {
    const isRemote = Boolean(trigger && 'type' in trigger && trigger.type === 'push');
    if (!isPushPayload(content.data) || (isRemote && !isRegistered())) return false;
    const key = `${content.data.type}:${content.data.targetId}`;
    const previous = lastShown.get(key);
    const time = Date.now();
    if (previous && previous.isRemote !== isRemote && time - previous.time < DUPLICATE_WINDOW_MS)
      return false;
    lastShown.set(key, { isRemote, time });
    return true;
  }

  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => {
      const isShown = shouldShow(request);
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });
}

const onOpen: PushGateway['onOpen'] = (handler) => {
  let lastIdentifier: string | undefined;
  // The response that launched the app can reach both the listener and the getter.
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const request = response?.notification.request;
    if (!request || request.identifier === lastIdentifier) return;
    lastIdentifier = request.identifier;
    Notifications.clearLastNotificationResponse();
    if (isPushPayload(request.content.data)) handler(request.content.data);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
};

const onToken: PushGateway['onToken'] = (handler) => {
  let isSubscribed = true;
  function reportToken({ data }: Notifications.DevicePushToken): void {
    if (isSubscribed) handler({ token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' });
  }
  const subscription = Notifications.addPushTokenListener(reportToken);
  // This fails in a build without APNs or Firebase credentials, where local alerts still work.
  Notifications.getDevicePushTokenAsync().then(reportToken, () => undefined);
  return () => {
    isSubscribed = false;
    subscription.remove();
  };
};

export function createNativePushServices(): PushServices {
  let isRegistered = false;
  installForegroundHandler(() => isRegistered);
  return {
    pushGateway: {
      register: async () => {
        isRegistered = true;
        await createAndroidChannels();
      },
      unregister: async () => {
        isRegistered = false;
        // Revoking the token fails offline and without a provider; the rest must still happen.
        await Promise.allSettled([
          Notifications.dismissAllNotificationsAsync(),
          Notifications.setBadgeCountAsync(0),
          Notifications.unregisterForNotificationsAsync(),
        ]);
      },
      onOpen,
      onToken,
      getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
      requestPermission: async () => {
        await createAndroidChannels();
        return convertPermission(await Notifications.requestPermissionsAsync());
      },
      openSystemSettings: () => Linking.openSettings(),
      showAlert: async (payload, { isUrgent }) => {
        if (!(await Notifications.getPermissionsAsync()).granted) return;
        await createAndroidChannels();
        await Notifications.scheduleNotificationAsync({
          content: { title: payload.title, data: payload, sound: isUrgent },
          trigger: { channelId: isUrgent ? 'urgent' : 'updates' },
        });
      },
      setBadgeCount: async (count) => void (await Notifications.setBadgeCountAsync(count)),
    },
  };
}
