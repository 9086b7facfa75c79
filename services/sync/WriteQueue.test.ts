import { ApiError, createNetworkError } from '@/services/api/ApiError';
import { MemoryStorage } from '@/test/MemoryStorage';

import { isBlockedByRefusal, type QueuedWrite } from './queuedWrite';
import { defineWrite } from './writeDefinition';
import { WriteQueue } from './WriteQueue';
import { WriteStorage } from './WriteStorage';

interface Note {
  text: string;
  /** Defaults to `text`. */
  recordId?: string;
  parentId?: string;
  fileUri?: string;
}

const noteWrite = defineWrite<Note>({
  kind: 'note',
  getRecordId: (note) => note.recordId ?? note.text,
  getDependencyIds: (note) => (note.parentId ? [note.parentId] : []),
  getFileUris: (note) => (note.fileUri ? [note.fileUri] : []),
  describe: (note) => ({ title: note.text, subtitle: '' }),
  send: () => Promise.resolve(),
});

const sendWrite = jest.fn<Promise<void>, [QueuedWrite, AbortSignal]>();
const deleteFile = jest.fn(() => Promise.resolve());
let storage: MemoryStorage;
let queue: WriteQueue;

const createError = (status: number) =>
  new ApiError({ status, code: 'invalid', detail: `Refused with ${status}.` });
const getText = (write: QueuedWrite) => (write.payload as Note).text;
const getSentTexts = () => sendWrite.mock.calls.map(([write]) => getText(write));

function getFirstWrite() {
  const [write] = queue.writes;
  if (!write) throw new Error('expected a queued write');
  return write;
}

function createQueue(accountId = 'dana') {
  return new WriteQueue({
    storage: new WriteStorage(storage, accountId),
    createId: () => crypto.randomUUID(),
    deleteFile,
  });
}

async function enqueueNotes(...notes: Note[]) {
  for (const note of notes) await queue.enqueue(noteWrite, note);
}

async function startQueue() {
  queue.start(sendWrite);
  await queue.flush();
}

async function restartApp() {
  queue.stop();
  queue = createQueue();
  await queue.flush();
}

beforeEach(() => {
  jest.useFakeTimers();
  sendWrite.mockReset().mockResolvedValue();
  deleteFile.mockClear();
  storage = new MemoryStorage();
  queue = createQueue();
});

afterEach(() => {
  queue.stop();
  jest.useRealTimers();
});

describe('sending', () => {
  test('keeps the order of more than ten writes across a restart', async () => {
    const expectedTexts = Array.from({ length: 12 }, (_, index) => `note ${index}`);
    await enqueueNotes(...expectedTexts.map((text) => ({ text })));

    await restartApp();
    await startQueue();

    expect(getSentTexts()).toEqual(expectedTexts);
  });

  test('removes an acknowledged write from storage', async () => {
    await enqueueNotes({ text: 'a' });

    await startQueue();

    expect(storage.entries.size).toBe(0);
  });

  test('does not send the writes of another account', async () => {
    await enqueueNotes({ text: 'a' });

    queue = createQueue('lee');
    await startQueue();

    expect(sendWrite).not.toHaveBeenCalled();
  });

  test('repeats the idempotency key after a lost response and a restart', async () => {
    await enqueueNotes({ text: 'a' });
    sendWrite.mockRejectedValueOnce(createNetworkError());
    await startQueue();

    await restartApp();
    await startQueue();

    const [firstId, secondId] = sendWrite.mock.calls.map(([write]) => write.id);
    expect(secondId).toBe(firstId);
  });

  test.each([0, 408, 429, 500, 503])('retries status %i before it sends the next write', async (status) => {
    await enqueueNotes({ text: 'a' }, { text: 'b' });
    sendWrite.mockRejectedValueOnce(createError(status));
    await startQueue();
    expect(getSentTexts()).toEqual(['a']);

    await jest.advanceTimersByTimeAsync(1_000);

    expect(getSentTexts()).toEqual(['a', 'a', 'b']);
  });

  test('still retries after a day, about once a minute', async () => {
    await enqueueNotes({ text: 'a' });
    sendWrite.mockRejectedValue(createNetworkError());
    await startQueue();
    await jest.advanceTimersByTimeAsync(24 * 3_600_000);
    sendWrite.mockClear();

    await jest.advanceTimersByTimeAsync(600_000);

    expect(sendWrite.mock.calls.length).toBeGreaterThanOrEqual(10);
    expect(sendWrite.mock.calls.length).toBeLessThanOrEqual(21);
  });

  test('pauses after a 401 until the next session', async () => {
    await enqueueNotes({ text: 'a' });
    sendWrite.mockRejectedValueOnce(
      new ApiError({ status: 401, code: 'unauthenticated', detail: 'Sign in again.' }),
    );
    await startQueue();
    await enqueueNotes({ text: 'b' });
    await jest.advanceTimersByTimeAsync(600_000);
    expect(getSentTexts()).toEqual(['a']);

    await startQueue();

    expect(getSentTexts()).toEqual(['a', 'a', 'b']);
  });

  test('keeps a write pending when its session ends during the request', async () => {
    await enqueueNotes({ text: 'a' });
    sendWrite.mockImplementationOnce(() => {
      queue.stop();
      return Promise.reject(createError(422));
    });

    await startQueue();

    expect(getFirstWrite().refusal).toBeNull();
  });
});

