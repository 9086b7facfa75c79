import { useLocalSearchParams } from 'expo-router';

import { TournamentScreen } from '@/components/tournaments/TournamentScreen';
import { FinaliseReview } from '@/components/tournaments/weighIn/FinaliseReview';

export default function FinaliseRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <TournamentScreen id={id} isHostOnly>
      {(tournament) => <FinaliseReview tournament={tournament} />}
    </TournamentScreen>
  );
}
