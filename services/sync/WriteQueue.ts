import { createStore } from 'zustand/vanilla';

import { ApiError, getErrorMessage } from '@/services/api/ApiError';

import { findNextWrite, isReplaced, type QueuedWrite } from './queuedWrite';
import { getFailureAction, getRetryDelayMs } from './retryPolicy';
import type { WriteDefinition } from './writeDefinition';
import { UNREADABLE_KIND, type WriteStorage } from './WriteStorage';

const STORAGE_FAILURE_MESSAGE = 'Your phone could not save this. Free up some storage and try again.';

export type SendWrite = (write: QueuedWrite, signal: AbortSignal) => Promise<void>;

export interface WriteQueueState {
  /** Every unsent write, oldest first. */
  writes: readonly QueuedWrite[];
  isLoaded: boolean;
  /** Consecutive attempts that ended in a network or server error. */
  failureCount: number;
}

interface WriteQueueOptions {
  storage: WriteStorage;
  createId: () => string;
  deleteFile: (uri: string) => Promise<void>;
}

interface Session {
  sendWrite: SendWrite;
  controller: AbortController;
}

/** One account's unsent writes: persisted first, then sent one at a time. See docs/sync.md. */
export class WriteQueue {
  readonly store = createStore<WriteQueueState>(() => ({ writes: [], isLoaded: false, failureCount: 0 }));

  private readonly storage;
  private readonly createId;
  private readonly deleteFile;
  private session: Session | null = null;
  private nextSequence = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private lastOperation: Promise<unknown> = Promise.resolve();
  private lastFlush: Promise<void> = Promise.resolve();
  private isFlushWaiting = false;

  constructor({ storage, createId, deleteFile }: WriteQueueOptions) {
    this.storage = storage;
    this.createId = createId;
    this.deleteFile = deleteFile;
  }

  get writes() {
    return this.store.getState().writes;
  }

  /** Sends writes until `stop` is called or the server answers 401. */
  start(sendWrite: SendWrite) {
    this.stop();
    this.session = { sendWrite, controller: new AbortController() };
    void this.flush();
  }

  stop() {
    this.session?.controller.abort();
    this.session = null;
    clearTimeout(this.retryTimer);
  }

  /** Resolves once the write is on disk. It replaces a refused write of its record and those after it. */
  async enqueue<Payload>(definition: WriteDefinition<Payload>, payload: Payload) {
    try {
      await this.runExclusively(async () => {
        const write = this.createWrite(definition, payload);
        await this.storage.saveWrite(write);
        await this.setWrites([...this.writes, write]);
      });
    } catch {
      // Screens show a failed save the same way whether the phone or the server refused it.
      throw new ApiError({ status: 0, code: 'unavailable', detail: STORAGE_FAILURE_MESSAGE });
    }
    void this.flush();
  }

  async retry(write: QueuedWrite) {
    await this.runExclusively(async () => {
      const retriedWrite =
        write.kind === UNREADABLE_KIND
          ? await this.storage.readWrite(write.sequence)
          : { ...write, refusal: null };
      await this.updateWrite(retriedWrite);
    });
    await this.flush();
  }

  async discard(write: QueuedWrite) {
    await this.runExclusively(async () => {
      // Unlike after an acknowledgement, a failure matters here: the write would be sent after a restart.
      await this.storage.removeWrite(write);
      await this.removeWrite(write);
    });
    void this.flush();
  }

  /** Deletes every write and its files. */
  clear() {
    return this.runExclusively(() => this.setWrites([]));
  }

  /** Sends what can be sent now, without waiting for the backoff. Never rejects. */
  flush() {
    // Calls made before an attempt sends anything share that attempt.
    if (!this.isFlushWaiting) this.lastFlush = this.lastFlush.then(() => this.sendWrites());
    this.isFlushWaiting = true;
    return this.lastFlush;
  }

