import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type PagedQuery, usePagedQuery } from '@/api/pagination';
import type { AccountSecurity, SignedInDevice } from '@/api/schema';
import { useSession } from '@/auth/session-context';

export const SECURITY_QUERY_KEY = ['user', 'security'];
export const DEVICES_QUERY_KEY = ['session', 'devices'];

export function useAccountSecurity(): UseQueryResult<AccountSecurity> {
  const { api } = useSession();
  return useQuery({
    queryKey: SECURITY_QUERY_KEY,
    queryFn: () => api.get('/account/security'),
    staleTime: 0,
  });
}

export function useDevices(): PagedQuery<SignedInDevice> {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: DEVICES_QUERY_KEY,
    fetchPage: (cursor) => api.get('/account/devices', { query: { cursor } }),
    staleTime: 0,
  });
}
