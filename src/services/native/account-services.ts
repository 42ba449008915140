import * as Device from 'expo-device';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

import type { AccountServices } from '../account-services';
import { biometrics } from './biometrics';

export function createNativeAccountServices(): AccountServices {
  return {
    deviceName: Device.modelName,
    biometrics,
    openAuthSession: async (url) => {
      const result = await WebBrowser.openAuthSessionAsync(url, Linking.createURL('sso'), {
        // Keeps no provider cookie on iOS, which would sign the phone's next user in as this one.
        preferEphemeralSession: true,
      });
      return result.type === 'success' ? result.url : null;
    },
  };
}
