import { Text } from '@/components/ui/Text';
import { formatMiles, joinDetails } from '@/domain/numbers';
import type { MeasuringStation } from '@/services/api/schema';

export function StationCredit({ source, station }: { source: string; station: MeasuringStation }) {
  return (
    <Text variant="caption">
      {joinDetails(`${source} ${station.name}`, `${formatMiles(station.distanceKm)} away`)}
    </Text>
  );
}
