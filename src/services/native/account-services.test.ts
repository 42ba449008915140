import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';

import { createNativeAccountServices } from './account-services';

jest.mock('expo-device', () => ({ modelName: 'Pixel 9' }));
jest.mock('expo-linking', () => ({ createURL: (path: string) => `countersign://${path}` }));
jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');
jest.mock('expo-secure-store');
jest.mock('expo-web-browser');
jest.mock('./cipher', () => ({
  generateKey: async () => 'new-key',
  createCipher: async (key: string) => ({ key }),
}));

const { biometrics, openAuthSession, protectScreenContent } = createNativeAccountServices();
const secureStore = jest.mocked(SecureStore);

beforeEach(() => jest.resetAllMocks());

test('creating the key requires biometrics, with exactly one prompt on each platform', async () => {
  secureStore.getItemAsync.mockResolvedValue('new-key');
  expect(await biometrics.createKey('Turn on')).toEqual({ key: 'new-key' });
  const options = expect.objectContaining({ requireAuthentication: true });
  expect(secureStore.setItemAsync).toHaveBeenCalledWith('biometricKey', 'new-key', options);
  expect(secureStore.getItemAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('a missing key means that the biometrics changed', async () => {
  secureStore.getItemAsync.mockResolvedValue(null);
  expect(await biometrics.releaseKey('Unlock')).toBe('invalidated');
});

test.each([
  ['User canceled the operation.', 'cancelled'],
  ['User canceled the authentication. Cancel', 'cancelled'],
  ['Unknown error (code: 5). Vorgang abgebrochen', 'cancelled'],
  ['Lockout permanent. Too many attempts', 'lockedOut'],
  ['No biometrics are currently enrolled', 'invalidated'],
  ['Authentication failed. Provided passphrase/PIN is incorrect', 'failed'],
])('the keystore error "%s" is %s', async (message, expected) => {
  secureStore.getItemAsync.mockRejectedValue(new Error(message));
  expect(await biometrics.releaseKey('Unlock')).toBe(expected);
});

test.each([
  [true, 'notEnrolled'],
  [false, 'unsupported'],
])('without usable biometrics, hasHardware %s is %s', async (hasHardware, expected) => {
  jest.mocked(LocalAuthentication.hasHardwareAsync).mockResolvedValue(hasHardware);
  expect(await biometrics.getAvailability()).toBe(expected);
});

test('the browser sheet returns the URL that led back to the app', async () => {
  const url = 'countersign://sso?code=1';
  jest.mocked(WebBrowser.openAuthSessionAsync).mockResolvedValue({ type: 'success', url });
  expect(await openAuthSession('https://provider.example')).toBe(url);
});

test('screen protection uses the mechanism of the platform', () => {
  protectScreenContent();
  const { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } = ScreenCapture;
  expect(
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
  ).toHaveBeenCalled();
});
