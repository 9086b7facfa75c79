import type { ReactElement } from 'react';

import { useTournament } from '@/hooks/tournaments/useTournaments';
import type { Tournament } from '@/services/api/schema';

import { HostGate } from './HostGate';
import { QueryScreen } from './QueryScreen';

interface TournamentScreenProps {
  id: string;
  isHostOnly?: boolean;
  children: (tournament: Tournament) => ReactElement;
}

/** Loads the tournament of a route. */
export function TournamentScreen({ id, isHostOnly, children }: TournamentScreenProps) {
  return (
    <QueryScreen key={id} title="Tournament" query={useTournament(id)}>
      {(tournament) =>
        isHostOnly ? (
          <HostGate hostId={tournament.hostId}>{children(tournament)}</HostGate>
        ) : (
          children(tournament)
        )
      }
    </QueryScreen>
  );
}
