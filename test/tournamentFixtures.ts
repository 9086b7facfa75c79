import { DEFAULT_CLUB_RULES } from '@/domain/tournament/clubRulesForm';
import type { Entrant, EntrantWeigh, Result, Scoreboard, Tournament } from '@/services/api/schema';

const TIMESTAMP = '2027-05-08T11:00:00.000Z';

export function createTournament(fields: Partial<Tournament> = {}): Tournament {
  return {
    id: 'tournament-1',
    hostId: 'host-1',
    hostName: 'Sam Whitlock',
    seriesId: null,
    seriesName: null,
    name: 'Spring Open',
    waterId: 'gnis-1286448',
    water: {
      id: 'gnis-1286448',
      name: 'Guntersville Lake',
      type: 'lake',
      state: 'AL',
      lat: 34.54,
      lon: -86.12,
    },
    date: '2027-05-08',
    startAt: TIMESTAMP,
    endAt: '2027-05-08T20:00:00.000Z',
    format: 'totalWeight',
    maxFish: 5,
    bigFishBonus: 5,
    status: 'live',
    rulesText: '',
    clubRules: DEFAULT_CLUB_RULES,
    inheritsClubRules: true,
    ruleSentences: [],
    entrantCount: 0,
    myEntrantId: null,
    shareUrl: 'https://weighpoint.example/tournament-1',
    ...fields,
  };
}

export function createWeigh(id: string, entrantId: string, weightLb: number): EntrantWeigh {
  return {
    id,
    entrantId,
    weightLb,
    isBigFish: false,
    isCulled: false,
    enteredAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
  };
}

/** The entrant's id is its `teamName`. */
export function createEntrant(teamName: string, boatNumber: number, weightsLb: number[] = []): Entrant {
  return {
    id: teamName,
    tournamentId: 'tournament-1',
    userId: null,
    teamId: null,
    teamName,
    boatNumber,
    isGuest: false,
    updatedAt: TIMESTAMP,
    slip: null,
    weighs: weightsLb.map((weightLb, index) => createWeigh(`${teamName}-${index}`, teamName, weightLb)),
  };
}

/** Teams take their places in the order given. */
export function createScoreboard(version: number, totalsByTeam: Record<string, number>): Scoreboard {
  const results = Object.entries(totalsByTeam).map(([teamName, totalLb], index): Result => ({
    entrantId: teamName,
    teamName,
    isGuest: false,
    status: totalLb > 0 ? 'weighed' : 'pending',
    place: index + 1,
    isTied: false,
    fishCount: totalLb > 0 ? 1 : 0,
    penaltyLb: 0,
    totalLb,
    points: 100 - index,
  }));
  return {
    tournamentId: 'tournament-1',
    version,
    status: 'live',
    updatedAt: TIMESTAMP,
    weighedCount: results.length,
    bigFish: null,
    results,
  };
}
