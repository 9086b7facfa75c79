import { queryOptions } from '@tanstack/react-query';

import type { LocalEntrant } from '@/domain/tournament/entrantChanges';
import { unwrapResponse, type ApiClient } from '@/services/api/client';

import { tournamentKeys } from './queryKeys';

export function createEntrantsQuery(api: ApiClient, tournamentId: string) {
  return queryOptions({
    queryKey: tournamentKeys.entrants(tournamentId),
    queryFn: ({ signal }): Promise<{ version: number; entrants: LocalEntrant[] }> =>
      unwrapResponse(
        api.GET('/tournaments/{id}/entrants', { params: { path: { id: tournamentId } }, signal }),
      ),
  });
}
