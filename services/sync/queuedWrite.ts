export interface QueuedWrite<Payload = unknown> {
  /** Sent as the Idempotency-Key of every attempt. */
  id: string;
  kind: string;
  payload: Payload;
  recordId: string;
  dependencyIds: string[];
  fileUris: string[];
  sequence: number;
  /** The sequence of the earliest write that this one replaced; otherwise equal to `sequence`. */
  originalSequence: number;
  /** Why the write was refused, in the user's words; null while it is pending. */
  refusal: string | null;
}

export type SyncStatus = 'synced' | 'pending' | 'refused';

/** Returns the write that must leave the queue before `write` can be sent, if any. */
function findBlockingWrite(write: QueuedWrite, writes: readonly QueuedWrite[]) {
  return writes.find(
    (other) =>
      other !== write &&
      other.originalSequence < write.sequence &&
      (other.recordId === write.recordId || write.dependencyIds.includes(other.recordId)),
  );
}

export function findNextWrite(writes: readonly QueuedWrite[]) {
  return writes.find((write) => write.refusal === null && !findBlockingWrite(write, writes));
}

/** Reports whether `write` waits, directly or through other writes, for one that was refused. */
export function isBlockedByRefusal(write: QueuedWrite, writes: readonly QueuedWrite[]): boolean {
  const blockingWrite = findBlockingWrite(write, writes);
  if (!blockingWrite) return false;
  return blockingWrite.refusal !== null || isBlockedByRefusal(blockingWrite, writes);
}

export function isReplaced(write: QueuedWrite, writes: readonly QueuedWrite[]) {
  return writes.some(
    (other) =>
      other.recordId === write.recordId &&
      other.originalSequence <= write.sequence &&
      write.sequence < other.sequence,
  );
}

export function getSyncStatus(recordId: string, writes: readonly QueuedWrite[]): SyncStatus {
  const recordWrites = writes.filter((write) => write.recordId === recordId);
  if (recordWrites.length === 0) return 'synced';
  return recordWrites.some((write) => write.refusal !== null) ? 'refused' : 'pending';
}
