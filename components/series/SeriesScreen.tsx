import type { ReactElement } from 'react';

import { HostGate } from '@/components/tournaments/HostGate';
import { QueryScreen } from '@/components/tournaments/QueryScreen';
import { useSeries } from '@/hooks/tournaments/useSeries';
import type { Series } from '@/services/api/schema';

interface SeriesScreenProps {
  id: string;
  isHostOnly?: boolean;
  children: (series: Series) => ReactElement;
}

/** Loads the series of a route. */
export function SeriesScreen({ id, isHostOnly, children }: SeriesScreenProps) {
  return (
    <QueryScreen key={id} title="Series" query={useSeries(id)}>
      {(series) =>
        isHostOnly ? <HostGate hostId={series.hostId}>{children(series)}</HostGate> : children(series)
      }
    </QueryScreen>
  );
}
