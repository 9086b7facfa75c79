import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { useWriteQueue } from '@/hooks/sync/useWriteQueue';
import { useApi } from '@/hooks/useApi';
import { useAdapters } from '@/services/adapters/AdaptersContext';
import { unwrapResponse } from '@/services/api/client';
import { revokeSession } from '@/services/session/revokeSession';
import { deleteAccountDrafts } from '@/services/tripLogger/draftStorage';
import { endSession, useSessionStore } from '@/store/session';

/** Returns a function that ends the session and removes the account's writes, drafts, cache and photos. */
function useClearAccount() {
  const writeQueue = useWriteQueue();
  const { fileStorage } = useAdapters();

  return async () => {
    const { accountId } = useSessionStore.getState();
    if (!accountId) return;
    try {
      await writeQueue.clear();
    } finally {
      // A storage failure must not leave the user signed in.
      endSession();
    }
    await deleteAccountDrafts(fileStorage, accountId);
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.includes(accountId)));
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  };
}

export function useSignOut() {
  const { apiUrl } = useAdapters();
  const clearAccount = useClearAccount();
  return useMutation({
    mutationFn() {
      revokeSession(apiUrl, useSessionStore.getState().token);
      return clearAccount();
    },
  });
}

export function useDeleteAccount({ onDeleted }: { onDeleted: () => void }) {
  const api = useApi();
  const clearAccount = useClearAccount();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/me')),
    onSuccess() {
      onDeleted();
      return clearAccount();
    },
  });
}
