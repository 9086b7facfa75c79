import { screen, waitFor } from '@testing-library/react-native';

import * as touchableModule from '@/components/ui/Touchable';
import type { RealtimeMessage, Scoreboard } from '@/services/api/schema';
import { setUpFakeServer } from '@/test/fakeServer';
import { renderWithProviders } from '@/test/render';
import { createScoreboard, createTournament } from '@/test/tournamentFixtures';

import { TournamentDetail } from './TournamentDetail';

jest.mock('expo-router', () => ({
  useRouter: () => ({}),
  useFocusEffect: (effect: () => undefined) =>
    jest.requireActual<typeof import('react')>('react').useEffect(effect, [effect]),
}));

const server = setUpFakeServer();
const tournament = createTournament({ entrantCount: 6 });
const PODIUM = { Alpha: 20, Bravo: 19, Charlie: 18 };

let touchableSpy: jest.SpiedFunction<typeof touchableModule.Touchable>;

async function renderScoreboard(totalsByTeam = { Delta: 10, Echo: 9, Foxtrot: 8 }) {
  touchableSpy = jest.spyOn(touchableModule, 'Touchable');
  server.respond('get', '/tournaments/{id}/scoreboard', createScoreboard(5, { ...PODIUM, ...totalsByTeam }));
  renderWithProviders(<TournamentDetail tournament={tournament} />, { server });
  await screen.findByLabelText(/^4th, Delta/);
  await waitFor(() => expect(server.socketMessages).toHaveLength(1));
}

function broadcast(scoreboard: Scoreboard) {
  server.broadcast({
    type: 'scoreboard',
    topic: `tournament:${tournament.id}`,
    scoreboard,
  } satisfies RealtimeMessage);
}

test('an update shows who moved', async () => {
  await renderScoreboard();

  broadcast(createScoreboard(6, { ...PODIUM, Foxtrot: 12, Delta: 10, Echo: 9 }));

  expect(await screen.findByLabelText(/^4th, Foxtrot.*up 2 places$/)).toBeOnTheScreen();
});

/** Returns a function that lists the labels of the rows and podium steps rendered since this call. */
function recordRowRenders() {
  touchableSpy.mockClear();
  return () => touchableSpy.mock.calls.flatMap(([props]) => props['aria-label']?.match(/^\w+, \w+/) ?? []);
}

test('an update re-renders only the rows that changed', async () => {
  await renderScoreboard();
  const listRenderedRows = recordRowRenders();

  broadcast(createScoreboard(6, { ...PODIUM, Delta: 10, Echo: 9.5, Foxtrot: 8 }));
  await screen.findByLabelText(/^5th, Echo, 9.50 lb/);

  expect(listRenderedRows()).toEqual(['5th, Echo']);
});

test('a team’s first fish does not re-render the teams that still wait', async () => {
  await renderScoreboard({ Delta: 10, Echo: 0, Foxtrot: 0 });
  const listRenderedRows = recordRowRenders();

  broadcast(createScoreboard(6, { ...PODIUM, Delta: 10, Foxtrot: 2, Echo: 0 }));
  await screen.findByLabelText(/^5th, Foxtrot/);

  expect(listRenderedRows()).toEqual(['5th, Foxtrot']);
});

test('a lost socket is shown, and the reconnect refetches', async () => {
  await renderScoreboard();
  server.respond(
    'get',
    '/tournaments/{id}/scoreboard',
    createScoreboard(6, { ...PODIUM, Echo: 11, Delta: 10, Foxtrot: 8 }),
  );

  server.closeSockets();

  await screen.findByText('Not live');
  expect(await screen.findByLabelText(/^4th, Echo/, {}, { timeout: 10_000 })).toBeOnTheScreen();
});
