import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { formatDate, getDeviceTimeZone } from '@/domain/time';
import { createTournamentValues } from '@/domain/tournament/tournamentForm';
import { useSeries } from '@/hooks/tournaments/useSeries';
import { useNow } from '@/hooks/useNow';
import { useWater } from '@/hooks/waters/useWaters';

import { TournamentForm } from './TournamentForm';

/** Presets the water or series from which the host came. One that fails to load is left for the host to choose. */
export function NewTournamentScreen({ waterId, seriesId }: { waterId?: string; seriesId?: string }) {
  const today = formatDate(useNow(), getDeviceTimeZone(), 'iso');
  const water = useWater(waterId);
  const series = useSeries(seriesId);

  // A later refetch must not unmount the form.
  if ([water, series].some(({ isLoading, errorUpdateCount }) => isLoading && errorUpdateCount === 0)) {
    return (
      <Screen header={<StackHeader title="New tournament" />}>
        <SkeletonRows />
      </Screen>
    );
  }
  return <TournamentForm initialValues={createTournamentValues(today, water.data, series.data)} />;
}
