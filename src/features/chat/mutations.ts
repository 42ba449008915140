import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ConversationDetail } from '@/api/schema';
import { useClientId } from '@/api/use-client-id';
import { useSession } from '@/auth/session-context';
import { showErrorToast } from '@/components/toast';
import { openRecord } from '@/features/navigation/open-record';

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

export function useLeaveChannel(id: string): UseMutationResult<void, Error, void> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: () => api.delete('/conversations/{id}/membership', { path: { id } }),
    onSuccess: () => {
      queryClient.removeQueries({ queryKey: chatKeys.pages(id) });
      void queryClient.invalidateQueries({ queryKey: chatKeys.conversations });
    },
  });
}