describe('a refused write', () => {
  beforeEach(async () => {
    await enqueueNotes(
      { text: 'entrant', fileUri: 'file:///old.jpg' },
      { text: 'entrant renamed', recordId: 'entrant' },
      { text: 'weigh', parentId: 'entrant' },
      { text: 'unrelated' },
    );
    sendWrite.mockRejectedValueOnce(createError(422));
    await startQueue();
  });

  test('keeps its reason across a restart', async () => {
    await restartApp();

    expect(getFirstWrite().refusal).toBe('Refused with 422.');
  });

  test('blocks only the writes that depend on it', () => {
    const blockedWrites = queue.writes.filter((write) => isBlockedByRefusal(write, queue.writes));

    expect(getSentTexts()).toEqual(['entrant', 'unrelated']);
    expect(blockedWrites.map(getText)).toEqual(['entrant renamed', 'weigh']);
  });

  test('is sent before its dependents when retried', async () => {
    sendWrite.mockClear();

    await queue.retry(getFirstWrite());

    expect(getSentTexts()).toEqual(['entrant', 'entrant renamed', 'weigh']);
  });

  test('is replaced by a fix, which is sent before the dependents', async () => {
    sendWrite.mockClear();

    await enqueueNotes({ text: 'entrant fixed', recordId: 'entrant' });
    await queue.flush();

    expect(getSentTexts()).toEqual(['entrant fixed', 'weigh']);
  });

  test('stays replaced when the app is killed before its entry is removed', async () => {
    queue.stop();
    jest.spyOn(storage, 'removeItem').mockRejectedValue(new Error('killed'));
    await enqueueNotes({ text: 'entrant fixed', recordId: 'entrant' });

    await restartApp();

    expect(queue.writes.map(getText)).toEqual(['weigh', 'entrant fixed']);
  });

  test('releases its dependents when discarded', async () => {
    sendWrite.mockClear();

    await queue.discard(getFirstWrite());
    await queue.flush();

    expect(getSentTexts()).toEqual(['entrant renamed', 'weigh']);
  });

  test('keeps its file until it is discarded', async () => {
    expect(deleteFile).not.toHaveBeenCalled();

    await queue.discard(getFirstWrite());

    expect(deleteFile).toHaveBeenCalledWith('file:///old.jpg');
  });
});

describe('files', () => {
  test('a file is kept while a later write refers to it', async () => {
    await enqueueNotes({ text: 'a', fileUri: 'file:///1.jpg' }, { text: 'b', fileUri: 'file:///1.jpg' });
    sendWrite.mockResolvedValueOnce().mockRejectedValueOnce(createNetworkError());

    await startQueue();

    expect(deleteFile).not.toHaveBeenCalled();
  });

  test('clearing the queue deletes its entries and files', async () => {
    await enqueueNotes({ text: 'a', fileUri: 'file:///1.jpg' });

    await queue.clear();

    expect(storage.entries.size).toBe(0);
    expect(deleteFile).toHaveBeenCalledWith('file:///1.jpg');
  });
});

describe('storage faults', () => {
  test('full storage rejects the write and sends nothing', async () => {
    await startQueue();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));

    await expect(enqueueNotes({ text: 'a' })).rejects.toThrow('Free up some storage');
    await queue.flush();

    expect(sendWrite).not.toHaveBeenCalled();
  });

  test('full storage does not stop earlier writes from being refused or sent', async () => {
    await enqueueNotes({ text: 'a' }, { text: 'b' });
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));
    sendWrite.mockRejectedValueOnce(createError(422));

    await startQueue();

    expect(queue.writes).toMatchObject([{ payload: { text: 'a' }, refusal: 'Refused with 422.' }]);
  });

  test.each(['{"id":"cut off', '{"kind":7}', ''])(
    'the entry %j is shown as refused and the rest are sent',
    async (value) => {
      await enqueueNotes({ text: 'a' }, { text: 'b' });
      storage.entries.set('writeQueue:v1:dana:1', value);

      await restartApp();
      await startQueue();

      expect(getSentTexts()).toEqual(['b']);
      expect(getFirstWrite().refusal).toContain('could not read');
    },
  );

  test('retrying an entry that failed to read once sends it', async () => {
    await enqueueNotes({ text: 'a' });
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('database is locked'));
    await restartApp();
    await startQueue();

    await queue.retry(getFirstWrite());

    expect(getSentTexts()).toEqual(['a']);
  });

  test('a failed key listing does not let a new write overwrite a stored one', async () => {
    await enqueueNotes({ text: 'a' });
    jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
    await restartApp();

    await enqueueNotes({ text: 'b' });
    await startQueue();

    expect(getSentTexts()).toEqual(['a', 'b']);
  });
});
