import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { noop, QueryClient, type Query, type QueryMeta } from '@tanstack/react-query';

import { createQueryStorage, serializeQuery } from './queryStorage';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
  }
}

/** Increment when a persisted response changes shape: older entries are then discarded. */
const CACHE_VERSION = '1';
const DEFAULT_STALE_TIME_MS = 30_000;

const isPersisted = (query: { meta?: QueryMeta }) => query.meta?.isPersisted !== false;

export function createQueryClient(getAccountId: () => string | null): QueryClient {
  const persister = experimental_createQueryPersister({
    storage: createQueryStorage(getAccountId),
    serialize: serializeQuery,
    prefix: 'query',
    buster: CACHE_VERSION,
    maxAge: Infinity,
    refetchOnRestore: 'always',
    filters: { predicate: isPersisted },
  });

  // Offline requests fail at once instead of pausing, so a screen shows its saved data or an error
  // with a retry button, and never an endless skeleton.
  const queryClient = new QueryClient({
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

  // The persister saves only fetched data. This adds `setQueryData`, such as an acknowledged trip.
  queryClient.getQueryCache().subscribe((event) => {
    const isManualUpdate = event.type === 'updated' && event.action.type === 'success' && event.action.manual;
    // A failed write costs only the offline copy, which the next fetch replaces.
    if (isManualUpdate && isPersisted(event.query)) persister.persistQuery(event.query as Query).catch(noop);
  });
  return queryClient;
}
