import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { useQueuedWrites } from '@/hooks/sync/useQueuedWrites';
import type { Trip } from '@/services/api/schema';
import { createTestAdapters } from '@/test/createTestAdapters';
import { setUpFakeServer } from '@/test/fakeServer';
import { createCatch, createTrip } from '@/test/logbookRecords';
import { renderHookWithProviders, type RenderOptions } from '@/test/render';
import { freeUser, proUser, signInAs } from '@/test/session';

import { useDeleteTrip, useLogbookSummary, useSaveTrip, useTrip, useTrips } from './useTrips';

const server = setUpFakeServer();
const storedTrip = createTrip({ catches: [createCatch({ weightLb: 2 })] });
const photoId = '0b0f6c2e-6a53-4a0c-9d52-3f1f3c1a7e11';
const photoUri = `file:///documents/${photoId}.jpg`;
const missingPhotoProblem = {
  status: 422,
  code: 'invalid' as const,
  detail: 'The photo of catch 1 is missing.',
  errors: [{ field: 'catches.0.photoId', message: 'The photo of catch 1 is missing.' }],
};

/** Starts the app; without `options.server` it has no connection. */
function renderLogbook(options?: RenderOptions) {
  return renderHookWithProviders(
    () => ({
      trips: useTrips().trips,
      trip: useTrip(storedTrip.id).trip,
      summary: useLogbookSummary().summary,
      writes: useQueuedWrites(),
      saveTrip: useSaveTrip().mutateAsync,
      deleteTrip: useDeleteTrip().mutateAsync,
    }),
    options,
  );
}

async function renderLoadedLogbook(options?: RenderOptions) {
  const view = renderLogbook({ server, ...options });
  await waitFor(() =>
    expect(view.result.current).toMatchObject({ trips: [storedTrip], summary: { tripCount: 1 } }),
  );
  return view;
}

async function waitUntilPersisted(trip: Trip) {
  await waitFor(async () => {
    const cacheKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache/'));
    expect(JSON.stringify(await AsyncStorage.multiGet(cacheKeys))).toContain(trip.id);
  });
}

beforeEach(() => {
  signInAs(proUser);
  server.respond('get', '/trips', { trips: [storedTrip], nextCursor: null });
  server.respond('get', '/trips/{id}', storedTrip);
  server.respond('get', '/logbook/summary', { tripCount: 1, catchCount: 1, bestWeightLb: 2 });
  server.dropConnection('post', '/trips');
  server.dropConnection('delete', '/trips/{id}');
});

test('a trip saved offline is listed after a restart, though the list never loaded', async () => {
  const firstLaunch = renderLogbook();
  await act(() => firstLaunch.result.current.saveTrip({ values: storedTrip }));
  firstLaunch.unmount();

  const { result } = renderLogbook();

  await waitFor(() => expect(result.current.trips).toMatchObject([{ id: storedTrip.id }]));
});

test('the totals include a queued trip', async () => {
  const { result } = await renderLoadedLogbook();

  await act(() =>
    result.current.saveTrip({ values: createTrip({ catches: [createCatch({ weightLb: 6.4 })] }) }),
  );

  expect(result.current.summary).toEqual({ tripCount: 2, catchCount: 2, bestWeightLb: 6.4 });
});

test('a queued deletion removes the trip everywhere', async () => {
  const { result } = await renderLoadedLogbook();

  await act(() => result.current.deleteTrip(storedTrip));

  expect(result.current).toMatchObject({
    trips: [],
    trip: null,
    summary: { tripCount: 0, bestWeightLb: null },
  });
});

test('a refused deletion brings the trip back', async () => {
  server.fail('delete', '/trips/{id}', { status: 409, code: 'conflict' });
  const { result } = await renderLoadedLogbook();

  await act(() => result.current.deleteTrip(storedTrip));

  await waitFor(() =>
    expect(result.current).toMatchObject({ trips: [storedTrip], writes: [{ refusal: 'Failed.' }] }),
  );
});

