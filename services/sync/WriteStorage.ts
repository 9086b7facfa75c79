import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';

import type { QueuedWrite } from './queuedWrite';

export type KeyValueStorage = Pick<AsyncStorageStatic, 'getAllKeys' | 'getItem' | 'setItem' | 'removeItem'>;

export const UNREADABLE_KIND = 'unreadable';

const storedWriteSchema = z.object({
  id: z.string(),
  kind: z.string(),
  payload: z.unknown(),
  recordId: z.string(),
  dependencyIds: z.array(z.string()),
  fileUris: z.array(z.string()),
  sequence: z.number(),
  originalSequence: z.number(),
  refusal: z.nullable(z.string()),
});

/** Keeps one account's writes under one key each, so that a damaged entry cannot affect the others. */
export class WriteStorage {
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    accountId: string,
  ) {
    this.keyPrefix = `writeQueue:v1:${accountId}:`;
  }

  async readWrites(): Promise<QueuedWrite[]> {
    const keys = await this.storage.getAllKeys();
    const sequences = keys
      .filter((key) => key.startsWith(this.keyPrefix))
      .map((key) => Number(key.slice(this.keyPrefix.length)))
      .sort((first, second) => first - second);
    return Promise.all(sequences.map((sequence) => this.readWrite(sequence)));
  }

  /** An entry that cannot be read becomes a refused write, so that the user learns of it. */
  async readWrite(sequence: number): Promise<QueuedWrite> {
    const key = this.getKey(sequence);
    try {
      return storedWriteSchema.parse(JSON.parse((await this.storage.getItem(key)) ?? ''));
    } catch {
      return {
        id: key,
        kind: UNREADABLE_KIND,
        payload: null,
        recordId: key,
        dependencyIds: [],
        fileUris: [],
        sequence,
        originalSequence: sequence,
        refusal: 'Your phone could not read this change back from its storage.',
      };
    }
  }

  saveWrite(write: QueuedWrite) {
    return this.storage.setItem(this.getKey(write.sequence), JSON.stringify(write));
  }

  removeWrite(write: QueuedWrite) {
    return this.storage.removeItem(this.getKey(write.sequence));
  }

  private getKey(sequence: number) {
    return `${this.keyPrefix}${sequence}`;
  }
}
