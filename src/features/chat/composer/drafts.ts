/** Unsent text and attachments, stored on the device per user, workspace and conversation. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Session } from '@/auth/session';
import { useSession } from '@/auth/session-context';
import type { LocalFile } from '@/features/attachments/local-file';

export type Draft = { body: string; file: LocalFile | null };

type DraftStore = StoreApi<{ drafts: Record<string, Draft> }>;

export const EMPTY_DRAFT: Draft = { body: '', file: null };

const KEY_PREFIX = 'drafts:';
const storesBySession = new WeakMap<Session, DraftStore>();

function getDraftStore(session: Session): DraftStore {
  let store = storesBySession.get(session);
  if (!store) {
    store = createStore(
      persist(() => ({ drafts: {} }), {
        name: `${KEY_PREFIX}${session.userId}:${session.workspaceId}`,
        storage: createJSONStorage(() => AsyncStorage),
      }),
    );
    storesBySession.set(session, store);
  }
  return store;
}

export function useDraft(conversationId: string): Draft {
  const store = getDraftStore(useSession());
  return useStore(store, ({ drafts }) => drafts[conversationId] ?? EMPTY_DRAFT);
}

export function updateDraft(
  session: Session,
  conversationId: string,
  change: Partial<Draft>,
): void {
  getDraftStore(session).setState(({ drafts: { [conversationId]: previous, ...otherDrafts } }) => {
    const draft = { ...EMPTY_DRAFT, ...previous, ...change };
    return {
      drafts: draft.body || draft.file ? { ...otherDrafts, [conversationId]: draft } : otherDrafts,
    };
  });
}

export async function deleteDraftsOfOtherUsers(userId: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && !key.startsWith(`${KEY_PREFIX}${userId}:`),
  );
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
