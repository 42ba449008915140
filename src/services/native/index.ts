import { readServerUrl } from '../server-url';
import type { Services } from '../services';
import { NativeDateTimeInput } from './date-time-input';
import { createNetworkMonitor } from './network-monitor';
import { secureStorage } from './secure-storage';

export function createNativeServices(): Services {
  const serverUrl = readServerUrl();
  return {
    serverUrl,
    secureStorage,
    network: createNetworkMonitor(serverUrl),
    DateTimeInput: NativeDateTimeInput,
  };
}
