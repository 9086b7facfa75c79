import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useEffect, useMemo } from 'react';

import { useApi } from '@/hooks/useApi';
import { useAdapters } from '@/services/adapters/AdaptersContext';
import { createWriteSender } from '@/services/sync/writeDefinitions';
import { WriteQueue } from '@/services/sync/WriteQueue';
import { WriteQueueContext } from '@/services/sync/WriteQueueContext';
import { WriteStorage } from '@/services/sync/WriteStorage';
import { useSessionStore } from '@/store/session';

/** Provides the current account's write queue, and runs it while there is a session token. */
export function WriteQueueProvider({ children }: { children: ReactNode }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { fileStorage } = useAdapters();
  const accountId = useSessionStore((session) => session.accountId);
  const token = useSessionStore((session) => session.token);

  const queue = useMemo(
    () =>
      new WriteQueue({
        storage: new WriteStorage(AsyncStorage, accountId ?? 'guest'),
        createId: randomUUID,
        deleteFile: fileStorage.deleteFile,
      }),
    [accountId, fileStorage],
  );

  useEffect(() => {
    if (token) queue.start(createWriteSender({ api, queryClient, fileStorage }));
    // Without a token this only loads the stored writes.
    else void queue.flush();

    const flushIfTrue = (value: boolean) => {
      if (value) void queue.flush();
    };
    const unsubscribeFromNetwork = onlineManager.subscribe(flushIfTrue);
    const unsubscribeFromFocus = focusManager.subscribe(flushIfTrue);
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
      queue.stop();
    };
  }, [queue, token, api, queryClient, fileStorage]);

  return <WriteQueueContext value={queue}>{children}</WriteQueueContext>;
}
