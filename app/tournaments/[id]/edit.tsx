import { useLocalSearchParams } from 'expo-router';

import { TournamentForm } from '@/components/tournaments/form/TournamentForm';
import { TournamentScreen } from '@/components/tournaments/TournamentScreen';
import { toTournamentValues } from '@/domain/tournament/tournamentForm';

export default function EditTournamentRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <TournamentScreen id={id} isHostOnly>
      {(tournament) => <TournamentForm tournamentId={id} initialValues={toTournamentValues(tournament)} />}
    </TournamentScreen>
  );
}
