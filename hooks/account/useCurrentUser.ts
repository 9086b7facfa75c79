import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useApi } from '@/hooks/useApi';
import { unwrapResponse } from '@/services/api/client';
import { setSessionUser, useSessionStore } from '@/store/session';

export const currentUserQueryKey = ['currentUser'];

/** Copies the server's view of the account into the session. Screens read it with `useSession`. */
export function useCurrentUserQuery() {
  const api = useApi();
  const isSignedIn = useSessionStore((state) => state.token !== null);

  return useQuery({
    queryKey: currentUserQueryKey,
    enabled: isSignedIn,
    meta: { isPersisted: false },
    queryFn: async ({ signal }) => {
      const previousUser = useSessionStore.getState().user;
      const user = await unwrapResponse(api.GET('/me', { signal }));
      // A purchase or an edit that finished during this request is newer than its response.
      if (useSessionStore.getState().user === previousUser) setSessionUser(user);
      return user;
    },
  });
}

export function useRefreshUser() {
  const queryClient = useQueryClient();
  return useCallback(() => queryClient.invalidateQueries({ queryKey: currentUserQueryKey }), [queryClient]);
}
