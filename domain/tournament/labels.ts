import { formatCount, joinDetails } from '@/domain/numbers';
import { formatWeight, type WeightUnit } from '@/domain/weight';
import type { Result, Series, Tournament } from '@/services/api/schema';

/** "1st", "12th", "23rd". */
export function formatOrdinal(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  return `${place}${isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][place % 10] ?? 'th')}`;
}

/** "4", or "T5" for a shared place. */
export function formatPlace({ place, isTied }: Pick<Result, 'place' | 'isTied'>): string {
  return `${isTied ? 'T' : ''}${place}`;
}

/** "4th" or "Tied 5th". */
export function describePlace({ place, isTied }: Pick<Result, 'place' | 'isTied'>): string {
  return `${isTied ? 'Tied ' : ''}${formatOrdinal(place)}`;
}

/** "3rd · 153 points", or "3rd · Guest". */
export function describePlaceAndPoints(
  result: Pick<Result, 'place' | 'isTied' | 'points'> & { isGuest?: boolean },
): string {
  return joinDetails(describePlace(result), result.isGuest ? 'Guest' : formatCount(result.points, 'point'));
}

export function describeFormat({ format, maxFish }: Pick<Tournament, 'format' | 'maxFish'>): string {
  return format === 'bigFishOnly' || maxFish === 1 ? 'Heaviest fish' : `Best ${maxFish} fish`;
}

/** "4 fish · 0.25 lb penalty", or why the team has no weight. */
export function describeCatch(
  { status, fishCount, penaltyLb }: Pick<Result, 'status' | 'fishCount' | 'penaltyLb'>,
  unit: WeightUnit,
): string {
  switch (status) {
    case 'pending':
      return 'Not weighed';
    case 'didNotWeigh':
      return 'Did not weigh';
    case 'disqualified':
      return 'Disqualified';
    case 'weighed':
      return joinDetails(
        fishCount === 0 ? 'No fish' : `${fishCount} fish`,
        penaltyLb > 0 && `${formatWeight(penaltyLb, unit)} penalty`,
      );
  }
}

/** "17 of 24 weighed in", or null without teams. */
export function describeWeighInProgress(weighedCount: number, teamCount: number): string | null {
  return teamCount === 0 ? null : `${weighedCount} of ${teamCount} weighed in`;
}

/** "3 of 8 events · 1 live". */
export function describeSeriesProgress({ eventCount, finalEventCount, liveEventCount }: Series): string {
  if (eventCount === 0) return 'No events yet';
  return joinDetails(
    `${finalEventCount + liveEventCount} of ${formatCount(eventCount, 'event')}`,
    liveEventCount > 0 && `${liveEventCount} live`,
  );
}

/** The spoken form of a scoreboard row: "3rd, Grass Rats, 18.02 lb, 153 points, 5 fish". */
export function describeResult(result: Result, unit: WeightUnit): string {
  const { teamName, totalLb, points, isGuest } = result;
  return [
    describePlace(result),
    teamName,
    formatWeight(totalLb, unit),
    isGuest ? 'guest' : formatCount(points, 'point'),
    describeCatch(result, unit),
  ].join(', ');
}

/** "+20" or "−5". */
export function formatSignedPoints(points: number): string {
  return `${points < 0 ? '−' : '+'}${Math.abs(points)}`;
}
