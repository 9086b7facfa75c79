import { useLocalSearchParams } from 'expo-router';

import { RosterPaste } from '@/components/series/RosterPaste';
import { SeriesScreen } from '@/components/series/SeriesScreen';

export default function AddRosterTeamsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SeriesScreen id={id} isHostOnly>
      {(series) => <RosterPaste series={series} />}
    </SeriesScreen>
  );
}
