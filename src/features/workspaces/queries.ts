import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { WorkspaceMembership } from '@/api/schema';
import { useSession } from '@/auth/session-context';

export function useWorkspaces(): UseQueryResult<WorkspaceMembership[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['workspace', 'memberships'],
    queryFn: async () => (await api.get('/workspaces')).items,
    // No event announces the unread counts of other workspaces.
    staleTime: 0,
  });
}
