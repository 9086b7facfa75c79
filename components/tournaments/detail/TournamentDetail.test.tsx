import { screen, waitFor } from '@testing-library/react-native';

import * as rankRowModule from '@/components/tournaments/ranking/RankRow';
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

async function renderScoreboard() {
  server.respond(
    'get',
    '/tournaments/{id}/scoreboard',
    createScoreboard(5, { ...PODIUM, Delta: 10, Echo: 9, Foxtrot: 8 }),
  );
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

test('an update re-renders only the rows that changed', async () => {
  const rowSpy = jest.spyOn(rankRowModule, 'RankRow');
  await renderScoreboard();
  rowSpy.mockClear();

  broadcast(createScoreboard(6, { ...PODIUM, Delta: 10, Echo: 9.5, Foxtrot: 8 }));
  await screen.findByLabelText(/^5th, Echo, 9.50 lb/);

  expect(rowSpy.mock.calls.map(([{ teamName }]) => teamName)).toEqual(['Echo']);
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
