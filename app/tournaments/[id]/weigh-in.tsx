import { useLocalSearchParams } from 'expo-router';

import { TournamentScreen } from '@/components/tournaments/TournamentScreen';
import { WeighInPanel } from '@/components/tournaments/weighIn/WeighInPanel';

export default function WeighInRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <TournamentScreen id={id} isHostOnly>
      {(tournament) => <WeighInPanel tournament={tournament} />}
    </TournamentScreen>
  );
}
