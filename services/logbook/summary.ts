import { getBestWeight } from '@/domain/tripSummary';
import type { LogbookSummary, Trip } from '@/services/api/schema';

function summarizeTrips(trips: readonly Trip[]) {
  const catches = trips.flatMap((trip) => trip.catches);
  return {
    catchCount: catches.length,
    bestWeightLb: getBestWeight(catches) ?? 0,
  };
}

/** Returns `summary` as it stands once `previousTrips`, which it includes, have become `currentTrips`. */
export function adjustSummary(
  summary: LogbookSummary,
  previousTrips: readonly Trip[],
  currentTrips: readonly Trip[],
): LogbookSummary {
  const previous = summarizeTrips(previousTrips);
  const current = summarizeTrips(currentTrips);
  // If the best fish was among `previousTrips`, the best of the other trips is unknown until the next fetch.
  const otherBestWeightLb = summary.bestWeightLb === previous.bestWeightLb ? 0 : (summary.bestWeightLb ?? 0);
  return {
    tripCount: Math.max(0, summary.tripCount - previousTrips.length + currentTrips.length),
    catchCount: Math.max(0, summary.catchCount - previous.catchCount + current.catchCount),
    bestWeightLb: Math.max(otherBestWeightLb, current.bestWeightLb) || null,
  };
}
