import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

const MAXIMUM_COUNT = 8;
/** Kept in the session's persisted cache, so they are per workspace and end with sign-out. */
const QUERY_KEY = ['recent_searches'];

type RecentSearches = {
  queries: string[];
  addQuery: (query: string) => void;
  clearQueries: () => void;
};

export function useRecentSearches(): RecentSearches {
  const queryClient = useQueryClient();
  const queries = useQuery<string[]>({ queryKey: QUERY_KEY, queryFn: skipToken }).data ?? [];
  return {
    queries,
    addQuery: (query) =>
      queryClient.setQueryData(
        QUERY_KEY,
        [...new Set([query, ...queries])].slice(0, MAXIMUM_COUNT),
      ),
    clearQueries: () => queryClient.setQueryData(QUERY_KEY, []),
  };
}
