import { useLocalSearchParams } from 'expo-router';

import { RosterTeamEditor } from '@/components/series/RosterTeamEditor';
import { SeriesScreen } from '@/components/series/SeriesScreen';

export default function EditRosterTeamRoute() {
  const { id, teamId } = useLocalSearchParams<{ id: string; teamId: string }>();
  return (
    <SeriesScreen id={id} isHostOnly>
      {(series) => <RosterTeamEditor series={series} teamId={teamId} />}
    </SeriesScreen>
  );
}
