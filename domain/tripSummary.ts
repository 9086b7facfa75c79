import { formatPosition } from './mapCamera';
import { formatDate } from './time';

interface NamedPosition {
  lat: number;
  lon: number;
  spotName?: string | null;
  waterName?: string | null;
}

/** The most specific name that a location has. */
export const getLocationName = (location: NamedPosition) =>
  location.spotName ?? location.waterName ?? formatPosition(location);

/** What `getLocationName` leaves out: the water of a spot, or else the coordinates. */
export function getLocationDetail(location: NamedPosition): string | undefined {
  const { spotName, waterName } = location;
  if (spotName && waterName) return waterName;
  return (spotName ?? waterName) ? formatPosition(location) : undefined;
}

export const getCatchWeights = (catches: readonly { weightLb: number | null }[]) =>
  catches.flatMap(({ weightLb }) => weightLb ?? []);

/** Null when no fish was weighed. */
export function getBestWeight(catches: readonly { weightLb: number | null }[]): number | null {
  const weights = getCatchWeights(catches);
  return weights.length > 0 ? Math.max(...weights) : null;
}

/** Inserts a heading such as "May 2027" before each month. A trip's month is that of its own time zone. */
export function insertMonthHeadings<Trip extends { start: string; timeZone: string }>(
  trips: readonly Trip[],
): (Trip | string)[] {
  const tripsByMonth = new Map<string, Trip[]>();
  for (const trip of trips) {
    const month = formatDate(trip.start, trip.timeZone, 'month');
    tripsByMonth.set(month, [...(tripsByMonth.get(month) ?? []), trip]);
  }
  return [...tripsByMonth].flatMap(([month, monthTrips]) => [month, ...monthTrips]);
}

/** The distinct species and baits of `trips` (newest first), most recently used first. */
export function getRecentChoices(
  trips: readonly { catches: readonly { species: string; bait: string | null }[] }[],
) {
  const catches = trips.flatMap((trip) => [...trip.catches].reverse());
  return {
    species: [...new Set(catches.flatMap(({ species }) => species || []))],
    baits: [...new Set(catches.flatMap(({ bait }) => (bait ? [bait] : [])))],
  };
}
