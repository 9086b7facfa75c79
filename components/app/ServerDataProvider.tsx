import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { useAdapters } from '@/services/adapters/AdaptersContext';
import { ApiContext } from '@/services/api/ApiContext';
import { createApiClient } from '@/services/api/client';
import { subscribeToDeviceState } from '@/services/query/deviceState';
import { createQueryClient } from '@/services/query/queryClient';
import { evictOldestQueries } from '@/services/query/queryStorage';

/** Provides the API client and the query cache. */
export function ServerDataProvider({ children }: { children: ReactNode }) {
  const { apiUrl } = useAdapters();
  const [api] = useState(() => createApiClient({ baseUrl: apiUrl, getToken: () => null }));
  const [queryClient] = useState(() => createQueryClient(() => null));

  useEffect(() => subscribeToDeviceState(apiUrl), [apiUrl]);
  useEffect(() => {
    void evictOldestQueries();
  }, []);

  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}
