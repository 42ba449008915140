import type { Services } from '@/services/services';

import { createTestAccountServices } from './account-services';
import { createTestMediaServices } from './media-services';
import { createTestPushServices } from './push-services';

export function createTestServices(overrides?: Partial<Services>): Services {
  const secrets = new Map<string, string>();
  return {
    serverUrl: 'https://server.example',
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      deleteItem: async (key) => void secrets.delete(key),
    },
    network: { subscribe: () => () => undefined },
    DateTimeInput: () => null,
    ...createTestAccountServices(),
    ...createTestMediaServices(),
    ...createTestPushServices(),
    ...overrides,
  };
}
