import { AppState } from 'react-native';
import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 15_000;

const listeners = new Set<() => void>();
let now = Date.now();
let stopTicking: (() => void) | undefined;

function publishTime(): void {
  now = Date.now();
  listeners.forEach((listener) => listener());
}

function startTicking(): () => void {
  now = Date.now();
  const interval = setInterval(publishTime, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', publishTime);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

function subscribeToTime(listener: () => void): () => void {
  if (listeners.size === 0) stopTicking = startTicking();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicking?.();
  };
}

/** The current time in milliseconds, from one timer that all components share. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToTime, () => now);
}
