/** What this phone remembers between sign-ins. */
import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'localSettings';

export type LocalSettings = {
  /** The user whom the other fields describe. */
  userId?: string;
  lastWorkspaceDomain?: string;
  /** Outlives a sign-out, which destroys the lock's key, so that the lock can be offered again. */
  biometricEnabled?: boolean;
  unlockFailureCount?: number;
};

export async function loadLocalSettings(): Promise<LocalSettings> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}');
}

export async function updateLocalSettings(changes: LocalSettings): Promise<void> {
  await AsyncStorage.mergeItem(STORAGE_KEY, JSON.stringify(changes));
}
