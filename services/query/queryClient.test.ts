import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryMeta } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createQueryClient } from './queryClient';
import { clearPersistedQueries, evictOldestQueries, MAX_EVICTABLE_COUNT } from './queryStorage';

async function persistQuery(accountId: string, queryKey: string[], meta?: QueryMeta) {
  await createQueryClient(() => accountId).query({ queryKey, meta, queryFn: () => 'saved' });
}

async function waitForKeyCount(expectedCount: number) {
  await waitFor(async () => {
    expect(await AsyncStorage.getAllKeys()).toHaveLength(expectedCount);
  });
}

function fetchOfflineAfterRestart(accountId: string, queryKey: string[]) {
  const queryFn = () => Promise.reject(new Error('offline'));
  return createQueryClient(() => accountId).query({ queryKey, queryFn });
}

test('restores a query offline after a restart', async () => {
  await persistQuery('dana', ['weather']);
  await waitForKeyCount(1);

  await expect(fetchOfflineAfterRestart('dana', ['weather'])).resolves.toBe('saved');
});

test('does not restore the query of another account', async () => {
  await persistQuery('dana', ['weather']);
  await waitForKeyCount(1);

  await expect(fetchOfflineAfterRestart('lee', ['weather'])).rejects.toThrow('offline');
});

test('does not persist a query that opts out', async () => {
  await persistQuery('dana', ['search'], { isPersisted: false });
  await persistQuery('dana', ['weather']);
  await waitForKeyCount(1);

  await expect(fetchOfflineAfterRestart('dana', ['search'])).rejects.toThrow('offline');
});

test('clearing one account keeps the queries of another', async () => {
  await persistQuery('dana', ['weather']);
  await persistQuery('lee', ['weather']);
  await waitForKeyCount(2);

  await clearPersistedQueries('dana');

  expect(await AsyncStorage.getAllKeys()).toEqual([expect.stringContaining('lee')]);
});

test('eviction bounds the cache and keeps the logbook', async () => {
  await persistQuery('dana', ['logbook', 'trips']);
  for (let index = 0; index <= MAX_EVICTABLE_COUNT; index++) {
    await persistQuery('dana', ['weather', String(index)]);
  }
  await waitForKeyCount(MAX_EVICTABLE_COUNT + 2);

  await evictOldestQueries();

  expect((await AsyncStorage.getAllKeys()).length).toBeLessThan(MAX_EVICTABLE_COUNT);
  await expect(fetchOfflineAfterRestart('dana', ['logbook', 'trips'])).resolves.toBe('saved');
});

test('persists data that was set by hand', async () => {
  createQueryClient(() => 'dana').setQueryData(['logbook', 'spots'], 'acknowledged');
  await waitForKeyCount(1);

  await expect(fetchOfflineAfterRestart('dana', ['logbook', 'spots'])).resolves.toBe('acknowledged');
});

test('keeps the first pages of an infinite query that exceeds the entry limit', async () => {
  const page = 'x'.repeat(600_000);
  const data = { pages: [page, page, page], pageParams: [0, 1, 2] };
  createQueryClient(() => 'dana').setQueryData(['logbook', 'trips'], data);
  await waitForKeyCount(1);

  const restored = await fetchOfflineAfterRestart('dana', ['logbook', 'trips']);

  expect(restored).toHaveProperty('pageParams', [0, 1]);
});
