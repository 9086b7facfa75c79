import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';

import { useApi } from '@/hooks/useApi';
import { useAdapters } from '@/services/adapters/AdaptersContext';
import { unwrapResponse } from '@/services/api/client';
import type { Session, SignInCodeInput, SignInTokenInput } from '@/services/api/schema';
import { revokeSession } from '@/services/session/revokeSession';
import { startSession, useSessionStore } from '@/store/session';

export function useRequestSignInLink() {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) => unwrapResponse(api.POST('/auth/link', { body: { email } })),
  });
}

/** Exchanges a link's token or a mailed code for a session, which replaces any current one. */
export function useVerifySignIn() {
  const api = useApi();
  const { apiUrl } = useAdapters();
  return useMutation({
    mutationFn: (body: SignInTokenInput | SignInCodeInput) =>
      unwrapResponse('token' in body ? api.POST('/auth/verify', { body }) : api.POST('/auth/code', { body })),
    onSuccess(session) {
      revokeSession(apiUrl, useSessionStore.getState().token);
      startSession(session);
    },
  });
}

/** Returns a function that closes all sign-in screens, revealing the screen that opened them. */
export function useCloseSignIn() {
  const navigation = useNavigation();
  return useCallback(() => {
    const rootStack = navigation.getParent();
    if (rootStack?.canGoBack()) rootStack.goBack();
    else router.replace('/');
  }, [navigation]);
}

/** Returns a function that leaves sign-in after success. A new user chooses a name first. */
export function useFinishSignIn() {
  const closeSignIn = useCloseSignIn();
  return useCallback(
    ({ isNewUser }: Session) => (isNewUser ? router.replace('/sign-in/name') : closeSignIn()),
    [closeSignIn],
  );
}
