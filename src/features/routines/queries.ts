import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type PagedQuery, usePagedQuery } from '@/api/pagination';
import type { Routine, RoutineDetail } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { showErrorToast } from '@/components/toast';

export function useRoutines(): PagedQuery<Routine> {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: ['routine', 'list'],
    fetchPage: (cursor) => api.get('/routines', { query: { cursor } }),
  });
}

export function useRoutine(id: string): UseQueryResult<RoutineDetail> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['routine', 'detail', id],
    queryFn: () => api.get('/routines/{id}', { path: { id } }),
  });
}

export function useSetRoutinePaused(id: string): UseMutationResult<RoutineDetail, Error, boolean> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (isPaused) => api.patch('/routines/{id}', { path: { id }, body: { isPaused } }),
    onSuccess: (routine) => {
      queryClient.setQueryData(['routine', 'detail', id], routine);
      void queryClient.invalidateQueries({ queryKey: ['routine', 'list'] });
    },
    onError: (error) => showErrorToast(error),
  });
}