test('a queued edit does not hide a catch that another phone added', async () => {
  const { result } = await renderLoadedLogbook();
  const staleTrip = { ...storedTrip, catches: [] };

  await act(() => result.current.saveTrip({ values: { ...staleTrip, notes: 'Windy' }, original: staleTrip }));

  expect(result.current.trip).toMatchObject({ notes: 'Windy', catches: storedTrip.catches });
});

test('a queued edit shows the uploaded photo of a catch that it did not touch', async () => {
  const { result } = await renderLoadedLogbook();
  const original = {
    ...storedTrip,
    catches: storedTrip.catches.map((fish) => ({ ...fish, photoUrl: photoUri })),
  };

  await act(() => result.current.saveTrip({ values: { ...original, notes: 'Windy' }, original }));

  expect(result.current.trip).toMatchObject({ notes: 'Windy', catches: storedTrip.catches });
});

test('a trip is readable offline after a restart', async () => {
  const firstLaunch = await renderLoadedLogbook();
  await waitUntilPersisted(storedTrip);
  firstLaunch.unmount();

  const { result } = renderLogbook();

  await waitFor(() => expect(result.current.trip).toEqual(storedTrip));
});

test('a trip acknowledged just before the signal is lost is listed after a restart', async () => {
  const newTrip = createTrip();
  const firstLaunch = await renderLoadedLogbook();
  server.respond('post', '/trips', newTrip);
  server.dropConnection('get', '/trips');
  await act(() => firstLaunch.result.current.saveTrip({ values: newTrip }));
  await waitFor(() => expect(firstLaunch.result.current.writes).toEqual([]));
  await waitUntilPersisted(newTrip);
  firstLaunch.unmount();

  const { result } = renderLogbook();

  await waitFor(() => expect(result.current.trips).toContainEqual(newTrip));
});

test('a queued trip is sent when the connection returns', async () => {
  const { result } = await renderLoadedLogbook();
  act(() => onlineManager.setOnline(false));
  await act(() => result.current.saveTrip({ values: createTrip() }));

  server.respond('post', '/trips', storedTrip);
  act(() => onlineManager.setOnline(true));

  await waitFor(() => expect(result.current.writes).toEqual([]));
});

test('a photo queued before a restart is uploaded, and its file is then deleted', async () => {
  const firstLaunch = renderLogbook();
  const values = createTrip({ catches: [createCatch({ photoId, photoUrl: photoUri })] });
  await act(() => firstLaunch.result.current.saveTrip({ values }));
  firstLaunch.unmount();
  server.fail('post', '/trips', missingPhotoProblem);
  server.respond('post', '/media', () => {
    server.respond('post', '/trips', values);
    return { id: photoId, url: `/media/${photoId}` };
  });
  const { fileStorage } = createTestAdapters();

  renderLogbook({ server, adapters: { fileStorage } });

  await waitFor(() => expect(fileStorage.deleteFile).toHaveBeenCalledWith(photoUri));
  expect(server.requests.filter(({ path }) => path === '/media')).toMatchObject([{ query: { id: photoId } }]);
});

test('a trip whose photo file is gone is refused with the reason', async () => {
  server.fail('post', '/trips', missingPhotoProblem);
  const fileStorage = {
    ...createTestAdapters().fileStorage,
    readFile: () => Promise.reject(new Error('missing')),
  };
  const { result } = await renderLoadedLogbook({ adapters: { fileStorage } });

  await act(() =>
    result.current.saveTrip({
      values: createTrip({ catches: [createCatch({ photoId, photoUrl: photoUri })] }),
    }),
  );

  await waitFor(() => expect(result.current.writes).toMatchObject([{ refusal: missingPhotoProblem.detail }]));
});

test('the logbook is not fetched for a user who never had Pro', () => {
  signInAs(freeUser);

  const { result } = renderHookWithProviders(useTrips, { server });

  expect(result.current.query.fetchStatus).toBe('idle');
});
