import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';

import { createQueryStorage } from './queryStorage';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
  }
}

/** Increment when a persisted response changes shape: older entries are then discarded. */
const CACHE_VERSION = '1';
const DEFAULT_STALE_TIME_MS = 30_000;

export function createQueryClient(getAccountId: () => string | null): QueryClient {
  const persister = experimental_createQueryPersister({
    storage: createQueryStorage(getAccountId),
    prefix: 'query',
    buster: CACHE_VERSION,
    maxAge: Infinity,
    refetchOnRestore: 'always',
    filters: { predicate: (query) => query.meta?.isPersisted !== false },
  });

  // Offline requests fail at once instead of pausing, so a screen shows its saved data or an error
  // with a retry button, and never an endless skeleton.
  return new QueryClient({
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: DEFAULT_STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
