import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { ApiError } from '@/services/api/ApiError';
import { type ApiClient, unwrapResponse } from '@/services/api/client';
import type { Trip } from '@/services/api/schema';

/** The prefix of every query that a trip or spot write can change. */
export const logbookQueryKey = ['logbook'] as const;

export function createTripsQuery(api: ApiClient) {
  return infiniteQueryOptions({
    queryKey: [...logbookQueryKey, 'trips'],
    // The first page has the empty cursor, because `undefined` does not survive persistence as JSON.
    initialPageParam: '',
    queryFn: ({ pageParam, signal }) =>
      unwrapResponse(api.GET('/trips', { params: { query: { cursor: pageParam || undefined } }, signal })),
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** The data is null for a trip that the server does not have. */
export function createTripQuery(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: [...logbookQueryKey, 'trip', id],
    queryFn: async ({ signal }): Promise<Trip | null> => {
      try {
        return await unwrapResponse(api.GET('/trips/{id}', { params: { path: { id } }, signal }));
      } catch (error) {
        if (error instanceof ApiError && error.code === 'notFound') return null;
        throw error;
      }
    },
    // Offline, a trip is read from the persisted list.
    meta: { isPersisted: false },
  });
}

export function createSummaryQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [...logbookQueryKey, 'summary'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/logbook/summary', { signal })),
  });
}

export function createSpotsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [...logbookQueryKey, 'spots'],
    queryFn: async ({ signal }) => (await unwrapResponse(api.GET('/spots', { signal }))).spots,
  });
}
