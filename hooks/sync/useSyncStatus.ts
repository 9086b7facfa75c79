import { useStore } from 'zustand';

import { getSyncStatus } from '@/services/sync/queuedWrite';

import { useWriteQueue } from './useWriteQueue';

export function useSyncStatus(recordId: string) {
  return useStore(useWriteQueue().store, (state) => getSyncStatus(recordId, state.writes));
}
