import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { unwrapResponse } from '@/services/api/client';
import type { Roster, RosterTeamInput } from '@/services/api/schema';
import { seriesKeys } from '@/services/tournaments/queryKeys';

import { useInvalidateTournaments } from './useTournamentMutations';

export function useRoster(seriesId: string) {
  const api = useApi();
  return useQuery({
    queryKey: seriesKeys.roster(seriesId),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/series/{id}/teams', { params: { path: { id: seriesId } }, signal })),
    select: (roster) => roster.teams,
  });
}

export function usePreviewRoster(seriesId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (text: string) =>
      unwrapResponse(
        api.POST('/series/{id}/teams/preview', { params: { path: { id: seriesId } }, body: { text } }),
      ),
  });
}

function useRosterMutation<Variables>(
  seriesId: string,
  sendRequest: (variables: Variables) => Promise<{ data?: Roster }>,
) {
  const queryClient = useQueryClient();
  const invalidateTournaments = useInvalidateTournaments();
  return useMutation({
    mutationFn: (variables: Variables) => unwrapResponse(sendRequest(variables)),
    onSuccess: (roster) => {
      queryClient.setQueryData(seriesKeys.roster(seriesId), roster);
      invalidateTournaments();
    },
  });
}

export function useAddRosterTeams(seriesId: string) {
  const api = useApi();
  return useRosterMutation(seriesId, (names: string[]) =>
    api.POST('/series/{id}/teams', { params: { path: { id: seriesId } }, body: { names } }),
  );
}

export function useUpdateRosterTeam(seriesId: string, teamId: string) {
  const api = useApi();
  return useRosterMutation(seriesId, (body: RosterTeamInput) =>
    api.PUT('/teams/{id}', { params: { path: { id: teamId } }, body }),
  );
}

export function useDeleteRosterTeam(seriesId: string) {
  const api = useApi();
  return useRosterMutation(seriesId, (teamId: string) =>
    api.DELETE('/teams/{id}', { params: { path: { id: teamId } } }),
  );
}

export function useMergeRosterTeam(seriesId: string, teamId: string) {
  const api = useApi();
  return useRosterMutation(seriesId, (targetTeamId: string) =>
    api.POST('/teams/{id}/merge', { params: { path: { id: teamId } }, body: { targetTeamId } }),
  );
}
