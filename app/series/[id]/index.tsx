import { useLocalSearchParams } from 'expo-router';

import { SeriesDetail } from '@/components/series/SeriesDetail';
import { SeriesScreen } from '@/components/series/SeriesScreen';

export default function SeriesRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SeriesScreen id={id}>{(series) => <SeriesDetail series={series} />}</SeriesScreen>;
}
