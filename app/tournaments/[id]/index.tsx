import { useLocalSearchParams } from 'expo-router';

import { TournamentDetail } from '@/components/tournaments/detail/TournamentDetail';
import { TournamentScreen } from '@/components/tournaments/TournamentScreen';

export default function TournamentRoute() {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  return (
    <TournamentScreen id={id}>
      {(tournament) => <TournamentDetail tournament={tournament} initialTab={tab} />}
    </TournamentScreen>
  );
}
