import { useEffect } from 'react';

import { useAdapters } from '@/services/adapters/AdaptersContext';
import type { SecureStorage } from '@/services/adapters/secureStorage';
import { SESSION_STORAGE_KEY } from '@/services/session/sessionStorageKey';
import { restoreSession, type SavedSession, useSessionStore } from '@/store/session';

/** Restores the session from secure storage and saves each later change. Returns true once restored. */
export function useSavedSession(): boolean {
  const { secureStorage } = useAdapters();
  const isRestored = useSessionStore((state) => state.status === 'ready');

  useEffect(() => {
    if (isRestored) {
      return useSessionStore.subscribe((session) => {
        void saveSession(secureStorage, session);
      });
    }
    void readSession(secureStorage).then(restoreSession);
  }, [isRestored, secureStorage]);

  return isRestored;
}

async function readSession(storage: SecureStorage): Promise<SavedSession | null> {
  try {
    return JSON.parse((await storage.getItem(SESSION_STORAGE_KEY)) ?? 'null') as SavedSession | null;
  } catch {
    // The entry is unreadable after Android restores a backup without its key. Start as a guest.
    return null;
  }
}

function saveSession(storage: SecureStorage, { token, user, accountId }: SavedSession) {
  return accountId
    ? storage.setItem(SESSION_STORAGE_KEY, JSON.stringify({ token, user, accountId }))
    : storage.removeItem(SESSION_STORAGE_KEY);
}
