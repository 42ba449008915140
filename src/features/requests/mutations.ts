import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/api-error';
import type {
  NewRequest,
  RequestCommentInput,
  RequestDetail,
  RequestTransitionInput,
  ServiceRequest,
} from '@/api/schema';
import { useClientId } from '@/api/use-client-id';
import { useSession } from '@/auth/session-context';
import { showToast } from '@/components/toast';
import { inboxKeys } from '@/features/inbox/queries';
import { playLightHaptic } from '@/utils/haptics';

import { describeTransitionResult } from './presentation';
import { requestKeys } from './queries';

type RequestMutation<Input> = UseMutationResult<RequestDetail, Error, Input>;
type Fields<Body> = Omit<Body, 'clientId' | 'version'>;

/** Request writes are never queued: they fail at once when offline. */
function useRequestMutation<Input>(
  send: (input: Input, clientId: string) => Promise<RequestDetail>,
): RequestMutation<Input> {
  const { queryClient } = useSession();
  const clientId = useClientId();
  return useMutation({
    mutationFn: (input) => send(input, clientId),
    onSuccess: (request) => queryClient.setQueryData(requestKeys.detail(request.id), request),
    onError: (error) => {
      // The type's schema may have changed since the form opened.
      if (hasErrorCode(error, 'validation_failed'))
        void queryClient.invalidateQueries({ queryKey: requestKeys.types });
    },
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: requestKeys.all });
      void queryClient.invalidateQueries({ queryKey: inboxKeys.all });
    },
  });
}

export function useCreateRequest(): RequestMutation<Fields<NewRequest>> {
  const { api } = useSession();
  return useRequestMutation((fields, clientId) =>
    api.post('/requests', { body: { ...fields, clientId } }),
  );
}

export function useTransitionRequest({
  id,
  version,
}: ServiceRequest): RequestMutation<Fields<RequestTransitionInput>> {
  const { api } = useSession();
  return useRequestMutation(async (fields, clientId) => {
    // One screen sends several transitions, and only a retry of the same one is a replay.
    const body = { ...fields, version, clientId: `${clientId}:${version}:${fields.action}` };
    const request = await api.post('/requests/{id}/transitions', { path: { id }, body });
    playLightHaptic();
    showToast({ message: describeTransitionResult(request, fields.action) });
    return request;
  });
}

export function useAssignRequest({ id, version }: ServiceRequest): RequestMutation<string> {
  const { api } = useSession();
  return useRequestMutation((assigneeId, clientId) =>
    api.post('/requests/{id}/assignment', {
      path: { id },
      body: { clientId, version, assigneeId },
    }),
  );
}

export function useCommentOnRequest({
  id,
}: ServiceRequest): RequestMutation<Fields<RequestCommentInput>> {
  const { api } = useSession();
  return useRequestMutation((fields, clientId) =>
    api.post('/requests/{id}/comments', { path: { id }, body: { ...fields, clientId } }),
  );
}
