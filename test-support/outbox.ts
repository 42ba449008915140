import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, QueryClient } from '@tanstack/react-query';

import type { Session } from '@/auth/session';
import { openOutbox } from '@/outbox/outbox';
import type { OutboxHandler } from '@/outbox/outbox-entry';

import { createTestServices } from './services';

export async function resetDevice() {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
}

/** Opens and starts an outbox on the device's storage, as a launch of the app does. */
export async function launchOutbox(handler: OutboxHandler, overrides?: Partial<Session>) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const identity = { userId: 'user-1', workspaceId: 'workspace-1' };
  const session = { ...identity, queryClient, ...overrides } as Session;
  const outbox = await openOutbox([handler], { session, services: createTestServices() });
  const stop = outbox.start();
  await jest.advanceTimersByTimeAsync(0);
  return { outbox, session, stop, getEntries: () => outbox.store.getState().entries };
}
