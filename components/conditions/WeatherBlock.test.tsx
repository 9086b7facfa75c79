import { screen } from '@testing-library/react-native';

import type { WeatherConditions } from '@/services/api/schema';
import { setUpFakeServer } from '@/test/fakeServer';
import {
  createConditions,
  createWater,
  createWeather,
  createWeatherAlert,
} from '@/test/fixtures/conditionsFixtures';
import { renderWithProviders } from '@/test/render';

import { WeatherBlock } from './WeatherBlock';

const server = setUpFakeServer();

// Between solunar windows, and 3 days after the new moon.
const NOW = Date.parse('2027-01-11T06:00:00Z');

function renderBlock(overrides?: Partial<WeatherConditions>) {
  server.respond('get', '/waters/{id}/conditions', createConditions({ weather: createWeather(overrides) }));
  renderWithProviders(<WeatherBlock water={createWater()} timeZone="America/Chicago" now={NOW} />, {
    server,
  });
}

test.each(['75 /100', 'Excellent', '+15 Falling pressure', '+10 Light wind'])(
  'falling pressure and light wind show "%s"',
  async (expected) => {
    renderBlock();
    expect(await screen.findByText(expected)).toBeVisible();
  },
);

test('names an unknown input', async () => {
  renderBlock({ pressureTrend: null });
  expect(await screen.findByText('Pressure unknown')).toBeVisible();
});

test('explains why there is no score without coverage', async () => {
  renderBlock({ airTempF: null, windMph: null, pressureTrend: null });
  expect(await screen.findByText(/no activity score/)).toBeVisible();
});

test("shows an alert with its end in the water's time zone", async () => {
  renderBlock({ alerts: [createWeatherAlert({ endsAt: '2027-01-12T00:00:00Z' })] });
  expect(await screen.findByText('Lake Wind Advisory until Mon 6:00 PM')).toBeVisible();
});

test('hides an alert that has ended', async () => {
  renderBlock({ alerts: [createWeatherAlert({ endsAt: '2027-01-11T05:00:00Z' })] });
  await screen.findByText('Fish activity now');
  expect(screen.queryByText(/Lake Wind Advisory/)).toBeNull();
});

test('says when alerts could not be checked', async () => {
  renderBlock({ alerts: null });
  expect(await screen.findByText("Weather alerts couldn't be checked.")).toBeVisible();
});
