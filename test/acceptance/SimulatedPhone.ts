import { randomUUID } from 'node:crypto';
import { mock } from 'node:test';

import { noop, QueryClient } from '@tanstack/react-query';

import type { FileStorage } from '@/services/adapters/fileStorage';
import { createNetworkError } from '@/services/api/ApiError';
import { createApiClient } from '@/services/api/client';
import { overlayTrips } from '@/services/logbook/overlay';
import { createTripsQuery } from '@/services/logbook/queries';
import { createWriteSender } from '@/services/sync/writeDefinitions';
import { WriteQueue } from '@/services/sync/WriteQueue';
import { WriteStorage } from '@/services/sync/WriteStorage';
import { apiUrl } from '@/test/browser/environment';
import { MemoryStorage } from '@/test/MemoryStorage';

export const connections = ['online', 'offline', 'losesResponses', 'sessionExpired'] as const;
type Connection = (typeof connections)[number];

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** The app's own queue, writes and overlay against the real server, with a faulty connection and no screens. */
export class SimulatedPhone {
  /** The body of every success response, lost or not, by Idempotency-Key. */
  readonly responsesByKey = new Map<string, string[]>();
  /** The IDs of the writes that were reported as saved. */
  readonly savedWriteIds = new Set<string>();
  readonly files = new Set<string>();

  private readonly storage = new MemoryStorage();
  private readonly api;
  private connection: Connection = 'online';
  private queryClient = createQueryClient();
  private queue = this.createQueue();

  private readonly fileStorage: FileStorage = {
    saveFile: (uri) => Promise.resolve(uri),
    readFile: (uri) =>
      this.files.has(uri)
        ? Promise.resolve(new Blob([ONE_PIXEL_PNG]))
        : Promise.reject(new Error(`${uri} is missing`)),
    deleteFile: (uri) => Promise.resolve(void this.files.delete(uri)),
  };

  constructor(
    token: string,
    private readonly clockSkewMs: number,
  ) {
    const getToken = () => (this.connection === 'sessionExpired' ? 'expired' : token);
    this.api = createApiClient({ baseUrl: apiUrl, getToken });
    this.api.use({
      onRequest: () => {
        if (this.connection === 'offline') throw createNetworkError();
      },
      onResponse: async ({ request, response }) => {
        const key = request.headers.get('Idempotency-Key');
        if (key)
          this.responsesByKey.set(key, [
            ...(this.responsesByKey.get(key) ?? []),
            await response.clone().text(),
          ]);
        if (this.connection === 'losesResponses') throw createNetworkError();
      },
    });
    this.startQueue();
  }

  get writes() {
    return this.queue.writes;
  }

  /** The trips as the Trips screen would list them. */
  get trips() {
    const pages = this.queryClient.getQueryData(createTripsQuery(this.api).queryKey)?.pages ?? [];
    return overlayTrips(
      pages.flatMap((page) => page.trips),
      this.writes,
    );
  }

  /** Runs `enqueue`, which takes its versions before it first awaits, on this phone's clock. */
  async save(enqueue: (queue: WriteQueue) => Promise<void>) {
    const skewedTime = Date.now() + this.clockSkewMs;
    const clock = mock.method(Date, 'now', () => skewedTime);
    const result = enqueue(this.queue);
    clock.mock.restore();
    await result;
    for (const { id } of this.writes) this.savedWriteIds.add(id);
    await this.queue.flush();
  }

  async sync() {
    await this.queue.flush();
    await this.queryClient.infiniteQuery(createTripsQuery(this.api)).catch(noop);
  }

  /** Leaving `sessionExpired` is a new sign-in. */
  async setConnection(connection: Connection) {
    this.connection = connection;
    this.startQueue();
    await this.queue.flush();
  }

  async restart() {
    this.stop();
    this.queryClient = createQueryClient();
    this.queue = this.createQueue();
    this.startQueue();
    await this.sync();
  }

  async discardUnsentWrites() {
    await this.queue.clear();
  }

  stop() {
    this.queue.stop();
    this.queryClient.clear();
  }

  private createQueue() {
    const deleteFile = (uri: string) => this.fileStorage.deleteFile(uri);
    return new WriteQueue({
      storage: new WriteStorage(this.storage, 'angler'),
      createId: randomUUID,
      deleteFile,
    });
  }

  private startQueue() {
    this.queue.start(
      createWriteSender({ api: this.api, queryClient: this.queryClient, fileStorage: this.fileStorage }),
    );
  }
}

function createQueryClient() {
  return new QueryClient({ defaultOptions: { queries: { retry: false } } });
}
