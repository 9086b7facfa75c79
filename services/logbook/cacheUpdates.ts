import { noop } from '@tanstack/react-query';

import type { Spot, Trip, TripPage } from '@/services/api/schema';
import type { WriteContext } from '@/services/sync/writeDefinition';

import {
  createSpotsQuery,
  createSummaryQuery,
  createTripQuery,
  createTripsQuery,
  logbookQueryKey,
} from './queries';
import { adjustSummary } from './summary';

// Both functions first restore the persisted list, so that the acknowledged record stays readable even
// if the signal is lost before the next fetch. They then cancel fetches that began before the write.

/** Puts an acknowledged trip in the query cache. A null `trip` was deleted. */
export async function storeAcknowledgedTrip(id: string, trip: Trip | null, context: WriteContext) {
  const { api, queryClient, signal } = context;
  const tripsQuery = createTripsQuery(api);
  await queryClient.infiniteQuery({ ...tripsQuery, staleTime: 'static' }).catch(noop);
  await queryClient.cancelQueries({ queryKey: logbookQueryKey });
  if (signal.aborted) return;

  const pages = queryClient.getQueryData(tripsQuery.queryKey)?.pages ?? [];
  const previousTrips = pages.flatMap((page) => page.trips).filter((listed) => listed.id === id);
  const currentTrips = trip ? [trip] : [];
  const replaceTrip = (page: TripPage, index: number) => ({
    ...page,
    trips: [...page.trips.filter((listed) => listed.id !== id), ...(index === 0 ? currentTrips : [])],
  });

  queryClient.setQueryData(
    tripsQuery.queryKey,
    (data) => data && { ...data, pages: data.pages.map(replaceTrip) },
  );
  queryClient.setQueryData(createTripQuery(api, id).queryKey, (cached) =>
    cached === undefined ? cached : trip,
  );
  queryClient.setQueryData(
    createSummaryQuery(api).queryKey,
    (summary) => summary && adjustSummary(summary, previousTrips, currentTrips),
  );
  void queryClient.invalidateQueries({ queryKey: logbookQueryKey });
}

/** Puts an acknowledged spot in the query cache. A null `spot` was deleted. */
export async function storeAcknowledgedSpot(id: string, spot: Spot | null, context: WriteContext) {
  const { api, queryClient, signal } = context;
  const spotsQuery = createSpotsQuery(api);
  await queryClient.query({ ...spotsQuery, staleTime: 'static' }).catch(noop);
  await queryClient.cancelQueries({ queryKey: logbookQueryKey });
  if (signal.aborted) return;

  queryClient.setQueryData(
    spotsQuery.queryKey,
    (spots) => spots && [...spots.filter((listed) => listed.id !== id), ...(spot ? [spot] : [])],
  );
  void queryClient.invalidateQueries({ queryKey: logbookQueryKey });
}
