import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type PagedQuery, usePagedQuery } from '@/api/pagination';
import type { AuditEntry, operations } from '@/api/schema';
import { useSession } from '@/auth/session-context';

export type AuditFilter = NonNullable<operations['export_audit_entries']['parameters']['query']>;

const getEntryKey = (id: string): string[] => ['audit', 'entry', id];

export function useAuditEntries(filter: AuditFilter): PagedQuery<AuditEntry> {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: ['audit', 'list', filter],
    fetchPage: (cursor) => api.get('/audit', { query: { ...filter, cursor } }),
    // No event announces a new entry.
    staleTime: 0,
  });
}

export function useAuditEntry(id: string): UseQueryResult<AuditEntry> {
  const { api } = useSession();
  return useQuery({
    queryKey: getEntryKey(id),
    queryFn: () => api.get('/audit/{id}', { path: { id } }),
  });
}

/** Returns a function that caches a list's entry for its detail screen. */
export function useCacheAuditEntry(): (entry: AuditEntry) => void {
  const { queryClient } = useSession();
  return (entry) => queryClient.setQueryData(getEntryKey(entry.id), entry);
}
