import type { ReactElement } from 'react';

import { QueryScreen } from '@/components/ui/QueryScreen';
import { useTournament } from '@/hooks/tournaments/useTournaments';
import type { Tournament } from '@/services/api/schema';

import { HostGate } from './HostGate';

const NOT_FOUND = {
  icon: 'trophy-broken',
  title: 'Nothing at this link',
  message: 'It was deleted, or its host hasn’t published it yet.',
} as const;

interface TournamentScreenProps {
  id: string;
  isHostOnly?: boolean;
  children: (tournament: Tournament) => ReactElement;
}

/** Loads the tournament of a route. */
export function TournamentScreen({ id, isHostOnly, children }: TournamentScreenProps) {
  return (
    <QueryScreen key={id} title="Tournament" query={useTournament(id)} notFound={NOT_FOUND}>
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
