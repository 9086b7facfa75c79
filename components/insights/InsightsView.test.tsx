import { screen } from '@testing-library/react-native';

import type { InsightGroup, InsightReport } from '@/services/api/schema';
import { setUpFakeServer } from '@/test/fakeServer';
import { renderWithProviders } from '@/test/render';
import { lapsedUser, proUser, signInAs } from '@/test/session';

import { InsightsView } from './InsightsView';

const server = setUpFakeServer();

const dawn: InsightGroup = {
  key: 'dawn',
  catchCount: 31,
  tripCount: 9,
  hoursFished: 16.3,
  catchesPerHour: 1.9,
  otherCatchesPerHour: 0.7,
  averageWeightLb: null,
};
const emptyBreakdown = { groups: [], best: null };
const report: InsightReport = {
  total: { ...dawn, key: 'total', catchCount: 74 },
  timesOfDay: { groups: [dawn], best: dawn },
  months: emptyBreakdown,
  species: emptyBreakdown,
  baits: emptyBreakdown,
  pressureTrends: emptyBreakdown,
  moonPhases: emptyBreakdown,
  solunarPeriods: emptyBreakdown,
  waterTemperatures: emptyBreakdown,
  personalBests: [],
};

function renderInsights(shownReport: InsightReport | null, user = proUser) {
  signInAs(user);
  const loggedTripCount = shownReport ? 18 : 3;
  server.respond('get', '/insights', {
    loggedTripCount,
    requiredTripCount: 5,
    years: [2026],
    species: [],
    report: shownReport,
  });
  renderWithProviders(<InsightsView />, { server });
}

test('fewer than five trips show the progress towards unlocking', async () => {
  renderInsights(null);

  expect(await screen.findByText('Log 5 trips to unlock insights')).toBeVisible();
  expect(screen.getByRole('progressbar', { name: '3 of 5 trips logged' })).toBeVisible();
});

test('a lapsed user is not offered the trip logger', async () => {
  renderInsights(null, lapsedUser);
  await screen.findByText('Log 5 trips to unlock insights');

  expect(screen.queryByRole('button', { name: 'Log a trip' })).toBeNull();
});

test('the best time states its sample and its rate', async () => {
  renderInsights(report);

  expect(await screen.findByText('Dawn, 5–8 AM')).toBeVisible();
  expect(screen.getByText('31 of your 74 fish. 1.9 an hour, against 0.7 the rest of the day.')).toBeVisible();
});

test('no time is claimed when the server names no best', async () => {
  renderInsights({ ...report, timesOfDay: { groups: [dawn], best: null } });

  expect(await screen.findByText('Too early to say')).toBeVisible();
});

test('trips without fish show no charts', async () => {
  renderInsights({ ...report, total: { ...report.total, catchCount: 0 } });

  expect(await screen.findByText('No catches to chart')).toBeVisible();
});
