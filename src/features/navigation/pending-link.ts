/** A link waits here until the app is signed in, unlocked and in the link's workspace. */
import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

import { useAuth, useIsUnlocked } from '@/auth/auth-context';
import type { AuthPhase } from '@/auth/auth-state';
import { useSession } from '@/auth/session-context';
import { showErrorToast } from '@/components/toast';

const SIGNED_OUT_PATHS = ['/', '/sign-in', '/sso', '/mobile-access-disabled'];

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
    const isSignedOutPath = SIGNED_OUT_PATHS.includes(path.replace(/\?.*/, ''));
    if (phase !== 'signedIn' && !isSignedOutPath) openLink({ path });
  });
  useEffect(() => {
    if (url && isRestored) captureUrl(url);
  }, [url, isRestored]);
}

/** Opens the pending link above the tabs. Call it inside the signed-in navigator. */
export function useOpenPendingLink(): void {
  const { api, workspaceId } = useSession();
  const switchWorkspace = useAuth((state) => state.switchWorkspace);
  const isUnlocked = useIsUnlocked();

  const followLink = useEffectEvent((link: PendingLink) => {
    if (link.workspaceId && link.workspaceId !== workspaceId) {
      // The link stays pending: the switch remounts the navigator, which then opens it.
      switchWorkspace(link.workspaceId).catch((error: unknown) => {
        usePendingLink.setState({ link: null });
        showErrorToast(error);
      });
      return;
    }
    usePendingLink.setState({ link: null });
    router.navigate(link.path);
    if (!link.inboxTargetId) return;
    // If this fails, the item only stays unread.
    api
      .post('/inbox/targets/{id}/read', { path: { id: link.inboxTargetId } })
      .catch(() => undefined);
  });

  useEffect(() => {
    if (!isUnlocked) return;
    const unsubscribe = usePendingLink.subscribe(({ link }) => link && followLink(link));
    const { link } = usePendingLink.getState();
    if (link) followLink(link);
    return unsubscribe;
  }, [isUnlocked]);
}
