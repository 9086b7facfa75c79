import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AsyncStorage as PersisterStorage, PersistedQuery } from '@tanstack/query-persist-client-core';
import type { InfiniteData } from '@tanstack/react-query';

const KEY_PREFIX = 'cache/';
// Android cannot read an entry over 2 MB. This leaves room for multi-byte characters.
const MAX_ENTRY_LENGTH = 1_500_000;
export const MAX_EVICTABLE_COUNT = 400;
const COUNT_AFTER_EVICTION = 300;

const getAccountPrefix = (accountId: string | null) => `${KEY_PREFIX}${accountId ?? 'guest'}/`;

// A key ends with the JSON of its query key. The logbook must stay readable offline.
const isEvictable = (key: string) => key.startsWith(KEY_PREFIX) && !key.includes('-["logbook"');

const isInfiniteData = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;

/** Drops the last pages of an infinite query until it fits in one entry. */
export function serializeQuery(query: PersistedQuery): string {
  const json = JSON.stringify(query);
  const { data } = query.state;
  if (json.length <= MAX_ENTRY_LENGTH || !isInfiniteData(data) || data.pages.length <= 1) return json;

  const pageCount = Math.max(1, Math.floor((data.pages.length * MAX_ENTRY_LENGTH) / json.length));
  const firstPages = {
    pages: data.pages.slice(0, pageCount),
    pageParams: data.pageParams.slice(0, pageCount),
  };
  return serializeQuery({ ...query, state: { ...query.state, data: firstPages } });
}

/** Stores each query under its own key, scoped to the current account. */
export function createQueryStorage(getAccountId: () => string | null): PersisterStorage {
  const getScopedKey = (key: string) => getAccountPrefix(getAccountId()) + key;
  return {
    getItem: (key) => AsyncStorage.getItem(getScopedKey(key)),
    removeItem: (key) => AsyncStorage.removeItem(getScopedKey(key)),
    setItem: (key, value) =>
      value.length > MAX_ENTRY_LENGTH
        ? AsyncStorage.removeItem(getScopedKey(key))
        : AsyncStorage.setItem(getScopedKey(key), value),
  };
}

export async function clearPersistedQueries(accountId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getAccountPrefix(accountId))));
}

/** Removes the least recently fetched queries once there are more than `MAX_EVICTABLE_COUNT`. */
export async function evictOldestQueries(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(isEvictable);
  if (keys.length <= MAX_EVICTABLE_COUNT) return;

  const newestFirst = (await AsyncStorage.multiGet(keys))
    .map(([key, value]) => ({
      key,
      updatedAt: value ? (JSON.parse(value) as PersistedQuery).state.dataUpdatedAt : 0,
    }))
    .sort((first, second) => second.updatedAt - first.updatedAt);
  await AsyncStorage.multiRemove(newestFirst.slice(COUNT_AFTER_EVICTION).map(({ key }) => key));
}
