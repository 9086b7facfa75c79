import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { unwrapResponse } from '@/services/api/client';
import { logbookQueryKey } from '@/services/logbook/queries';

import { useHasLogbook } from './useHasLogbook';

export interface InsightFilter {
  year?: number;
  species?: string;
}

export function useInsights(filter: InsightFilter) {
  const api = useApi();
  return useQuery({
    queryKey: [...logbookQueryKey, 'insights', filter],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/insights', { params: { query: filter }, signal })),
    enabled: useHasLogbook(),
    placeholderData: keepPreviousData,
    // Logbook entries are never evicted, so only the unfiltered report is kept.
    meta: { isPersisted: filter.year === undefined && filter.species === undefined },
  });
}
