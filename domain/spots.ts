import { formatPosition } from './mapCamera';
import { formatCount } from './numbers';

interface SpotSummary {
  name: string;
  lat: number;
  lon: number;
  waterName: string | null;
  tripCount: number;
  catchCount: number;
}

/** The water of a spot, or its coordinates. */
export const formatSpotLocation = (spot: SpotSummary) => spot.waterName ?? formatPosition(spot);

/** "6 trips, 31 fish"; undefined for a spot without trips. */
export function formatSpotTotals({ tripCount, catchCount }: SpotSummary): string | undefined {
  if (tripCount === 0) return undefined;
  return `${formatCount(tripCount, 'trip')}, ${formatCount(catchCount, 'fish', 'fish')}`;
}

/** Keeps the spots whose name or water contains `searchText`. */
export function filterSpots<Spot extends SpotSummary>(spots: readonly Spot[], searchText: string): Spot[] {
  const query = searchText.trim().toLowerCase();
  return spots.filter(({ name, waterName }) => `${name} ${waterName ?? ''}`.toLowerCase().includes(query));
}
