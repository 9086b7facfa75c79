import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import type { Position } from '@/domain/astronomy';
import { roundPosition } from '@/domain/position';
import { DAY_MS } from '@/domain/time';
import { useApi } from '@/hooks/useApi';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { unwrapResponse } from '@/services/api/client';
import type { WaterList } from '@/services/api/schema';
import { useRecentWatersStore } from '@/store/recentWaters';

const SEARCH_DELAY_MS = 150;
const RESULT_COUNT = 25;
const POPULAR_COUNT = 5;

const selectWaters = ({ waters }: WaterList) => waters;

/** A recently opened water is returned at once, and refreshed in the background. */
export function useWater(id: string | null | undefined) {
  const api = useApi();
  const recentWater = useRecentWatersStore(({ waters }) => waters.find((water) => water.id === id));
  return useQuery({
    queryKey: ['waters', 'detail', id],
    queryFn: id
      ? ({ signal }) => unwrapResponse(api.GET('/waters/{id}', { params: { path: { id } }, signal }))
      : skipToken,
    initialData: recentWater,
    initialDataUpdatedAt: 0,
    staleTime: DAY_MS,
  });
}

/** Keeps the previous results on screen while the next ones load. */
export function useWaterSearch(text: string) {
  const api = useApi();
  const searchText = useDebouncedValue(text, SEARCH_DELAY_MS);
  return useQuery({
    queryKey: ['waters', 'search', searchText],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/waters', { params: { query: { q: searchText, limit: RESULT_COUNT } }, signal }),
      ),
    select: selectWaters,
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  });
}

export function useNearbyWaters(position: Position) {
  const api = useApi();
  const query = { ...roundPosition(position), limit: RESULT_COUNT };
  return useQuery({
    queryKey: ['waters', 'nearby', query],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/waters', { params: { query }, signal })),
    select: selectWaters,
    meta: { isPersisted: false },
  });
}

export function usePopularWaters() {
  const api = useApi();
  return useQuery({
    queryKey: ['waters', 'popular'],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/waters/popular', { params: { query: { limit: POPULAR_COUNT } }, signal })),
    select: selectWaters,
    staleTime: DAY_MS,
  });
}

export function useWaterReaches(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['waters', 'reaches', id],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/waters/{id}/reaches', { params: { path: { id } }, signal })),
    select: selectWaters,
    staleTime: DAY_MS,
  });
}
