import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsOnline } from '@/api/connectivity';
import type { Conversation } from '@/api/schema';
import { useIsUnlocked } from '@/auth/auth-context';

import { useMarkRead } from '../mutations';

/** Scrolling through unread messages sends one request, when it pauses. */
const DEBOUNCE_DELAY_MS = 200;

function useIsInForeground(): boolean {
  return useSyncExternalStore(
    (listener) => focusManager.subscribe(listener),
    () => focusManager.isFocused(),
  );
}

/** Marks the messages up to `visibleSequence` as read, while the user can see the screen. */
export function useReadMarker(
  { id, lastReadSequence }: Conversation,
  visibleSequence: number,
): void {
  const { mutate } = useMarkRead(id);
  const conditions = [useIsFocused(), useIsInForeground(), useIsUnlocked(), useIsOnline()];
  const shouldMark = lastReadSequence < visibleSequence && conditions.every(Boolean);
  useEffect(() => {
    if (!shouldMark) return;
    const timer = setTimeout(() => mutate(visibleSequence), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldMark, visibleSequence, mutate]);
}
