import { createApiClient } from '@/services/api/client';

/** Asks the server to forget `token`, without waiting: signing out must work offline. */
export function revokeSession(apiUrl: string, token: string | null): void {
  if (!token) return;

  // The shared client would read the token after the session has changed.
  createApiClient({ baseUrl: apiUrl, getToken: () => token })
    .DELETE('/auth/session')
    // The phone discards the token either way, and the server expires it after 90 idle days.
    .catch(() => undefined);
}
