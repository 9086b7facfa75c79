import { useSpots } from '@/hooks/logbook/useSpots';
import { useLogbookSummary } from '@/hooks/logbook/useTrips';

/** Keeps spots, trips and totals on the phone, for an angler who loses signal before opening the Logbook tab. */
export function LogbookPreloader() {
  useSpots();
  // The summary also loads the first page of trips.
  useLogbookSummary();
  return null;
}
