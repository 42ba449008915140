import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Applies an event to a cached query. The query is fetched again when `update` returns undefined,
 * when it was already outdated, or when a fetch that may predate the event was under way.
 */
export async function patchQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data | undefined) => Data | undefined,
): Promise<void> {
  const state = queryClient.getQueryState(queryKey);
  const wasOutdated = state && (state.isInvalidated || state.fetchStatus !== 'idle');
  await queryClient.cancelQueries({ queryKey });
  const data = queryClient.setQueryData<Data>(queryKey, update);
  if (wasOutdated || data === undefined) void queryClient.invalidateQueries({ queryKey });
}
