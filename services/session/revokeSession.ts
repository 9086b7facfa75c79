import { createApiClient } from '@/services/api/client';
import { useSessionStore } from '@/store/session';

/** Asks the server to forget the current token, without waiting: signing out must work offline. */
export function revokeSession(apiUrl: string): void {
  const { token } = useSessionStore.getState();
  if (!token) return;

  // The shared client would read the token after the session has changed.
  createApiClient({ baseUrl: apiUrl, getToken: () => token })
    .DELETE('/auth/session')
    // The phone discards the token either way, and the server expires it after 90 idle days.
    .catch(() => undefined);
}
