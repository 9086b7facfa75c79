import { useLocalSearchParams } from 'expo-router';

import { SeriesForm } from '@/components/series/SeriesForm';
import { SeriesScreen } from '@/components/series/SeriesScreen';

export default function EditSeriesRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SeriesScreen id={id} isHostOnly>
      {(series) => <SeriesForm series={series} />}
    </SeriesScreen>
  );
}
