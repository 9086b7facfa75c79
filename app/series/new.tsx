import { SeriesForm } from '@/components/series/SeriesForm';
import { HostGate } from '@/components/tournaments/HostGate';

export default function NewSeriesRoute() {
  return (
    <HostGate>
      <SeriesForm />
    </HostGate>
  );
}
