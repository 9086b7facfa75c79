import { useLocalSearchParams } from 'expo-router';

import { NewTournamentScreen } from '@/components/tournaments/form/NewTournamentScreen';
import { HostGate } from '@/components/tournaments/HostGate';

export default function NewTournamentRoute() {
  const { waterId, seriesId } = useLocalSearchParams<{ waterId?: string; seriesId?: string }>();
  return (
    <HostGate>
      <NewTournamentScreen waterId={waterId} seriesId={seriesId} />
    </HostGate>
  );
}
