import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Identity, TokenPair } from '@/api/schema';
import type { SecureStorage } from '@/services/services';

const TOKENS_KEY = 'tokens';
const IDENTITY_KEY = 'identity';

export type StoredSession = { tokens: TokenPair; identity: Identity };

export async function saveTokens(secureStorage: SecureStorage, tokens: TokenPair): Promise<void> {
  await secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
}

export async function saveSession(
  secureStorage: SecureStorage,
  { tokens, identity }: StoredSession,
): Promise<void> {
  await saveTokens(secureStorage, tokens);
  await AsyncStorage.setItem(IDENTITY_KEY, JSON.stringify(identity));
}

export async function deleteSession(secureStorage: SecureStorage): Promise<void> {
  await AsyncStorage.removeItem(IDENTITY_KEY);
  await secureStorage.deleteItem(TOKENS_KEY);
}

export async function loadSession(secureStorage: SecureStorage): Promise<StoredSession | null> {
  const [tokens, identity] = await Promise.all([
    secureStorage.getItem(TOKENS_KEY),
    AsyncStorage.getItem(IDENTITY_KEY),
  ]);
  if (tokens && identity) return { tokens: JSON.parse(tokens), identity: JSON.parse(identity) };
  // The iOS keychain survives a reinstall, which must not sign anyone in.
  await deleteSession(secureStorage);
  return null;
}
