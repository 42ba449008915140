export type BiometricAvailability = 'available' | 'notEnrolled' | 'unsupported';

/** Encrypts with the key that a biometric prompt released. It is held in memory only. */
export type Cipher = {
  encrypt: (plaintext: string) => Promise<string>;
  decrypt: (ciphertext: string) => Promise<string>;
};

/** `invalidated`: the enrolled biometrics changed, and the system destroyed the key. */
export type BiometricRefusal = 'cancelled' | 'failed' | 'lockedOut' | 'invalidated';

/** One key in the device's keystore, which only its currently enrolled biometrics release. */
export type Biometrics = {
  getAvailability: () => Promise<BiometricAvailability>;
  /** Replaces the key, after a prompt. */
  createKey: (promptMessage: string) => Promise<Cipher | BiometricRefusal>;
  releaseKey: (promptMessage: string) => Promise<Cipher | BiometricRefusal>;
  deleteKey: () => Promise<void>;
};

export type AccountServices = {
  /** Names this device in the account's list of devices. */
  deviceName: string | null;
  biometrics: Biometrics;
  /** Keeps the app's content out of the system's snapshots. Returns the function that undoes it. */
  protectScreenContent: () => () => void;
  /** Opens a browser sheet, and returns the URL that led back to the app; null if it was closed. */
  openAuthSession: (url: string) => Promise<string | null>;
};
