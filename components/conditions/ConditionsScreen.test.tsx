import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { formatDate, getStartOfDay } from '@/domain/time';
import type { Water } from '@/services/api/schema';
import { addRecentWater, clearRecentWaters, useRecentWatersStore } from '@/store/recentWaters';
import { setUpFakeServer } from '@/test/fakeServer';
import {
  createConditions,
  createWater,
  createWeather,
  getTimeFromNow,
} from '@/test/fixtures/conditionsFixtures';
import { renderWithProviders } from '@/test/render';

import { ConditionsScreen } from './ConditionsScreen';

const server = setUpFakeServer();
const lake = createWater();

beforeEach(() => {
  clearRecentWaters();
  server.respond('get', '/tournaments', { tournaments: [], liveCount: 0, nextCursor: null });
  server.respond('get', '/waters/{id}/species', { species: [] });
  server.respond('get', '/waters/{id}/conditions', createConditions());
});

function renderScreen(water: Water = lake) {
  server.respond('get', '/waters/{id}', water);
  renderWithProviders(<ConditionsScreen waterId={water.id} />, { server });
}

test('a recent water draws its windows before any response', () => {
  addRecentWater(lake);
  renderScreen();
  expect(screen.getByText('Best windows')).toBeVisible();
});

test('an opened water becomes a recent one', async () => {
  renderScreen();
  await screen.findByText('Best windows');
  expect(useRecentWatersStore.getState().waters).toEqual([lake]);
});

test('a failed block leaves the others readable', async () => {
  server.respond('get', '/waters/{id}/conditions', createConditions({ weather: null }));
  renderScreen();
  await screen.findByRole('button', { name: 'Unavailable, retry' });
  expect(await screen.findByText('5,400 cfs')).toBeVisible();
});

test('after a restart without signal, the last snapshot shows with its age', async () => {
  server.respond(
    'get',
    '/waters/{id}/conditions',
    createConditions({ weather: createWeather({ fetchedAt: getTimeFromNow(-3.5) }) }),
  );
  renderScreen();
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringContaining('"weather"')),
  );
  screen.unmount();

  server.dropConnection('get', '/waters/{id}/conditions');
  renderScreen();
  await screen.findByText('68 °F');
  act(() => onlineManager.setOnline(false));

  expect(await screen.findByText('Offline. Showing conditions from 3 h ago.')).toBeVisible();
});

test('a bay lists its next tides', async () => {
  renderScreen(createWater({ type: 'bay' }));
  expect(await screen.findByText('-0.4 ft')).toBeVisible();
});

test('a lake does not request tides', async () => {
  renderScreen();
  await screen.findByText('5,400 cfs');
  expect(server.requests.map(({ query }) => query.block)).not.toContain('tides');
});

test('the windows can be shown 7 days ahead', async () => {
  const timeZone = 'America/Chicago';
  const day = getStartOfDay(Date.now(), timeZone, 7);
  renderScreen();
  fireEvent.press(await screen.findByRole('tab', { name: formatDate(day, timeZone, 'long') }));
  expect(screen.getByText(formatDate(day, timeZone))).toBeVisible();
});

test('a long river offers its reaches', async () => {
  const river = createWater({ type: 'river' });
  server.respond('get', '/waters/{id}/reaches', {
    waters: [createWater({ id: 'usgs-1', parentId: river.id })],
  });
  renderScreen(river);
  expect(await screen.findByText('1 gauged reach')).toBeVisible();
});

test('an unknown water offers the search', async () => {
  renderWithProviders(<ConditionsScreen waterId="unknown" />, { server });
  expect(await screen.findByRole('button', { name: 'Search waters' })).toBeVisible();
});
