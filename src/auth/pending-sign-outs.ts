/** A sign-out works offline, and is stored here until the server has ended the session too. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ApiClient } from '@/api/api-client';
import { hasErrorCode } from '@/api/api-error';
import { reportServerUnreachable } from '@/api/connectivity';

const KEY_PREFIX = 'pendingSignOut:';

export async function queueSignOut(signOutToken: string): Promise<void> {
  await AsyncStorage.setItem(KEY_PREFIX + signOutToken, '1');
}

/** Never rejects: what the server did not confirm stays stored for the next call. */
export async function sendPendingSignOuts(api: ApiClient): Promise<void> {
  try {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    for (const key of keys) {
      await api.post('/auth/logout', { body: { signOutToken: key.slice(KEY_PREFIX.length) } });
      await AsyncStorage.removeItem(key);
    }
  } catch (error) {
    if (hasErrorCode(error, 'unreachable')) reportServerUnreachable();
  }
}