  private async sendWrites() {
    clearTimeout(this.retryTimer);
    try {
      // Waits for the stored writes to load and for any write that is being saved.
      await this.runExclusively(() => Promise.resolve()).finally(() => (this.isFlushWaiting = false));
      while (this.session) {
        const write = findNextWrite(this.writes);
        if (!write) break;
        await this.sendWrite(write, this.session);
        this.store.setState({ failureCount: 0 });
      }
    } catch {
      const failureCount = this.store.getState().failureCount + 1;
      this.store.setState({ failureCount });
      if (this.session) this.retryTimer = setTimeout(() => void this.flush(), getRetryDelayMs(failureCount));
    }
  }

  /** Rejects only when the write should be retried after a delay. */
  private async sendWrite(write: QueuedWrite, { sendWrite, controller }: Session) {
    try {
      await sendWrite(write, controller.signal);
    } catch (error) {
      if (controller.signal.aborted) return;
      switch (getFailureAction(error)) {
        case 'retry':
          throw error;
        case 'pause':
          this.stop();
          return;
        case 'refuse':
          await this.runExclusively(() => this.updateWrite({ ...write, refusal: getErrorMessage(error) }));
          return;
      }
    }
    await this.runExclusively(() => this.removeWrite(write));
  }

  private createWrite<Payload>(definition: WriteDefinition<Payload>, payload: Payload): QueuedWrite {
    const recordId = definition.getRecordId(payload);
    const refusedWrite = this.writes.find((write) => write.recordId === recordId && write.refusal !== null);
    const sequence = this.nextSequence++;
    return {
      id: this.createId(),
      kind: definition.kind,
      payload,
      recordId,
      dependencyIds: definition.getDependencyIds?.(payload) ?? [],
      fileUris: definition.getFileUris?.(payload) ?? [],
      sequence,
      originalSequence: refusedWrite?.originalSequence ?? sequence,
      refusal: null,
    };
  }

  private async updateWrite(updatedWrite: QueuedWrite) {
    const isOutdated = (write: QueuedWrite) => write.sequence === updatedWrite.sequence;
    // The write may have been discarded meanwhile, and a placeholder must not overwrite an unreadable entry.
    if (!this.writes.some(isOutdated) || updatedWrite.kind === UNREADABLE_KIND) return;
    this.store.setState({ writes: this.writes.map((write) => (isOutdated(write) ? updatedWrite : write)) });
    // Only `refusal` changes, and after a restart the server repeats its answer, so a failure is harmless.
    await this.storage.saveWrite(updatedWrite).catch(() => undefined);
  }

  private removeWrite({ sequence }: QueuedWrite) {
    return this.setWrites(this.writes.filter((write) => write.sequence !== sequence));
  }

  /** Publishes `candidates` without the replaced ones, then deletes the entries and files that are left over. */
  private async setWrites(candidates: readonly QueuedWrite[]) {
    const writes = candidates.filter((write) => !isReplaced(write, candidates));
    const removedWrites = [...new Set([...this.writes, ...candidates])].filter(
      (write) => !writes.includes(write),
    );
    this.store.setState({ writes });

    const usedUris = new Set(writes.flatMap((write) => write.fileUris));
    const unusedUris = removedWrites.flatMap((write) => write.fileUris).filter((uri) => !usedUris.has(uri));
    // An entry that cannot be removed is replayed after a restart, which its Idempotency-Key makes harmless.
    await Promise.allSettled(removedWrites.map((write) => this.storage.removeWrite(write)));
    await Promise.allSettled(unusedUris.map((uri) => this.deleteFile(uri)));
  }

  /** Runs `operation` after the stored writes are loaded and every earlier operation has ended. */
  private runExclusively(operation: () => Promise<void>) {
    const result = this.lastOperation.then(() => this.loadWrites()).then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  private async loadWrites() {
    if (this.store.getState().isLoaded) return;
    const writes = await this.storage.readWrites();
    this.nextSequence = (writes.at(-1)?.sequence ?? 0) + 1;
    if (writes.length > 0) await this.setWrites(writes);
    this.store.setState({ isLoaded: true });
  }
}
