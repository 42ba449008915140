import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushPayload } from '../push-services';
import { createNativePushServices } from './push-services';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const PAYLOAD: PushPayload = { type: 'sla_risk', targetType: 'request', targetId: 'request-1' };

function buildNotification(data: object, trigger: object | null = null) {
  const request = { identifier: 'notification-1', content: { data }, trigger };
  return { request } as Notifications.Notification;
}

function setLaunchResponse(data: object) {
  const response = { actionIdentifier: 'default', notification: buildNotification(data) };
  notifications.getLastNotificationResponse.mockReturnValue(response);
  return response;
}

function setPermission(granted: boolean, canAskAgain = false) {
  const status = { granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
  notifications.getPermissionsAsync.mockResolvedValue(status);
  notifications.requestPermissionsAsync.mockResolvedValue(status);
}

async function isShownInForeground(trigger: object | null) {
  const handler = notifications.setNotificationHandler.mock.lastCall?.[0];
  return (await handler?.handleNotification(buildNotification(PAYLOAD, trigger)))?.shouldShowBanner;
}

function createGateway() {
  return createNativePushServices().pushGateway;
}

beforeEach(() => jest.clearAllMocks());

test('the tap that launched the app is reported once', () => {
  const response = setLaunchResponse(PAYLOAD);
  const handler = jest.fn();
  createGateway().onOpen(handler);
  notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
  expect(handler.mock.calls).toEqual([[PAYLOAD]]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a notification without a target opens nothing', () => {
  setLaunchResponse({ targetId: 7 });
  const handler = jest.fn();
  createGateway().onOpen(handler);
  expect(handler).not.toHaveBeenCalled();
});

test('the device token and its replacement are reported', async () => {
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'first' });
  const handler = jest.fn();
  createGateway().onToken(handler);
  await notifications.getDevicePushTokenAsync.mock.results[0]?.value;
  notifications.addPushTokenListener.mock.lastCall?.[0]({ type: 'ios', data: 'second' });
  expect(handler.mock.calls).toEqual([
    [{ token: 'first', platform: Platform.OS }],
    [{ token: 'second', platform: Platform.OS }],
  ]);
});

test('Android has its channels before the permission prompt', async () => {
  let channelCountAtPrompt;
  notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelCountAtPrompt = notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true } as Notifications.NotificationPermissionsStatus;
  });
  expect(await createGateway().requestPermission()).toBe('granted');
  expect(channelCountAtPrompt).toBe(Platform.OS === 'android' ? 2 : 0);
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('without permission and with canAskAgain %s, it is %s', async (canAskAgain, expected) => {
  setPermission(false, canAskAgain);
  expect(await createGateway().getPermission()).toBe(expected);
});

test.each([
  [true, ['urgent']],
  [false, []],
])('with granted %s, an urgent alert goes to the channels %j', async (granted, channelIds) => {
  setPermission(granted);
  await createGateway().showAlert(PAYLOAD, { isUrgent: true });
  expect(
    notifications.scheduleNotificationAsync.mock.calls.map(([{ trigger }]) => trigger),
  ).toEqual(channelIds.map((channelId) => ({ channelId })));
});

test('a push that repeats a local alert is not shown', async () => {
  await createGateway().register('token', 'ios');
  expect(await isShownInForeground(null)).toBe(true);
  expect(await isShownInForeground({ type: 'push' })).toBe(false);
});

test('unregistering offline still clears the badge and hides further pushes', async () => {
  notifications.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('offline'));
  const gateway = createGateway();
  await gateway.register('token', 'ios');
  await gateway.unregister();
  expect(notifications.setBadgeCountAsync).toHaveBeenCalledWith(0);
  expect(await isShownInForeground({ type: 'push' })).toBe(false);
});
