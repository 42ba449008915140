import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type PagedQuery, usePagedQuery } from '@/api/pagination';
import type { SearchResult, SearchResults } from '@/api/schema';
import { useSession } from '@/auth/session-context';

export type SearchGroup = keyof SearchResults;

/** Results are never kept: a record may be edited, deleted or closed to the user at any time. */
const UNCACHED = { gcTime: 0, meta: { isPersisted: false } };

export function useSearchResults(query: string): UseQueryResult<SearchResults> {
  const { api } = useSession();
  return useQuery({
    ...UNCACHED,
    queryKey: ['search', query],
    queryFn: ({ signal }) => api.get('/search', { query: { query }, signal }),
    placeholderData: keepPreviousData,
  });
}

export function useGroupResults(query: string, group: SearchGroup): PagedQuery<SearchResult> {
  const { api } = useSession();
  return usePagedQuery({
    ...UNCACHED,
    queryKey: ['search', query, group],
    fetchPage: (cursor) => api.get('/search/results', { query: { query, group, cursor } }),
  });
}
