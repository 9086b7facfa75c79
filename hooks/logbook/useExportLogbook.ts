import { useMutation } from '@tanstack/react-query';

import { formatDate, getDeviceTimeZone } from '@/domain/time';
import { useWriteQueue } from '@/hooks/sync/useWriteQueue';
import { useApi } from '@/hooks/useApi';
import { useAdapters } from '@/services/adapters/AdaptersContext';
import { type ApiClient, unwrapResponse } from '@/services/api/client';
import type { Trip, TripPage } from '@/services/api/schema';
import { overlayTrips } from '@/services/logbook/overlay';
import { formatTripsCsv } from '@/services/logbook/tripsCsv';

const MAX_PAGE_SIZE = 100;

async function fetchAllTrips(api: ApiClient) {
  const trips: Trip[] = [];
  let cursor: string | undefined;
  do {
    const page: TripPage = await unwrapResponse(
      api.GET('/trips', { params: { query: { cursor, limit: MAX_PAGE_SIZE } } }),
    );
    trips.push(...page.trips);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return trips;
}

/** Shares every trip as CSV, including those that have not synced. */
export function useExportLogbook() {
  const api = useApi();
  const queue = useWriteQueue();
  const { sharing } = useAdapters();

  return useMutation({
    mutationFn: async () => {
      // Read before fetching: a write acknowledged in between would otherwise be in neither.
      const { writes } = queue;
      const trips = overlayTrips(await fetchAllTrips(api), writes);
      const name = `weighpoint-logbook-${formatDate(Date.now(), getDeviceTimeZone(), 'iso')}.csv`;
      await sharing.shareFile({ name, mimeType: 'text/csv', content: formatTripsCsv(trips) });
    },
  });
}
