import { screen } from '@testing-library/react-native';

import { getDraftKey, writeDraft } from '@/services/tripLogger/draftStorage';
import { toTripForm } from '@/services/tripLogger/tripForm';
import { setUpFakeServer } from '@/test/fakeServer';
import { createTrip } from '@/test/logbookRecords';
import { renderWithProviders } from '@/test/render';
import { proUser, signInAs } from '@/test/session';

import { EditTripScreen } from './EditTripScreen';

jest.mock('expo-router', () => ({ useRouter: jest.fn(), useIsFocused: () => true }));

const server = setUpFakeServer();
const trip = createTrip();

beforeEach(() => {
  signInAs(proUser);
  server.fail('get', '/trips/{id}', { status: 404, code: 'notFound' });
});

test('a trip that was deleted cannot be edited', async () => {
  renderWithProviders(<EditTripScreen tripId={trip.id} opensCatches={false} />, { server });

  expect(await screen.findByText("This trip isn't in your logbook")).toBeVisible();
});

test('unsaved changes still open after another phone deleted the trip', async () => {
  const values = { ...toTripForm(trip, 'decimalPounds'), notes: 'Shad on the ledge' };
  await writeDraft(getDraftKey(proUser.id, trip.id), { stepIndex: 1, values, original: trip });

  renderWithProviders(<EditTripScreen tripId={trip.id} opensCatches={false} />, { server });

  expect(await screen.findByDisplayValue('Shad on the ledge')).toBeVisible();
});
