import { fireEvent, screen } from '@testing-library/react-native';

import type { WaterConditions } from '@/services/api/schema';
import { setUpFakeServer } from '@/test/fakeServer';
import {
  createConditions,
  createWater,
  createWaterConditions,
  getTimeFromNow,
} from '@/test/fixtures/conditionsFixtures';
import { renderWithProviders } from '@/test/render';

import { WaterBlock } from './WaterBlock';

const server = setUpFakeServer();

function respondWith(overrides?: Partial<WaterConditions>) {
  server.respond(
    'get',
    '/waters/{id}/conditions',
    createConditions({ water: createWaterConditions(overrides) }),
  );
}

function renderBlock() {
  renderWithProviders(<WaterBlock water={createWater()} timeZone="America/Chicago" now={Date.now()} />, {
    server,
  });
}

test('names the gauge and its distance', async () => {
  respondWith();
  renderBlock();
  expect(await screen.findByText('USGS Lake Fork Reservoir near Quitman · 6.2 mi away')).toBeVisible();
});

test.each([
  [1.9, 'Read 1 h ago'],
  [2.1, 'Stale · read 2 h ago'],
])('a reading %d hours old is marked "%s"', async (hours, expected) => {
  respondWith({ readingAt: getTimeFromNow(-hours) });
  renderBlock();
  expect(await screen.findByText(expected)).toBeVisible();
});

test('names a value that is stale while the others are fresh', async () => {
  respondWith({ waterTempAt: getTimeFromNow(-5.5) });
  renderBlock();
  expect(await screen.findByText('Water temp was last read 5 h ago')).toBeVisible();
});

test('shows a dash for the flow of an iced gauge', async () => {
  respondWith({ flowCfs: null });
  renderBlock();
  expect(await screen.findByText('–')).toBeVisible();
});

test('shows a reversed flow as negative', async () => {
  respondWith({ flowCfs: -1250 });
  renderBlock();
  expect(await screen.findByText('-1,250 cfs')).toBeVisible();
});

test('summarises the level chart for screen readers', async () => {
  respondWith({
    levelHistory: [
      { time: '2027-05-01T18:00:00Z', levelFt: 3.5 },
      { time: '2027-05-07T18:00:00Z', levelFt: 3.2 },
    ],
  });
  renderBlock();
  expect(await screen.findByLabelText('Level since May 1: 3.20 to 3.50 ft, down 0.30 ft')).toBeVisible();
});

test('says when there is no gauge', async () => {
  respondWith({ gauge: null });
  renderBlock();
  expect(await screen.findByText('No gauge nearby')).toBeVisible();
});

test("gives the age of the server's fallback snapshot", async () => {
  respondWith({ isFallback: true, fetchedAt: getTimeFromNow(-3.5) });
  renderBlock();
  expect(await screen.findByText('From 3 h ago')).toBeVisible();
});

test('loads on retry after a failure', async () => {
  server.fail('get', '/waters/{id}/conditions');
  renderBlock();
  const retryButton = await screen.findByRole('button', { name: 'Unavailable, retry' });

  respondWith();
  fireEvent.press(retryButton);

  expect(await screen.findByText('5,400 cfs')).toBeVisible();
});
