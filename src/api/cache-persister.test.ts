import { dehydrate, QueryClient } from '@tanstack/react-query';

import { serializeWithinLimit } from './cache-persister';

test('the oldest queries are dropped when the cache exceeds its byte limit', () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(['old'], '倉'.repeat(1000), { updatedAt: 1 });
  queryClient.setQueryData(['new'], '倉'.repeat(1000), { updatedAt: 2 });
  const serialized = serializeWithinLimit(
    { timestamp: 0, buster: '', clientState: dehydrate(queryClient) },
    4000,
  );
  expect(JSON.parse(serialized).clientState.queries).toMatchObject([{ queryKey: ['new'] }]);
});
