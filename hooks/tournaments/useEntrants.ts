import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { applyChange } from '@/domain/tournament/entrantChanges';
import { tallyEntrant } from '@/domain/tournament/unofficialOrder';
import { useQueuedWrites } from '@/hooks/sync/useQueuedWrites';
import { useApi } from '@/hooks/useApi';
import type { Tournament } from '@/services/api/schema';
import type { SyncStatus } from '@/services/sync/queuedWrite';
import { isWriteOf } from '@/services/sync/writeDefinition';
import { createEntrantsQuery } from '@/services/tournaments/entrantsQuery';
import { scoringWrite } from '@/services/tournaments/scoringWrite';

/** The tournament's writes that the server has not acknowledged, oldest first. */
export function useUnsentScoringWrites(tournamentId: string) {
  const writes = useQueuedWrites();
  return useMemo(
    () =>
      writes
        .filter((write) => isWriteOf(scoringWrite, write))
        .filter(({ payload }) => payload.tournamentId === tournamentId),
    [writes, tournamentId],
  );
}

/** The server's entrants with this phone's unsent changes applied. Refetches when `scoreboardVersion` is newer. */
export function useEntrants(tournamentId: string, scoreboardVersion = 0) {
  const api = useApi();
  const writes = useUnsentScoringWrites(tournamentId);
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery(
    createEntrantsQuery(api, tournamentId),
  );

  const listVersion = data?.version ?? Infinity;
  useEffect(() => {
    if (listVersion < scoreboardVersion) void refetch({ cancelRefetch: false });
  }, [listVersion, scoreboardVersion, refetch]);

  const entrants = useMemo(
    () =>
      data &&
      writes
        // A refused weight must not count. A refused team stays, so that the host can correct its name.
        .filter(({ refusal, payload }) => refusal === null || payload.change.type === 'saveEntrant')
        .map(({ payload }) => payload.change)
        .reduce(applyChange, data.entrants),
    [data, writes],
  );

  return { data: entrants, dataUpdatedAt, error, isFetching, refetch };
}

/** Each entrant's catch as this phone knows it; empty until the entrants are loaded. */
export function useTallies(tournament: Tournament, scoreboardVersion: number | undefined) {
  const query = useEntrants(tournament.id, scoreboardVersion);
  const tallies = useMemo(
    () => (query.data ?? []).map((entrant) => tallyEntrant(entrant, tournament)),
    [query.data, tournament],
  );
  return { query, tallies };
}

/** Returns a function that gives the sync status of an entrant together with its weights. */
export function useEntrantSyncStatus(tournamentId: string) {
  const writes = useUnsentScoringWrites(tournamentId);
  return (entrantId: string): SyncStatus => {
    const entrantWrites = writes.filter(({ payload }) => payload.change.entrantId === entrantId);
    if (entrantWrites.length === 0) return 'synced';
    return entrantWrites.some(({ refusal }) => refusal !== null) ? 'refused' : 'pending';
  };
}
