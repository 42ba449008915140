/** The stored session. With the biometric lock on, its tokens are encrypted with the lock's key. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Identity, TokenPair } from '@/api/schema';
import type { Cipher } from '@/services/account-services';
import type { SecureStorage } from '@/services/services';

const TOKENS_KEY = 'tokens';
const IDENTITY_KEY = 'identity';

export type SessionData = { tokens: TokenPair; identity: Identity };

/** `signOutToken` stays readable, so that a locked app can still end its session. */
type TokenRecord = { owner: string; signOutToken: string } & (
  { tokens: TokenPair } | { encryptedTokens: string }
);

export type StoredSession = TokenRecord & { identity: Identity };

export type SessionStorage = {
  saveSession: (data: SessionData, cipher?: Cipher | null) => Promise<void>;
  loadSession: () => Promise<StoredSession | null>;
  deleteSession: () => Promise<void>;
};

function getOwner({ user, workspace }: Identity): string {
  return `${user.id}:${workspace.id}`;
}

export function createSessionStorage(secureStorage: SecureStorage): SessionStorage {
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** In call order, so that a slow save cannot undo a later sign-out or switch. */
  function runInOrder<T>(operation: () => Promise<T>): Promise<T> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  async function deleteEntries(): Promise<void> {
    await AsyncStorage.removeItem(IDENTITY_KEY);
    await secureStorage.deleteItem(TOKENS_KEY);
  }

  return {
    saveSession: ({ tokens, identity }, cipher) =>
      runInOrder(async () => {
        const record: TokenRecord = {
          owner: getOwner(identity),
          signOutToken: tokens.signOutToken,
          ...(cipher
            ? { encryptedTokens: await cipher.encrypt(JSON.stringify(tokens)) }
            : { tokens }),
        };
        await secureStorage.setItem(TOKENS_KEY, JSON.stringify(record));
        await AsyncStorage.setItem(IDENTITY_KEY, JSON.stringify(identity));
      }),
    loadSession: () =>
      runInOrder(async () => {
        const [recordText, identityText] = await Promise.all([
          secureStorage.getItem(TOKENS_KEY),
          AsyncStorage.getItem(IDENTITY_KEY),
        ]);
        const record: TokenRecord | null = JSON.parse(recordText ?? 'null');
        const identity: Identity | null = JSON.parse(identityText ?? 'null');
        if (identity && record?.owner === getOwner(identity)) return { ...record, identity };
        // The iOS keychain survives a reinstall, and a crash can fall between the two writes.
        await deleteEntries();
        return null;
      }),
    deleteSession: () => runInOrder(deleteEntries),
  };
}
