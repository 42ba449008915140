import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchAllPages } from '@/api/pagination';
import type { Member } from '@/api/schema';
import { useSession } from '@/auth/session-context';

/** Every active member, cached whole so that pickers filter locally and work offline. */
export function useDirectory(): UseQueryResult<Member[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['user', 'directory'],
    queryFn: () => fetchAllPages((query) => api.get('/directory', { query })),
  });
}
