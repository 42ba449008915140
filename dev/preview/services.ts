import { readServerUrl } from '@/services/server-url';
import type { NetworkMonitor, SecureStorage, Services } from '@/services/services';

import { BrowserDateTimeInput } from './date-time-input';
import { createPreviewAccountServices } from './account-services';
import { createPreviewMediaServices } from './media-services';
import { createPreviewPushServices } from './push-services';

declare global {
  interface Window {
    /** Set by a test, whose worker runs its own server. */
    countersignServerUrl?: string;
  }
}

const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`secure:${key}`),
};

const network: NetworkMonitor = {
  subscribe: (listener) => {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

export function createPreviewServices(): Services {
  return {
    serverUrl: window.countersignServerUrl ?? readServerUrl(),
    secureStorage,
    network,
    DateTimeInput: BrowserDateTimeInput,
    ...createPreviewAccountServices(),
    ...createPreviewMediaServices(),
    ...createPreviewPushServices(),
  };
}
