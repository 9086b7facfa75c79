import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useQueuedWrites } from '@/hooks/sync/useQueuedWrites';
import { useWriteQueue } from '@/hooks/sync/useWriteQueue';
import { useApi } from '@/hooks/useApi';
import type { Trip } from '@/services/api/schema';
import { overlayTrips } from '@/services/logbook/overlay';
import { createSummaryQuery, createTripQuery, createTripsQuery } from '@/services/logbook/queries';
import { adjustSummary } from '@/services/logbook/summary';
import { enqueueTripDeletion, enqueueTripEdit, type TripEdit } from '@/services/logbook/tripWrites';

import { useHasLogbook } from './useHasLogbook';

function useStoredTrips() {
  const query = useInfiniteQuery({ ...createTripsQuery(useApi()), enabled: useHasLogbook() });
  const storedTrips = useMemo(() => query.data?.pages.flatMap((page) => page.trips), [query.data]);
  return { storedTrips, query };
}

/** The loaded trips with queued writes applied, newest first. */
export function useTrips() {
  const { storedTrips, query } = useStoredTrips();
  const writes = useQueuedWrites();
  const trips = useMemo(() => {
    const overlaidTrips = overlayTrips(storedTrips ?? [], writes);
    // Trips logged offline are listed even if the server's list has never loaded.
    return storedTrips || overlaidTrips.length > 0 ? overlaidTrips : undefined;
  }, [storedTrips, writes]);
  return { trips, query };
}

/** `trip` is null when it does not exist, and undefined while that is unknown. */
export function useTrip(id: string) {
  const query = useQuery({ ...createTripQuery(useApi(), id), enabled: useHasLogbook() });
  const { storedTrips } = useStoredTrips();
  const writes = useQueuedWrites();
  const storedTrip = query.data === undefined ? storedTrips?.find((listed) => listed.id === id) : query.data;

  const trip = useMemo(() => {
    const tripWrites = writes.filter((write) => write.recordId === id);
    if (tripWrites.length === 0) return storedTrip;
    return overlayTrips(storedTrip ? [storedTrip] : [], tripWrites).at(0) ?? null;
  }, [id, storedTrip, writes]);
  return { trip, query };
}

export function useLogbookSummary() {
  const query = useQuery({ ...createSummaryQuery(useApi()), enabled: useHasLogbook() });
  const { storedTrips } = useStoredTrips();
  const writes = useQueuedWrites();
  const summary = useMemo(
    () => query.data && adjustSummary(query.data, storedTrips ?? [], overlayTrips(storedTrips ?? [], writes)),
    [query.data, storedTrips, writes],
  );
  return { summary, query };
}

export function useSaveTrip() {
  const queue = useWriteQueue();
  return useMutation({ mutationFn: (edit: TripEdit) => enqueueTripEdit(queue, edit) });
}

export function useDeleteTrip() {
  const queue = useWriteQueue();
  return useMutation({ mutationFn: (trip: Trip) => enqueueTripDeletion(queue, trip) });
}
