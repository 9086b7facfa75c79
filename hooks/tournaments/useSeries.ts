import { skipToken, useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useApi } from '@/hooks/useApi';
import { unwrapResponse } from '@/services/api/client';
import type { SeriesInput } from '@/services/api/schema';
import { keepNewerVersion } from '@/services/realtime/versioning';
import { seriesKeys } from '@/services/tournaments/queryKeys';

import { useLiveTopic } from './useLiveTopic';
import { useInvalidateTournaments } from './useTournamentMutations';

export interface SeriesFilters {
  q?: string;
  mine?: boolean;
  limit?: number;
}

export function useSeriesList(filters: SeriesFilters) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: seriesKeys.list(filters),
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/series', { params: { query: { ...filters, cursor } }, signal })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.series),
    meta: { isPersisted: !filters.q },
  });
}

export function useSeries(id: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: seriesKeys.detail(id ?? ''),
    queryFn: id
      ? ({ signal }) => unwrapResponse(api.GET('/series/{id}', { params: { path: { id } }, signal }))
      : skipToken,
  });
}

/** The standings, kept current over the socket. */
export function useLiveStandings(id: string) {
  const api = useApi();
  const connectionStatus = useLiveTopic('series', id);
  const query = useQuery({
    queryKey: seriesKeys.standings(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/series/{id}/standings', { params: { path: { id } }, signal })),
    structuralSharing: keepNewerVersion,
  });
  return { query, connectionStatus };
}

/** Creates a series when `id` is undefined. */
export function useSaveSeries(id: string | undefined) {
  const api = useApi();
  const queryClient = useQueryClient();
  const invalidateTournaments = useInvalidateTournaments();
  const [idempotencyKey] = useState(randomUUID);
  return useMutation({
    mutationFn: (body: SeriesInput) =>
      unwrapResponse(
        id === undefined
          ? api.POST('/series', { params: { header: { 'Idempotency-Key': idempotencyKey } }, body })
          : api.PUT('/series/{id}', { params: { path: { id } }, body }),
      ),
    onSuccess: (series) => {
      queryClient.setQueryData(seriesKeys.detail(series.id), series);
      invalidateTournaments();
    },
  });
}

export function useDeleteSeries() {
  const api = useApi();
  return useMutation({
    mutationFn: (id: string) => api.DELETE('/series/{id}', { params: { path: { id } } }),
    onSuccess: useInvalidateTournaments(),
  });
}

/** Returns a function that refetches the series, its standings and its roster. */
export function useRefreshSeries(id: string) {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: seriesKeys.record(id) });
}
