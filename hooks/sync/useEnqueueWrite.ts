import { useMutation } from '@tanstack/react-query';

import type { WriteDefinition } from '@/services/sync/writeDefinition';

import { useWriteQueue } from './useWriteQueue';

/** The mutation succeeds once the write is on the phone's disk, with or without a connection. */
export function useEnqueueWrite<Payload>(definition: WriteDefinition<Payload>) {
  const queue = useWriteQueue();
  return useMutation({ mutationFn: (payload: Payload) => queue.enqueue(definition, payload) });
}
