import { useStore } from 'zustand';

import { useSession } from '@/hooks/account/useSession';
import { useIsOnline } from '@/hooks/useIsOnline';

import { useWriteQueue } from './useWriteQueue';

/** Every unsent write, pending or refused, oldest first. */
export function useQueuedWrites() {
  return useStore(useWriteQueue().store, (state) => state.writes);
}

export function useUnsentWriteCount() {
  return useStore(useWriteQueue().store, (state) => state.writes.length);
}

/** Whether pending writes are held up, as opposed to being on their way. */
export function useIsSyncDelayed() {
  const isOnline = useIsOnline();
  const { isSignedIn } = useSession();
  const hasFailed = useStore(useWriteQueue().store, (state) => state.failureCount > 0);
  return !isOnline || !isSignedIn || hasFailed;
}
