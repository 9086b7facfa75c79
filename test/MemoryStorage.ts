import type { KeyValueStorage } from '@/services/sync/WriteStorage';

/** One phone's AsyncStorage. It outlives a queue, so a new queue over it is an app restart. */
export class MemoryStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();

  getAllKeys() {
    return Promise.resolve([...this.entries.keys()]);
  }

  getItem(key: string) {
    return Promise.resolve(this.entries.get(key) ?? null);
  }

  setItem(key: string, value: string) {
    this.entries.set(key, value);
    return Promise.resolve();
  }

  removeItem(key: string) {
    this.entries.delete(key);
    return Promise.resolve();
  }
}
