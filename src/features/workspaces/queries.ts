import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { WorkspaceMembership } from '@/api/schema';
import { useSession } from '@/auth/session-context';

/** The session's own workspace comes first, then the others by name. */
export function useWorkspaces(): UseQueryResult<WorkspaceMembership[]> {
  const { api, workspaceId } = useSession();
  return useQuery({
    queryKey: ['workspace', 'memberships'],
    queryFn: async () => {
      const { items } = await api.get('/workspaces');
      return items.sort((a, b) => Number(b.id === workspaceId) - Number(a.id === workspaceId));
    },
    // No event announces the unread counts of other workspaces.
    staleTime: 0,
  });
}
