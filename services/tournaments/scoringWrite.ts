import { applyChange, type EntrantChange } from '@/domain/tournament/entrantChanges';
import { formatWeight } from '@/domain/weight';
import { defineWrite, type WriteContext } from '@/services/sync/writeDefinition';

import { createEntrantsQuery } from './entrantsQuery';

export interface ScoringPayload {
  tournamentId: string;
  teamName: string;
  change: EntrantChange;
}

/** Every change that the host makes to entrants and their weights. */
export const scoringWrite = defineWrite<ScoringPayload>({
  kind: 'scoring',
  getRecordId: ({ change }) => getRecordId(change),
  getDependencyIds: ({ change }) => [change.entrantId],
  describe: ({ change, teamName }) => ({ title: describeChange(change), subtitle: teamName }),
  getFixRoute: ({ tournamentId, change }) =>
    change.type === 'saveEntrant'
      ? `/tournaments/${tournamentId}?tab=entrants`
      : `/tournaments/${tournamentId}/weigh-in`,

  async send(payload, context) {
    const { api, queryClient } = context;
    const entrantsQuery = createEntrantsQuery(api, payload.tournamentId);
    const { queryKey } = entrantsQuery;
    // Restores the saved list after a restart, so that the offline copy gains the change too.
    await queryClient.query({ ...entrantsQuery, staleTime: 'static' });
    await sendChange(payload, context);

    // A fetch that began before the write would otherwise overwrite it.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(
      queryKey,
      (list) => list && { ...list, entrants: applyChange(list.entrants, payload.change) },
    );
    void queryClient.invalidateQueries({ queryKey });
  },
});

function getRecordId(change: EntrantChange): string {
  switch (change.type) {
    case 'saveEntrant':
    case 'deleteEntrant':
      return change.entrantId;
    case 'saveWeigh':
      return change.weigh.id;
    case 'deleteWeigh':
      return change.weighId;
    case 'saveSlip':
      return `slip:${change.entrantId}`;
  }
}

function describeChange(change: EntrantChange): string {
  switch (change.type) {
    case 'saveEntrant':
      return `Team in boat ${change.entrant.boatNumber}`;
    case 'deleteEntrant':
      return 'Removed team';
    case 'saveWeigh':
      return `${formatWeight(change.weigh.weightLb)} fish`;
    case 'deleteWeigh':
      return 'Deleted fish';
    case 'saveSlip':
      return change.slip.bag
        ? `${formatWeight(change.slip.bag.weightLb)} bag`
        : 'Weigh-in status and penalties';
  }
}

function sendChange({ tournamentId, change }: ScoringPayload, { api, idempotencyKey, signal }: WriteContext) {
  const header = { 'Idempotency-Key': idempotencyKey };
  switch (change.type) {
    case 'saveEntrant':
      return api.POST('/tournaments/{id}/entrants', {
        signal,
        params: { header, path: { id: tournamentId } },
        body: change.entrant,
      });
    case 'deleteEntrant':
      return api.DELETE('/entrants/{id}', {
        signal,
        params: { header, path: { id: change.entrantId }, query: { updatedAt: change.updatedAt } },
      });
    case 'saveWeigh':
      return api.POST('/weighs', { params: { header }, body: change.weigh, signal });
    case 'deleteWeigh':
      return api.DELETE('/weighs/{id}', {
        signal,
        params: { header, path: { id: change.weighId }, query: { updatedAt: change.updatedAt } },
      });
    case 'saveSlip':
      return api.PUT('/entrants/{id}/slip', {
        signal,
        params: { header, path: { id: change.entrantId } },
        body: change.slip,
      });
  }
}
