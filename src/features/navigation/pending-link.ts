/** A link waits here until the app is signed in, unlocked and in the link's workspace. */
import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

import type { AuthPhase } from '@/auth/auth-store';
import { useSession } from '@/auth/session-context';

const SIGNED_OUT_PATHS = ['/', '/sign-in', '/mobile-access-disabled'];

type PendingLink = {
  path: string;
  /** Absent means the active workspace. */
  workspaceId?: string;
  /** The record whose inbox item becomes read when the link opens. */
  inboxTargetId?: string;
};

const usePendingLink = create<{ link: PendingLink | null }>(() => ({ link: null }));

export function openLink(link: PendingLink): void {
  usePendingLink.setState({ link });
}

/** In `countersign://approvals/1` the first segment parses as the host; Expo Go prefixes `/--`. */
export function convertUrlToPath(url: string): string {
  const { protocol, host, pathname, search } = new URL(url);
  const path = protocol === 'countersign:' && host ? `/${host}${pathname}` : pathname;
  return (path.replace(/^\/--/, '') || '/') + search;
}

/** `Stack.Protected` drops a link that arrives before sign-in, so this keeps it. */
export function useCapturePendingLink(phase: AuthPhase): void {
  const url = Linking.useLinkingURL();
  const isRestored = phase !== 'restoring';
  const captureUrl = useEffectEvent((linkUrl: string) => {
    const path = convertUrlToPath(linkUrl);
    if (phase !== 'signedIn' && !SIGNED_OUT_PATHS.includes(path)) openLink({ path });
  });
  useEffect(() => {
    if (url && isRestored) captureUrl(url);
  }, [url, isRestored]);
}

/** Opens the pending link above the tabs. Call it inside the signed-in navigator. */
export function useOpenPendingLink(): void {
  const { api } = useSession();

  const followLink = useEffectEvent((link: PendingLink) => {
    usePendingLink.setState({ link: null });
    router.navigate(link.path);
    if (!link.inboxTargetId) return;
    // If this fails, the item only stays unread.
    api
      .post('/inbox/targets/{id}/read', { path: { id: link.inboxTargetId } })
      .catch(() => undefined);
  });

  useEffect(() => {
    const unsubscribe = usePendingLink.subscribe(({ link }) => link && followLink(link));
    const { link } = usePendingLink.getState();
    if (link) followLink(link);
    return unsubscribe;
  }, []);
}
