import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchAllPages, type PagedQuery, usePagedQuery } from '@/api/pagination';
import type { Project, ProjectDetail, RecordReference, SelectableProject } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { useSocket } from '@/realtime/realtime-context';

export function useProjects(): PagedQuery<Project> {
  const { api } = useSession();
  useRefreshProgress();
  return usePagedQuery({
    queryKey: ['project', 'list'],
    fetchPage: (cursor) => api.get('/projects', { query: { cursor } }),
  });
}

export function useProject(id: string): UseQueryResult<ProjectDetail> {
  const { api } = useSession();
  useRefreshProgress();
  return useQuery({
    queryKey: ['project', 'detail', id],
    queryFn: () => api.get('/projects/{id}', { path: { id } }),
  });
}

/** Cached whole, so that a task's form works offline. */
export function useSelectableProjects(): UseQueryResult<SelectableProject[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['project', 'selectable'],
    queryFn: () => fetchAllPages((query) => api.get('/projects/selectable', { query })),
    refetchOnMount: 'always',
  });
}

/** Progress counts tasks, whose changes are not events of the project. */
function useRefreshProgress(): void {
  const { queryClient } = useSession();
  const socket = useSocket();
  useEffect(() => {
    const refreshProjects = (): void =>
      void queryClient.invalidateQueries({ queryKey: ['project'] });
    const handleChange = ({ type }: RecordReference): void => {
      if (type === 'task') refreshProjects();
    };
    refreshProjects();
    socket.on('record:changed', handleChange);
    return () => void socket.off('record:changed', handleChange);
  }, [socket, queryClient]);
}
