import type { AccountServices, Biometrics, Cipher } from '@/services/account-services';

const cipher: Cipher = {
  encrypt: async (plaintext) => btoa(plaintext),
  decrypt: async (ciphertext) => atob(ciphertext),
};

/** Recognizes the user, unless a test mocks another result. */
export function createTestBiometrics(): jest.MockedObject<Biometrics> {
  return jest.mocked<Biometrics>({
    getAvailability: jest.fn(async () => 'available'),
    createKey: jest.fn(async () => cipher),
    releaseKey: jest.fn(async () => cipher),
    deleteKey: jest.fn(async () => undefined),
  });
}

export function createTestAccountServices(): AccountServices {
  return {
    deviceName: 'Test phone',
    biometrics: createTestBiometrics(),
    protectScreenContent: () => () => undefined,
    openAuthSession: async () => null,
  };
}
