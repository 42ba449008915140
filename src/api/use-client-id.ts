import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** One idempotency key for the life of a form, so that a retry or a double tap writes once. */
export function useClientId(): string {
  const [clientId] = useState(() => randomUUID());
  return clientId;
}
