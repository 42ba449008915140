import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Report, ReportId } from '@/api/schema';
import { useSession } from '@/auth/session-context';

export function useReport(id: ReportId, days: number): UseQueryResult<Report> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['report', id, days],
    queryFn: () => api.get('/reports/{id}', { path: { id }, query: { days } }),
    placeholderData: keepPreviousData,
    // No event announces a change to a report.
    staleTime: 0,
  });
}
