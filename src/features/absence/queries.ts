import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { fetchAllPages } from '@/api/pagination';
import type { Absence, AbsenceInput } from '@/api/schema';
import { useSession } from '@/auth/session-context';

const ABSENCES_KEY = ['user', 'absences'];

/** The workspace's current and upcoming absences, at most one per person. */
export function useAbsences(): UseQueryResult<Absence[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: ABSENCES_KEY,
    queryFn: () => fetchAllPages((query) => api.get('/absences', { query })),
  });
}

/** Sets the user's own absence, or ends it when the input is null. */
export function useSaveAbsence(): UseMutationResult<unknown, Error, AbsenceInput | null> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (body): Promise<unknown> =>
      body ? api.put('/me/absence', { body }) : api.delete('/me/absence'),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ABSENCES_KEY }),
  });
}
