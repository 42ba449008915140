/**
 * The keystore shows the prompt itself, and accepts only strong biometrics and never the passcode.
 * It prompts on every access, so it holds one stable key and not the rotating tokens.
 */
import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { BiometricRefusal, Biometrics } from '../account-services';
import { createCipher, generateKey } from './cipher';

const KEY_NAME = 'biometricKey';
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainService: 'biometric-lock',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

/** expo-secure-store reports why a prompt ended only in its error's message. */
function classifyError(error: unknown): BiometricRefusal {
  const message = String(error);
  if (/lockout/i.test(message)) return 'lockedOut';
  if (/no biometrics/i.test(message)) return 'invalidated';
  // Android's error code 5 is a prompt that the system cancelled.
  const isInterrupted = /cancel|timeout|code: 5\)|foreground|interaction is not allowed/i;
  return isInterrupted.test(message) ? 'cancelled' : 'failed';
}

const deleteKey: Biometrics['deleteKey'] = () => SecureStore.deleteItemAsync(KEY_NAME, OPTIONS);

const releaseKey: Biometrics['releaseKey'] = async (authenticationPrompt) => {
  try {
    const key = await SecureStore.getItemAsync(KEY_NAME, { ...OPTIONS, authenticationPrompt });
    return key === null ? 'invalidated' : await createCipher(key);
  } catch (error) {
    return classifyError(error);
  }
};

export const biometrics: Biometrics = {
  getAvailability: async () => {
    if (SecureStore.canUseBiometricAuthentication()) return 'available';
    const canEnroll =
      (await LocalAuthentication.hasHardwareAsync()) &&
      !(await LocalAuthentication.isEnrolledAsync());
    return canEnroll ? 'notEnrolled' : 'unsupported';
  },
  createKey: async (authenticationPrompt) => {
    const key = await generateKey();
    await deleteKey();
    try {
      await SecureStore.setItemAsync(KEY_NAME, key, { ...OPTIONS, authenticationPrompt });
    } catch (error) {
      return classifyError(error);
    }
    // iOS stores a new entry without a prompt, so reading it back is what proves that it unlocks.
    return Platform.OS === 'ios' ? releaseKey(authenticationPrompt) : createCipher(key);
  },
  releaseKey,
  deleteKey,
};
