import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time';
import { getDraftKey, readDraft } from '@/services/tripLogger/draftStorage';
import { createCatchForm, createTripForm } from '@/services/tripLogger/tripForm';
import type { TripForm, TripLocation } from '@/services/tripLogger/tripFormSchema';
import { createWaterLocation } from '@/services/tripLogger/tripLocation';
import { setUpFakeServer } from '@/test/fakeServer';
import {
  createConditions,
  createWater,
  createWeather,
  getTimeFromNow,
} from '@/test/fixtures/conditionsFixtures';
import { renderWithProviders } from '@/test/render';
import { proUser, signInAs } from '@/test/session';

import { TripLoggerScreen } from './TripLoggerScreen';

jest.mock('expo-router', () => ({
  router: { dismissTo: jest.fn() },
  useRouter: jest.fn(),
  useIsFocused: () => true,
}));

const server = setUpFakeServer();
const lake = createWaterLocation(createWater());
const STEP = { location: 0, conditions: 1, catches: 2 };

function renderLogger(stepIndex: number, location: TripLocation | null = lake, endTime = Date.now()) {
  const createDraft = () => ({ stepIndex, values: createTripForm(location, endTime) });
  return renderWithProviders(<TripLoggerScreen createDraft={createDraft} />, { server });
}

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

async function addCatch(weight: string) {
  await press('Add a catch');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Crappie' }));
  fireEvent.changeText(screen.getByLabelText('Weight'), weight);
}

beforeEach(() => signInAs(proUser));

test('step 2 does not open without a place', async () => {
  renderLogger(STEP.location, null);

  await press('Next');

  expect(await screen.findByText('Choose where you fished.')).toBeVisible();
  expect(screen.getByLabelText(/Step 1 of 3/)).toBeVisible();
});

test('an error goes away as soon as its field is corrected', async () => {
  renderLogger(STEP.conditions);
  fireEvent.changeText(await screen.findByLabelText('Water temp'), '587');
  await press('Next');
  await screen.findByText('Enter 25 to 110 °F.');

  fireEvent.changeText(screen.getByLabelText('Water temp'), '58.7');

  await waitFor(() => expect(screen.queryByText('Enter 25 to 110 °F.')).toBeNull());
});

test('Auto-fill does not copy weather that is over 6 hours old', async () => {
  const weather = createWeather({ fetchedAt: getTimeFromNow(-7), isFallback: true });
  server.respond('get', '/waters/{id}/conditions', createConditions({ weather }));
  renderLogger(STEP.conditions);

  await press('Auto-fill');

  await screen.findByText(/Some readings were unavailable/);
  expect(screen.getByLabelText('Air temp')).toHaveDisplayValue('');
});

test('a failed Auto-fill keeps what was typed', async () => {
  server.fail('get', '/waters/{id}/conditions');
  renderLogger(STEP.conditions);
  fireEvent.changeText(await screen.findByLabelText('Water temp'), '58.7');

  await press('Auto-fill');

  await screen.findByText(/aren't available right now/);
  expect(screen.getByLabelText('Water temp')).toHaveDisplayValue('58.7');
});

test('an Auto-fill that answers after the next step has opened is still applied', async () => {
  server.respond('get', '/conditions', createConditions());
  renderLogger(STEP.conditions, lake, Date.parse('2026-05-02T14:00:00Z'));

  await press('Use conditions at trip time');
  await press('Next');
  await screen.findByText('What did you catch?');
  await press('Back');

  expect(await screen.findByDisplayValue('Partly sunny')).toBeVisible();
});

test('an older trip asks for the conditions at its start', async () => {
  server.respond('get', '/conditions', createConditions());
  renderLogger(STEP.conditions, lake, Date.parse('2026-05-02T14:00:00Z'));

  await press('Use conditions at trip time');

  await screen.findByText(/Conditions from Sat, May 2, 6:00 AM/);
  expect(server.requests.find(({ path }) => path === '/conditions')?.query.observedAt).toBe(
    '2026-05-02T11:00:00.000Z',
  );
});

test('a draft is restored on its step after a restart', async () => {
  const { unmount } = renderLogger(STEP.catches);
  await addCatch('12 oz');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`tripDraft/${proUser.id}/new`)).toContain('12 oz'),
  );
  unmount();

  renderLogger(STEP.location, null);

  expect(await screen.findByRole('button', { name: /Crappie/ })).toHaveTextContent(/0\.75/);
});

test('saving queues the trip and removes the draft', async () => {
  server.dropConnection('post', '/trips');
  renderLogger(STEP.catches);
  await addCatch('1.5');

  await press('Save');

  await waitFor(async () => {
    const keys = await AsyncStorage.getAllKeys();
    expect(keys.filter((key) => !key.startsWith('cache/'))).toEqual([expect.stringMatching(/^writeQueue/)]);
  });
});

test('a full phone shows the failure and keeps the form', async () => {
  renderLogger(STEP.catches);
  await addCatch('1.5');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`tripDraft/${proUser.id}/new`)).toContain('"1.5"'),
  );
  jest.mocked(AsyncStorage).setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await press('Save');

  expect(await screen.findByText(/storage|space/i)).toBeVisible();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('1.5');
});

function renderDraft(stepIndex: number, values: TripForm) {
  renderWithProviders(<TripLoggerScreen createDraft={() => ({ stepIndex, values })} />, { server });
}

function createLongTripForm(catchCount: number): TripForm {
  const trip = createTripForm(lake, Date.now());
  const catches = Array.from({ length: catchCount }, () => ({
    ...createCatchForm(trip, Date.now()),
    species: 'Bluegill',
  }));
  return { ...trip, catches };
}

test('a trip of 500 catches lists only its last 25', async () => {
  renderDraft(STEP.catches, createLongTripForm(500));

  expect(await screen.findAllByText('Bluegill')).toHaveLength(25);
});

test('an invalid catch among the earlier ones opens on saving', async () => {
  const values = createLongTripForm(30);
  const catches = values.catches.map((fish, index) => (index === 0 ? { ...fish, species: '' } : fish));
  renderDraft(STEP.catches, { ...values, catches });

  await press('Save');

  expect(await screen.findByText('Choose a species.')).toBeVisible();
});

test('"Caught just now" extends a trip that the angler is still on', async () => {
  const pressedAt = Date.now();
  renderLogger(STEP.catches, lake, pressedAt - 4 * HOUR_MS);
  await addCatch('2');

  await press('Caught just now');

  await waitFor(async () => {
    const values = (await readDraft(getDraftKey(proUser.id)))?.values;
    expect(Date.parse(values?.end ?? '')).toBeGreaterThanOrEqual(pressedAt);
    expect(values?.catches[0]?.caughtAt).toBe(values?.end);
  });
});

test('conditions filled in for another location are flagged', async () => {
  const values = createTripForm(lake, Date.now());
  renderDraft(STEP.conditions, { ...values, filledFor: { lat: 27.76, lon: -82.54, start: values.start } });

  expect(await screen.findByText(/has changed since these were filled in/)).toBeVisible();
});
