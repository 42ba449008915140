import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { hasErrorCode } from '@/api/api-error';
import type { DocumentDetail, DocumentInput } from '@/api/schema';
import { useClientId } from '@/api/use-client-id';
import { useSession } from '@/auth/session-context';

import { documentKeys } from './queries';

type Fields = Omit<DocumentInput, 'clientId' | 'version'>;

/** Updates `document`, or creates one. After a conflict is shown, saving again overwrites. */
export function useSaveDocument(
  document?: DocumentDetail,
): UseMutationResult<DocumentDetail, Error, Fields> {
  const { api, queryClient } = useSession();
  const clientId = useClientId();
  // The version that the user started from, and not one that arrives while they type.
  const [version, setVersion] = useState(document?.version);
  return useMutation({
    mutationFn: (fields) => {
      const body = { ...fields, clientId, version };
      return document
        ? api.put('/documents/{id}', { path: { id: document.id }, body })
        : api.post('/documents', { body });
    },
    onSuccess: (saved) => queryClient.setQueryData(documentKeys.detail(saved.id), saved),
    onError: (error) => {
      if (!hasErrorCode(error, 'version_conflict')) return;
      setVersion((error.body?.currentRecord as DocumentDetail).version);
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: documentKeys.all }),
  });
}

export function useDeleteDocument(id: string): UseMutationResult<void, Error, void> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: () => api.delete('/documents/{id}', { path: { id } }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: documentKeys.lists }),
  });
}
