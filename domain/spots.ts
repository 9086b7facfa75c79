import { formatPosition } from './mapCamera';
import { formatCount, joinDetails } from './numbers';

interface SpotSummary {
  name: string;
  lat: number;
  lon: number;
  waterName: string | null;
  tripCount: number;
  catchCount: number;
}

/** "Lake Guntersville · 6 trips, 31 fish". */
export function formatSpotDetails(spot: SpotSummary): string {
  const totals = `${formatCount(spot.tripCount, 'trip')}, ${formatCount(spot.catchCount, 'fish', 'fish')}`;
  return joinDetails(spot.waterName ?? formatPosition(spot), spot.tripCount > 0 && totals);
}

/** Keeps the spots whose name or water contains `searchText`. */
export function filterSpots<Spot extends SpotSummary>(spots: readonly Spot[], searchText: string): Spot[] {
  const query = searchText.trim().toLowerCase();
  return spots.filter(({ name, waterName }) => `${name} ${waterName ?? ''}`.toLowerCase().includes(query));
}
