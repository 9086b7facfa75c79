import vectorFile from '@/server/internal/scoring/testdata/vectors.json';
import type { Result, Weigh, WeighSlip } from '@/services/api/schema';
import { createEntrant, createTournament } from '@/test/tournamentFixtures';

import { findNextWaitingEntrant, sortUnofficially, tallyEntrant, type ScoringRules } from './unofficialOrder';

interface Vector {
  name: string;
  tournament: ScoringRules;
  entrants: { teamName: string; slip: WeighSlip | null; weighs: Pick<Weigh, 'weightLb'>[] }[];
  expected: Pick<Result, 'teamName' | 'totalLb' | 'fishCount'>[];
}

test.each(vectorFile as unknown as Vector[])(
  'matches the server: $name',
  ({ tournament, entrants, expected }) => {
    const tallies = entrants.map(({ teamName, slip, weighs }, index) =>
      tallyEntrant(
        {
          ...createEntrant(
            teamName,
            index + 1,
            weighs.map(({ weightLb }) => weightLb),
          ),
          slip,
        },
        tournament,
      ),
    );

    const actual = sortUnofficially(tallies, tournament.clubRules.tieBreaks);

    expect(actual.map(({ entrant, totalLb, fishCount }) => [entrant.teamName, totalLb, fishCount])).toEqual(
      expected.map(({ teamName, totalLb, fishCount }) => [teamName, totalLb, fishCount]),
    );
  },
);

describe('findNextWaitingEntrant', () => {
  const tallies = [
    createEntrant('A', 1),
    createEntrant('B', 2),
    createEntrant('C', 3, [2]),
    createEntrant('D', 4),
  ].map((entrant) => tallyEntrant(entrant, createTournament()));

  test('skips teams that have weighed in', () => {
    expect(findNextWaitingEntrant(tallies, 2)?.teamName).toBe('D');
  });

  test('wraps around after the last boat', () => {
    expect(findNextWaitingEntrant(tallies, 4)?.teamName).toBe('A');
  });
});
