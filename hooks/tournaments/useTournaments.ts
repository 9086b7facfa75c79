import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getCurrentStatus } from '@/domain/tournament/schedule';
import { useSession } from '@/hooks/account/useSession';
import { useApi } from '@/hooks/useApi';
import { useNow } from '@/hooks/useNow';
import { unwrapResponse } from '@/services/api/client';
import type { operations, Tournament } from '@/services/api/schema';
import { keepNewerVersion } from '@/services/realtime/versioning';
import { tournamentKeys } from '@/services/tournaments/queryKeys';

import { useLiveTopic } from './useLiveTopic';

export type TournamentFilters = Omit<
  NonNullable<operations['listTournaments']['parameters']['query']>,
  'cursor'
>;

export function useTournamentList(filters: TournamentFilters, isEnabled = true) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: tournamentKeys.list(filters),
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/tournaments', { params: { query: { ...filters, cursor } }, signal })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({
      tournaments: pages.flatMap((page) => page.tournaments),
      liveCount: pages[0]?.liveCount ?? 0,
    }),
    enabled: isEnabled,
    meta: { isPersisted: !filters.q },
  });
}

/** The tournament, with a status that follows the clock. */
export function useTournament(id: string) {
  const api = useApi();
  const now = useNow();
  return useQuery({
    queryKey: tournamentKeys.detail(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/tournaments/{id}', { params: { path: { id } }, signal })),
    select: (tournament) => ({ ...tournament, status: getCurrentStatus(tournament, now) }),
  });
}

export function useIsHost({ hostId }: Pick<Tournament, 'hostId'>): boolean {
  return useSession().user?.id === hostId;
}

/** The scoreboard, kept current over the socket. */
export function useLiveScoreboard({ id, status, entrantCount }: Tournament) {
  const api = useApi();
  const queryClient = useQueryClient();
  const connectionStatus = useLiveTopic('tournament', id, status === 'upcoming' || status === 'live');
  const query = useQuery({
    queryKey: tournamentKeys.scoreboard(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/tournaments/{id}/scoreboard', { params: { path: { id } }, signal })),
    structuralSharing: keepNewerVersion,
  });

  // The socket carries only the scoreboard, so a disagreement between the two is settled by refetching.
  const scoreboard = query.data;
  const hasStatusMismatch = scoreboard !== undefined && scoreboard.status !== status;
  const hasCountMismatch = scoreboard !== undefined && scoreboard.results.length !== entrantCount;
  useEffect(() => {
    if (!hasStatusMismatch && !hasCountMismatch) return;
    // The scoreboard can be the stale one, because a final tournament no longer subscribes.
    const queryKey = hasStatusMismatch ? tournamentKeys.record(id) : tournamentKeys.detail(id);
    void queryClient.invalidateQueries({ queryKey });
    void queryClient.invalidateQueries({ queryKey: tournamentKeys.lists });
  }, [queryClient, id, hasStatusMismatch, hasCountMismatch, scoreboard?.version]);

  return { query, connectionStatus };
}

/** Returns a function that refetches the tournament, its scoreboard and its entrants. */
export function useRefreshTournament(id: string) {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: tournamentKeys.record(id) });
}
