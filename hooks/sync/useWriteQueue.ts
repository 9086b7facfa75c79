import { use } from 'react';

import { WriteQueueContext } from '@/services/sync/WriteQueueContext';

export function useWriteQueue() {
  const queue = use(WriteQueueContext);
  if (!queue) throw new Error('useWriteQueue was called outside WriteQueueProvider');
  return queue;
}
