import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { renderRouter } from 'expo-router/testing-library';

import type { Identity } from '@/api/schema';
import { AppProviders } from '@/app-providers';
import { createSessionStorage } from '@/auth/session-storage';
import type { Services } from '@/services/services';

import { installFakeServer, type Responses } from './fake-server';
import { buildIdentity, buildTokens } from './fixtures';
import { createTestServices } from './services';

type Options = {
  url?: string;
  /** Null starts signed out. */
  identity?: Identity | null;
  responses?: Responses;
  services?: Partial<Services>;
};

/** Renders the real routes against a fake server, on a device with empty storage. */
export async function renderApp({
  url = '/',
  identity = buildIdentity(),
  responses,
  services: overrides,
}: Options = {}) {
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  const services = createTestServices(overrides);
  if (identity)
    await createSessionStorage(services.secureStorage).saveSession({
      tokens: buildTokens(),
      identity,
    });
  const requests = installFakeServer({ 'GET /me': identity ?? buildIdentity(), ...responses });
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  return { requests, services };
}
