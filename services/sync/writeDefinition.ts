import type { QueryClient } from '@tanstack/react-query';
import type { Href } from 'expo-router';

import type { FileStorage } from '@/services/adapters/fileStorage';
import type { ApiClient } from '@/services/api/client';

import type { QueuedWrite } from './queuedWrite';

export interface WriteContext {
  api: ApiClient;
  queryClient: QueryClient;
  fileStorage: FileStorage;
  idempotencyKey: string;
  /** Aborted when the session ends, so that no later request carries another account's token. */
  signal: AbortSignal;
}

/** One kind of write. `Payload` is stored as JSON and must hold the whole state of its record. */
export interface WriteDefinition<Payload = unknown> {
  /** Stored with each write, so it must not change between app versions. */
  kind: string;
  getRecordId(payload: Payload): string;
  /** Records whose earlier writes must be acknowledged first. */
  getDependencyIds?(payload: Payload): string[];
  /** Files to delete once no queued write refers to them. */
  getFileUris?(payload: Payload): string[];
  describe(payload: Payload): { title: string; subtitle: string };
  /** The screen on which the user can correct a refused write. */
  getFixRoute?(payload: Payload): Href;
  /** Sends the write and updates the query cache; the write stays overlaid until this resolves. */
  send(payload: Payload, context: WriteContext): Promise<void>;
}

export function defineWrite<Payload>(definition: WriteDefinition<Payload>) {
  return definition;
}

export function isWriteOf<Payload>(
  definition: WriteDefinition<Payload>,
  write: QueuedWrite,
): write is QueuedWrite<Payload> {
  return write.kind === definition.kind;
}
