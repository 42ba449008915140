import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsOnline } from '@/api/connectivity';
import type { Conversation } from '@/api/schema';

import { useMarkRead } from '../mutations';

function useIsInForeground(): boolean {
  return useSyncExternalStore(
    (listener) => focusManager.subscribe(listener),
    () => focusManager.isFocused(),
  );
}

/** Marks the conversation read while the user can see it and `isShowingLatest` holds. */
export function useReadMarker(
  { id, lastSequence, lastReadSequence }: Conversation,
  isShowingLatest: boolean,
): void {
  const { mutate } = useMarkRead(id);
  const conditions = [isShowingLatest, useIsFocused(), useIsInForeground(), useIsOnline()];
  const shouldMark = lastReadSequence < lastSequence && conditions.every(Boolean);
  useEffect(() => {
    if (shouldMark) mutate(lastSequence);
  }, [shouldMark, lastSequence, mutate]);
}
