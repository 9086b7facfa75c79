import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useApi } from '@/hooks/useApi';
import { unwrapResponse } from '@/services/api/client';
import type { Tournament, TournamentInput } from '@/services/api/schema';
import { seriesKeys, tournamentKeys } from '@/services/tournaments/queryKeys';

/** Returns a function that marks every tournament and series query stale, since each shows parts of the other. */
export function useInvalidateTournaments() {
  const queryClient = useQueryClient();
  return () => {
    void queryClient.invalidateQueries({ queryKey: tournamentKeys.all });
    void queryClient.invalidateQueries({ queryKey: seriesKeys.all });
  };
}

function useTournamentMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<{ data?: Tournament }>,
) {
  const queryClient = useQueryClient();
  const invalidateTournaments = useInvalidateTournaments();
  return useMutation({
    mutationFn: (variables: Variables) => unwrapResponse(sendRequest(variables)),
    onSuccess: (tournament) => {
      queryClient.setQueryData(tournamentKeys.detail(tournament.id), tournament);
      invalidateTournaments();
    },
  });
}

/** Creates a draft when `id` is undefined. */
export function useSaveTournament(id: string | undefined) {
  const api = useApi();
  // One key for the life of the form, so that saving again after a lost response creates no second draft.
  const [idempotencyKey] = useState(randomUUID);
  return useTournamentMutation((body: TournamentInput) =>
    id === undefined
      ? api.POST('/tournaments', { params: { header: { 'Idempotency-Key': idempotencyKey } }, body })
      : api.PUT('/tournaments/{id}', { params: { path: { id } }, body }),
  );
}

export function usePublishTournament(id: string) {
  const api = useApi();
  return useTournamentMutation(() => api.POST('/tournaments/{id}/publish', { params: { path: { id } } }));
}

export function useFinaliseTournament(id: string) {
  const api = useApi();
  return useTournamentMutation(() => api.POST('/tournaments/{id}/finalise', { params: { path: { id } } }));
}

export function useJoinTournament(id: string) {
  const api = useApi();
  return useTournamentMutation((teamName: string) =>
    api.PUT('/tournaments/{id}/entry', { params: { path: { id } }, body: { teamName } }),
  );
}

export function useWithdrawFromTournament(id: string) {
  const api = useApi();
  return useTournamentMutation(() => api.DELETE('/tournaments/{id}/entry', { params: { path: { id } } }));
}

export function useDeleteTournament() {
  const api = useApi();
  return useMutation({
    mutationFn: (id: string) => api.DELETE('/tournaments/{id}', { params: { path: { id } } }),
    onSuccess: useInvalidateTournaments(),
  });
}

export function useEnterRosterTeams(id: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (teamIds: string[]) =>
      api.POST('/tournaments/{id}/entrants/roster', { params: { path: { id } }, body: { teamIds } }),
    onSuccess: useInvalidateTournaments(),
  });
}
