/** `Stack.Protected` drops a link that arrives before sign-in, so it is kept here until then. */
import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

import type { AuthPhase } from '@/auth/auth-store';

const SIGNED_OUT_PATHS = ['/', '/sign-in', '/mobile-access-disabled'];

const usePendingLink = create<{ path: string | null }>(() => ({ path: null }));

/** In `countersign://approvals/1` the first segment parses as the host; Expo Go prefixes `/--`. */
export function convertUrlToPath(url: string): string {
  const { protocol, host, pathname, search } = new URL(url);
  const path = protocol === 'countersign:' && host ? `/${host}${pathname}` : pathname;
  return (path.replace(/^\/--/, '') || '/') + search;
}

export function useCapturePendingLink(phase: AuthPhase): void {
  const url = Linking.useLinkingURL();
  const isRestored = phase !== 'restoring';
  const captureUrl = useEffectEvent((linkUrl: string) => {
    const path = convertUrlToPath(linkUrl);
    if (phase !== 'signedIn' && !SIGNED_OUT_PATHS.includes(path)) usePendingLink.setState({ path });
  });
  useEffect(() => {
    if (url && isRestored) captureUrl(url);
  }, [url, isRestored]);
}

/** Opens the pending link above the tabs. Call it inside the signed-in navigator. */
export function useOpenPendingLink(): void {
  const path = usePendingLink((state) => state.path);
  useEffect(() => {
    if (!path) return;
    usePendingLink.setState({ path: null });
    router.navigate(path);
  }, [path]);
}
