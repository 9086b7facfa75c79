import { sumWeights } from '@/domain/weight';
import type { EntrantStatus, TieBreak, Tournament, Weigh } from '@/services/api/schema';

import type { LocalEntrant } from './entrantChanges';

export type ScoringRules = Pick<Tournament, 'format' | 'maxFish' | 'clubRules'>;

export interface Tally {
  entrant: LocalEntrant;
  status: EntrantStatus;
  fishCount: number;
  liveFishCount: number;
  heaviestFishLb: number;
  penaltyLb: number;
  /** Net of penalties; 0 means no fish. */
  totalLb: number;
}

const STATUS_ORDER: Record<EntrantStatus, number> = {
  pending: 0,
  weighed: 0,
  didNotWeigh: 1,
  disqualified: 2,
};

const TIE_BREAK_FIELDS = {
  liveFish: 'liveFishCount',
  totalFish: 'fishCount',
  bigFish: 'heaviestFishLb',
} as const satisfies Record<TieBreak, keyof Tally>;

/** Returns the heaviest `maxFish` of `weighs`, which are in order of entry; the rest are culled. */
export function selectCountedWeighs(weighs: readonly Weigh[], maxFish: number): Weigh[] {
  return [...weighs].sort((first, second) => second.weightLb - first.weightLb).slice(0, maxFish);
}

export function tallyEntrant(entrant: LocalEntrant, { format, maxFish, clubRules }: ScoringRules): Tally {
  const { status = 'pending', deadFishCount = 0, deductions = [] } = entrant.slip ?? {};
  if (status === 'didNotWeigh' || status === 'disqualified') {
    return { entrant, status, fishCount: 0, liveFishCount: 0, heaviestFishLb: 0, penaltyLb: 0, totalLb: 0 };
  }

  const { fishCount, grossLb, heaviestFishLb } = summarizeCatch(entrant, maxFish);
  const penaltyLb = sumWeights([
    deadFishCount * clubRules.deadFishPenaltyLb,
    ...deductions.map(({ weightLb }) => weightLb),
  ]);
  return {
    entrant,
    status: fishCount > 0 ? 'weighed' : status,
    fishCount,
    liveFishCount: Math.max(fishCount - deadFishCount, 0),
    heaviestFishLb,
    penaltyLb,
    totalLb: Math.max(sumWeights([format === 'bigFishOnly' ? heaviestFishLb : grossLb, -penaltyLb]), 0),
  };
}

function summarizeCatch({ slip, weighs }: LocalEntrant, maxFish: number) {
  if (slip?.bag) {
    const { fishCount, weightLb, bigFishLb } = slip.bag;
    return { fishCount, grossLb: weightLb, heaviestFishLb: fishCount === 1 ? weightLb : (bigFishLb ?? 0) };
  }
  const weightsLb = selectCountedWeighs(weighs, maxFish).map(({ weightLb }) => weightLb);
  return { fishCount: weightsLb.length, grossLb: sumWeights(weightsLb), heaviestFishLb: weightsLb[0] ?? 0 };
}

/** Orders tallies as the server orders results. Places and points are the server's alone. */
export function sortUnofficially(tallies: readonly Tally[], tieBreaks: readonly TieBreak[]): Tally[] {
  const compareTieBreaks = (first: Tally, second: Tally) =>
    tieBreaks
      .map((tieBreak) => second[TIE_BREAK_FIELDS[tieBreak]] - first[TIE_BREAK_FIELDS[tieBreak]])
      .find((difference) => difference !== 0) ?? 0;

  return [...tallies].sort(
    (first, second) =>
      STATUS_ORDER[first.status] - STATUS_ORDER[second.status] ||
      second.totalLb - first.totalLb ||
      (first.totalLb > 0 ? compareTieBreaks(first, second) : 0) ||
      // Not localeCompare: the server compares code points.
      (first.entrant.teamName.toLowerCase() < second.entrant.teamName.toLowerCase() ? -1 : 1),
  );
}

/** Returns the first team after `boatNumber` that has not weighed in, wrapping around. */
export function findNextWaitingEntrant(
  tallies: readonly Tally[],
  boatNumber: number,
): LocalEntrant | undefined {
  const waitingEntrants = tallies
    .filter(({ status, entrant }) => status === 'pending' && entrant.boatNumber !== boatNumber)
    .map(({ entrant }) => entrant)
    .sort((first, second) => first.boatNumber - second.boatNumber);
  return waitingEntrants.find((entrant) => entrant.boatNumber > boatNumber) ?? waitingEntrants[0];
}
