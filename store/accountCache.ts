import type { QueryClient } from '@tanstack/react-query';

import { clearPersistedQueries } from '@/services/query/queryStorage';

import { useSessionStore } from './session';

/** Keeps one account's server data from ever showing under another. Returns the unsubscribe function. */
export function subscribeToAccountChanges(queryClient: QueryClient): () => void {
  return useSessionStore.subscribe((session, previous) => {
    if (session.accountId !== previous.accountId) {
      void queryClient.resetQueries();
      if (previous.accountId) void clearPersistedQueries(previous.accountId);
    } else if (session.user && session.user.isPro !== previous.user?.isPro) {
      // After a purchase, a lapse or a renewed session, the server answers the same requests differently.
      void queryClient.invalidateQueries();
    }
  });
}
