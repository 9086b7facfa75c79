import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { User } from '@/services/api/schema';
import { useLastLayersStore, useMapSettingsStore } from '@/store/map';
import { setUpFakeServer } from '@/test/fakeServer';
import { createSpot } from '@/test/logbookRecords';
import { renderWithProviders } from '@/test/render';
import { lapsedUser, proUser, signInAs } from '@/test/session';

import { MapScreen } from './MapScreen';

const server = setUpFakeServer();
const spot = createSpot({ name: 'North ledge', lat: 34.54, lon: -86.12 });
const ramp = { id: 1, name: 'South Sauty Creek', waterName: 'Guntersville Lake', lat: 34.6, lon: -86.1 };
const RAMP_PIN = { name: 'Ramp: South Sauty Creek' };

beforeEach(() => {
  useMapSettingsStore.setState(useMapSettingsStore.getInitialState());
  server.respond('get', '/spots', { spots: [spot] });
  server.respond('get', '/waters', { waters: [] });
  server.respond('get', '/map/ramps', {
    ramps: [ramp],
    clusters: [{ rampCount: 4, lat: 34.45, lon: -86.2 }],
  });
  server.respond('get', '/map/waterways', { areas: [], lines: [] });
  server.respond('get', '/map/temperatures', {
    cells: [
      {
        lat: 34.45,
        lon: -86.05,
        waterTempF: 58.7,
        readingCount: 3,
        latestReadingAt: new Date().toISOString(),
      },
    ],
  });
});

function renderMap(user: User = proUser) {
  signInAs(user);
  renderWithProviders(<MapScreen />, { server });
}

const listRequestedZooms = () =>
  server.requests.filter(({ path }) => path === '/map/ramps').map(({ query }) => query.zoom);

test('the map opens at a saved spot', async () => {
  renderMap();

  expect(await screen.findByRole('button', { name: 'Spot: North ledge' })).toBeOnTheScreen();
});

test('switching a layer off removes its pins', async () => {
  renderMap();
  await screen.findByRole('button', RAMP_PIN);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Ramps' }));

  expect(screen.queryByRole('button', RAMP_PIN)).toBeNull();
});

test('a cluster zooms in', async () => {
  renderMap();

  fireEvent.press(await screen.findByRole('button', { name: '4 ramps, zoom in' }));

  await waitFor(() => expect(listRequestedZooms()).toEqual(['10', '12']));
});

test('a ramp offers directions to its position', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderMap();
  fireEvent.press(await screen.findByRole('button', RAMP_PIN));

  fireEvent.press(await screen.findByRole('button', { name: 'Directions' }));

  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('=34.6,-86.1'));
});

test('a temperature pin gives its reading count', async () => {
  renderMap();

  expect(await screen.findByRole('button', { name: 'Water 59°F, 3 readings' })).toBeOnTheScreen();
});

test('a long press starts a spot at that position', async () => {
  renderMap();

  fireEvent(await screen.findByLabelText('Map'), 'longPress', { lat: 34.5, lon: -86.2 });

  expect(await screen.findByText('34.5000° N, 86.2000° W')).toBeOnTheScreen();
});

test('the button starts a spot at the centre', async () => {
  renderMap();

  fireEvent.press(await screen.findByRole('button', { name: 'Save spot' }));

  expect(await screen.findByText('34.5400° N, 86.1200° W')).toBeOnTheScreen();
});

test('a lapsed user cannot save a spot', async () => {
  renderMap(lapsedUser);
  await screen.findByRole('button', RAMP_PIN);

  expect(screen.queryByRole('button', { name: 'Save spot' })).toBeNull();
});

test('a failed layer can be retried', async () => {
  server.fail('get', '/map/ramps', { status: 503 });
  renderMap();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.respond('get', '/map/ramps', { ramps: [ramp], clusters: [] });

  fireEvent.press(retryButton);

  expect(await screen.findByRole('button', RAMP_PIN)).toBeOnTheScreen();
});

test('offline, the last layer is shown under a banner', async () => {
  useLastLayersStore.setState({ ramps: { ramps: [ramp], clusters: [] } });
  server.dropConnection('get', '/map/ramps');
  renderMap();
  await screen.findByRole('button', { name: 'Retry' });

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', RAMP_PIN)).toBeOnTheScreen();
});
