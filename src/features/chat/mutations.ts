import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ConversationDetail, ReadMarker } from '@/api/schema';
import { useClientId } from '@/api/use-client-id';
import { useSession } from '@/auth/session-context';
import { showErrorToast } from '@/components/toast';
import { openRecord } from '@/features/navigation/open-record';

import { cacheReadMarker } from './message-cache';
import { chatKeys } from './queries';

type ConversationMutation<Input> = UseMutationResult<ConversationDetail, Error, Input>;

/** Changes to a conversation are never queued: they fail at once when offline. */
function useConversationMutation<Input>(
  send: (input: Input) => Promise<ConversationDetail>,
): ConversationMutation<Input> {
  const { queryClient } = useSession();
  return useMutation({
    mutationFn: send,
    onSuccess: (conversation) => {
      void queryClient.invalidateQueries({ queryKey: chatKeys.conversations });
      queryClient.setQueryData(chatKeys.detail(conversation.id), conversation);
    },
  });
}

/** Takes a user id, and returns the one direct conversation with that person. */
export function useCreateDirectConversation(): ConversationMutation<string> {
  const { api } = useSession();
  return useConversationMutation((userId) =>
    api.post('/conversations', { body: { kind: 'direct', memberIds: [userId] } }),
  );
}

/** Returns a function that opens the direct conversation with `userId`, creating it if needed. */
export function useOpenDirectConversation(): (userId: string) => void {
  const { mutate } = useCreateDirectConversation();
  return (userId) =>
    mutate(userId, {
      onSuccess: ({ id }) => openRecord({ type: 'conversation', id }),
      onError: showErrorToast,
    });
}

export function useCreateChannel(): ConversationMutation<{ name: string; memberIds: string[] }> {
  const { api } = useSession();
  const clientId = useClientId();
  return useConversationMutation((fields) =>
    api.post('/conversations', { body: { ...fields, kind: 'channel', clientId } }),
  );
}

export function useAddMembers(id: string): ConversationMutation<string[]> {
  const { api } = useSession();
  return useConversationMutation((memberIds) =>
    api.post('/conversations/{id}/members', { path: { id }, body: { memberIds } }),
  );
}

/** `onLeft` runs even if losing access has already unmounted the caller. */
export function useLeaveChannel(
  id: string,
  onLeft: () => void,
): UseMutationResult<void, Error, void> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: () => api.delete('/conversations/{id}/membership', { path: { id } }),
    onSuccess: () => {
      onLeft();
      queryClient.removeQueries({ queryKey: chatKeys.pages(id) });
      void queryClient.invalidateQueries({ queryKey: chatKeys.conversations });
    },
  });
}

/** Takes the `sequence` of the newest message that the user has seen. */
export function useMarkRead(id: string): UseMutationResult<ReadMarker, Error, number> {
  const session = useSession();
  return useMutation({
    mutationFn: (sequence) =>
      session.api.put('/conversations/{id}/read-marker', { path: { id }, body: { sequence } }),
    onSuccess: (marker) => cacheReadMarker(session, marker),
  });
}
