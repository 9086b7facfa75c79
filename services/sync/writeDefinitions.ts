import { deleteSpotWrite, saveSpotWrite } from '@/services/logbook/spotWrites';
import { deleteTripWrite, saveTripWrite } from '@/services/logbook/tripWrites';
import { scoringWrite } from '@/services/tournaments/scoringWrite';

import type { QueuedWrite } from './queuedWrite';
import type { WriteContext, WriteDefinition } from './writeDefinition';
import type { SendWrite } from './WriteQueue';

/** Every kind of write that the queue can find in storage after a restart. */
const writeDefinitions: WriteDefinition[] = [
  saveTripWrite,
  deleteTripWrite,
  saveSpotWrite,
  deleteSpotWrite,
  scoringWrite,
];

export function findWriteDefinition(kind: string) {
  return writeDefinitions.find((definition) => definition.kind === kind);
}

export function createWriteSender(context: Omit<WriteContext, 'idempotencyKey' | 'signal'>): SendWrite {
  return async (write, signal) => {
    const definition = findWriteDefinition(write.kind);
    if (!definition) throw new Error(`write kind "${write.kind}" has no definition`);
    await definition.send(write.payload, { ...context, idempotencyKey: write.id, signal });
  };
}

export function describeWrite({ kind, payload }: QueuedWrite) {
  return (
    findWriteDefinition(kind)?.describe(payload) ?? {
      title: 'Unreadable change',
      subtitle: 'Saved on this phone',
    }
  );
}
