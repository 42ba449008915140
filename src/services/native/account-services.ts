import * as Device from 'expo-device';
import * as Linking from 'expo-linking';
import * as ScreenCapture from 'expo-screen-capture';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';

import type { AccountServices } from '../account-services';
import { biometrics } from './biometrics';

/**
 * Android takes the app switcher's snapshot before JavaScript can draw a cover, and only blocking
 * every screenshot prevents it.
 */
function protectScreenContent(): () => void {
  if (Platform.OS === 'ios') {
    void ScreenCapture.enableAppSwitcherProtectionAsync(1);
    return () => void ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  void ScreenCapture.preventScreenCaptureAsync();
  return () => void ScreenCapture.allowScreenCaptureAsync();
}

export function createNativeAccountServices(): AccountServices {
  return {
    deviceName: Device.modelName,
    biometrics,
    protectScreenContent,
    openAuthSession: async (url) => {
      const result = await WebBrowser.openAuthSessionAsync(url, Linking.createURL('sso'), {
        // Keeps no provider cookie on iOS, which would sign the phone's next user in as this one.
        preferEphemeralSession: true,
      });
      return result.type === 'success' ? result.url : null;
    },
  };
}
