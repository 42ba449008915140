import { readServerUrl } from '../server-url';
import type { Services } from '../services';
import { NativeDateTimeInput } from './date-time-input';
import { createNetworkMonitor } from './network-monitor';
import { secureStorage } from './secure-storage';
import { createNativeAccountServices } from './account-services';
import { createNativeMediaServices } from './media-services';
import { createNativePushServices } from './push-services';

export function createNativeServices(): Services {
  const serverUrl = readServerUrl();
  return {
    serverUrl,
    secureStorage,
    network: createNetworkMonitor(serverUrl),
    DateTimeInput: NativeDateTimeInput,
    ...createNativeAccountServices(),
    ...createNativeMediaServices(),
    ...createNativePushServices(),
  };
}
