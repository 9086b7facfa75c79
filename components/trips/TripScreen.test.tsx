import { screen } from '@testing-library/react-native';

import type { Trip } from '@/services/api/schema';
import { setUpFakeServer } from '@/test/fakeServer';
import { createCatch, createTrip } from '@/test/logbookRecords';
import { renderWithProviders } from '@/test/render';
import { lapsedUser, proUser, signInAs } from '@/test/session';

import { TripScreen } from './TripScreen';

const server = setUpFakeServer();

async function showTrip(trip: Trip) {
  server.respond('get', '/trips/{id}', trip);
  renderWithProviders(<TripScreen tripId={trip.id} />, { server });
  await screen.findByText('Catches');
}

test("a catch shows its time in the trip's zone, not the phone's", async () => {
  signInAs(proUser);
  const catches = [createCatch({ caughtAt: '2026-05-05T19:00:00Z', bait: null })];

  await showTrip(createTrip({ timeZone: 'America/Denver', catches }));

  expect(screen.getByText('1:00 PM')).toBeVisible();
});

test('a 12 oz fish shows as 0.75 lb', async () => {
  signInAs(proUser);

  await showTrip(createTrip({ catches: [createCatch({ weightLb: 0.75 })] }));

  expect(screen.getAllByText(/^0\.75\slb$/)).not.toHaveLength(0);
});

test('a lapsed angler can read a trip but not change it', async () => {
  signInAs(lapsedUser);

  await showTrip(createTrip());

  expect(screen.queryByRole('button', { name: /edit|delete/i })).toBeNull();
});
