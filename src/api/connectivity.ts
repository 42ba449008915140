/** TanStack Query's `onlineManager` is the one record of whether the server can be reached. */
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Services } from '@/services/services';

import { createApiClient } from './api-client';

const PROBE_INTERVAL_MS = 3_000;

export function reportServerUnreachable(): void {
  onlineManager.setOnline(false);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(
    (listener) => onlineManager.subscribe(listener),
    () => onlineManager.isOnline(),
  );
}

/** Goes offline with the network, and back online once `/health` answers. Returns the cleanup. */
export function monitorConnectivity({ network, serverUrl }: Services): () => void {
  const api = createApiClient(serverUrl);
  const probeServer = (): void => {
    if (onlineManager.isOnline()) return;
    api.get('/health').then(
      () => onlineManager.setOnline(true),
      () => undefined, // Still offline; the interval probes again.
    );
  };

  const interval = setInterval(probeServer, PROBE_INTERVAL_MS);
  const unsubscribe = network.subscribe((isConnected) =>
    isConnected ? probeServer() : reportServerUnreachable(),
  );
  const appStateSubscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status === 'active'),
  );
  return () => {
    clearInterval(interval);
    unsubscribe();
    appStateSubscription.remove();
  };
}
