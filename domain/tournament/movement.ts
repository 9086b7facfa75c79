import type { Result } from '@/services/api/schema';

/** Returns the places gained (negative when lost) by entrant id, for teams with fish in both lists. */
export function computeMovements(
  previousResults: readonly Result[],
  results: readonly Result[],
): ReadonlyMap<string, number> {
  const previousPlaces = new Map(
    previousResults.filter(({ totalLb }) => totalLb > 0).map(({ entrantId, place }) => [entrantId, place]),
  );
  const movements = new Map<string, number>();
  for (const { entrantId, place, totalLb } of results) {
    const movement = (previousPlaces.get(entrantId) ?? place) - place;
    if (movement !== 0 && totalLb > 0) movements.set(entrantId, movement);
  }
  return movements;
}
