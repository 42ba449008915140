import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { Cipher } from '../account-services';

export async function generateKey(): Promise<string> {
  return (await AESEncryptionKey.generate()).encoded('hex');
}

/** AES-256-GCM. A ciphertext is the nonce, the data and the tag, in Base64. */
export async function createCipher(hexKey: string): Promise<Cipher> {
  const key = await AESEncryptionKey.import(hexKey, 'hex');
  return {
    encrypt: async (plaintext) =>
      (await aesEncryptAsync(new TextEncoder().encode(plaintext), key)).combined('base64'),
    decrypt: async (ciphertext) => {
      // On Android, `fromCombined` accepts only bytes.
      const bytes = Uint8Array.from(atob(ciphertext), (character) => character.charCodeAt(0));
      return new TextDecoder().decode(
        await aesDecryptAsync(AESSealedData.fromCombined(bytes), key),
      );
    },
  };
}
