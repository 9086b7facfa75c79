import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_CLUB_RULES } from '@/domain/tournament/clubRulesForm';
import type { Tournament } from '@/services/api/schema';
import { WriteStorage } from '@/services/sync/WriteStorage';
import { setUpFakeServer } from '@/test/fakeServer';
import { renderWithProviders } from '@/test/render';
import { freeUser, signInAs } from '@/test/session';
import { createEntrant, createTournament } from '@/test/tournamentFixtures';

import * as teamRowModule from './TeamRow';
import { WeighInPanel } from './WeighInPanel';

jest.mock('expo-router', () => ({ useRouter: () => ({}), useFocusEffect: () => undefined }));

const server = setUpFakeServer();
const CLUB_EVENT = {
  clubRules: { ...DEFAULT_CLUB_RULES, allowsBags: true, allowsPenalties: true, deadFishPenaltyLb: 0.25 },
};

const pressButton = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));

function typeWeight(text: string) {
  for (const character of text) pressButton(character === '.' ? 'Decimal point' : character);
}

/** Writes get no answer, so each test sees what the panel shows from its queue alone. */
async function openFirstTeam(fields?: Partial<Tournament>, weightsLb: number[] = []) {
  signInAs(freeUser);
  const entrants = [createEntrant('Reel Deal', 21, weightsLb), createEntrant('Grass Rats', 22)];
  server.respond('get', '/tournaments/{id}/entrants', { version: 1, entrants });
  server.dropConnection('post', '/weighs');
  server.dropConnection('put', '/entrants/{id}/slip');
  renderWithProviders(<WeighInPanel tournament={createTournament(fields)} />, { server });
  fireEvent.press(await screen.findByText('Reel Deal'));
  await screen.findByRole('button', { name: 'Backspace' });
}

function waitForFailedSend() {
  return screen.findByText(/change saved on this phone/);
}

test('a key press does not re-render the team list', async () => {
  const rowSpy = jest.spyOn(teamRowModule, 'TeamRow');
  await openFirstTeam();
  expect(rowSpy).toHaveBeenCalled();
  rowSpy.mockClear();

  typeWeight('3.85');

  expect(rowSpy).not.toHaveBeenCalled();
});

test('a host with the standard rules sees no club control', async () => {
  await openFirstTeam();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('a fish beyond the limit culls the lightest', async () => {
  await openFirstTeam({ maxFish: 2 }, [1, 3]);

  typeWeight('2');
  pressButton('Save fish');

  await waitForFailedSend();
  expect(screen.getByLabelText(/1.00 lb, culled/)).toBeOnTheScreen();
});

test('Next team saves the typed weight first', async () => {
  await openFirstTeam();

  typeWeight('2.5');
  pressButton('Next team');

  await waitForFailedSend();
  expect(server.requests.find(({ path }) => path === '/weighs')?.body).toMatchObject({
    entrantId: 'Reel Deal',
    weightLb: 2.5,
  });
});

test('opening a saved fish saves the typed weight first', async () => {
  await openFirstTeam({}, [3]);
  typeWeight('2.5');

  pressButton('Fish 1, 3.00 lb');

  await waitForFailedSend();
  expect(screen.getByLabelText(/2.50 lb$/)).toBeOnTheScreen();
});

test('a big fish mark set after the last fish goes to the heaviest', async () => {
  await openFirstTeam({}, [2, 5, 3]);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Big fish' }));

  pressButton('Mark heaviest');

  await waitForFailedSend();
  expect(screen.getByLabelText(/5.00 lb, big fish/)).toBeOnTheScreen();
});

test('a weight that cannot be stored stays on the display', async () => {
  await openFirstTeam();
  typeWeight('2.5');
  jest.spyOn(WriteStorage.prototype, 'saveWrite').mockRejectedValueOnce(new Error('disk full'));

  pressButton('Save fish');

  await screen.findByText(/Free up some storage/);
  expect(await screen.findByText(/^2\.5\slb$/)).toBeOnTheScreen();
});

test('a bag of 10.25 lb with one dead fish nets 10.00 lb', async () => {
  await openFirstTeam(CLUB_EVENT);
  typeWeight('10.25');
  pressButton('Save bag');
  await waitForFailedSend();

  fireEvent.press(screen.getByRole('tab', { name: 'Penalties' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Increase Dead fish' }));

  expect(await screen.findByText('Boat 21 · 5 fish · 0.25 lb penalty · 10.00 lb')).toBeOnTheScreen();
});

test('opening Penalties saves the typed bag first', async () => {
  await openFirstTeam(CLUB_EVENT);
  typeWeight('9');

  fireEvent.press(screen.getByRole('tab', { name: 'Penalties' }));

  await waitForFailedSend();
  expect(screen.getByText('Boat 21 · 5 fish · 9.00 lb')).toBeOnTheScreen();
});

test('a big fish heavier than its bag is refused', async () => {
  await openFirstTeam(CLUB_EVENT);
  typeWeight('4');
  fireEvent.press(screen.getByRole('radio', { name: /Big fish/ }));
  typeWeight('5');

  pressButton('Save bag');

  expect(await screen.findByText('The big fish can’t weigh more than the bag.')).toBeOnTheScreen();
});
