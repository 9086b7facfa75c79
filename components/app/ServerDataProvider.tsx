import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { WriteQueueProvider } from '@/components/sync/WriteQueueProvider';
import { currentUserQueryKey } from '@/hooks/account/useCurrentUser';
import { useAdapters } from '@/services/adapters/AdaptersContext';
import { ApiContext } from '@/services/api/ApiContext';
import { createApiClient } from '@/services/api/client';
import { subscribeToDeviceState } from '@/services/query/deviceState';
import { createQueryClient } from '@/services/query/queryClient';
import { evictOldestQueries } from '@/services/query/queryStorage';
import { subscribeToAccountChanges } from '@/store/accountCache';
import { expireSession, useSessionStore } from '@/store/session';

function createSessionApiClient(baseUrl: string, queryClient: QueryClient) {
  return createApiClient({
    baseUrl,
    getToken: () => useSessionStore.getState().token,
    onUnauthenticated() {
      expireSession();
      router.navigate('/sign-in');
    },
    onProRequired(request) {
      void queryClient.invalidateQueries({ queryKey: currentUserQueryKey });
      // The write queue sends at any time, and shows a refusal on the Sync screen instead.
      const isQueuedWrite = request.headers.has('Idempotency-Key');
      if (!isQueuedWrite) router.navigate('/upgrade');
    },
  });
}

/** Provides the API client and the query cache, both bound to the current session. */
export function ServerDataProvider({ children }: { children: ReactNode }) {
  const { apiUrl } = useAdapters();
  const [queryClient] = useState(() => createQueryClient(() => useSessionStore.getState().accountId));
  const [api] = useState(() => createSessionApiClient(apiUrl, queryClient));

  useEffect(() => subscribeToDeviceState(apiUrl), [apiUrl]);
  useEffect(() => subscribeToAccountChanges(queryClient), [queryClient]);
  useEffect(() => {
    void evictOldestQueries();
  }, []);

  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>
        <WriteQueueProvider>{children}</WriteQueueProvider>
      </QueryClientProvider>
    </ApiContext>
  );
}
