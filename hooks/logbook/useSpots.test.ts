import { act, waitFor } from '@testing-library/react-native';

import { useUnsentWriteCount } from '@/hooks/sync/useQueuedWrites';
import { setUpFakeServer } from '@/test/fakeServer';
import { createSpot } from '@/test/logbookRecords';
import { renderHookWithProviders } from '@/test/render';
import { proUser, signInAs } from '@/test/session';

import { useDeleteSpot, useSaveSpot, useSpots } from './useSpots';

const server = setUpFakeServer();
const bridge = createSpot({ name: 'Bridge' });
const ledge = createSpot({ name: 'Ledge', tripCount: 6 });

async function renderLoadedSpots() {
  signInAs(proUser);
  server.respond('get', '/spots', { spots: [bridge, ledge] });
  server.dropConnection('post', '/spots');
  server.dropConnection('delete', '/spots/{id}');
  const { result } = renderHookWithProviders(
    () => ({
      spots: useSpots().spots,
      unsentCount: useUnsentWriteCount(),
      saveSpot: useSaveSpot().mutateAsync,
      deleteSpot: useDeleteSpot().mutateAsync,
    }),
    { server },
  );
  await waitFor(() => expect(result.current.spots).toHaveLength(2));
  return result;
}

test('a queued rename reorders the list and keeps the counts', async () => {
  const result = await renderLoadedSpots();

  await act(() =>
    result.current.saveSpot({ values: { ...ledge, name: 'Aunt May’s dock' }, original: ledge }),
  );

  expect(result.current.spots).toMatchObject([{ name: 'Aunt May’s dock', tripCount: 6 }, bridge]);
});

test('an acknowledged deletion holds when the list cannot be refetched', async () => {
  const result = await renderLoadedSpots();
  server.respond('delete', '/spots/{id}');
  server.dropConnection('get', '/spots');

  await act(() => result.current.deleteSpot(bridge));

  await waitFor(() => expect(result.current).toMatchObject({ unsentCount: 0, spots: [ledge] }));
});
