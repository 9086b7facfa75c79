import type { ReactElement } from 'react';

import { HostGate } from '@/components/tournaments/HostGate';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useSeries } from '@/hooks/tournaments/useSeries';
import type { Series } from '@/services/api/schema';

const NOT_FOUND = {
  icon: 'flag-off-outline',
  title: 'Nothing at this link',
  message: 'This series was deleted.',
} as const;

interface SeriesScreenProps {
  id: string;
  isHostOnly?: boolean;
  children: (series: Series) => ReactElement;
}

/** Loads the series of a route. */
export function SeriesScreen({ id, isHostOnly, children }: SeriesScreenProps) {
  return (
    <QueryScreen key={id} title="Series" query={useSeries(id)} notFound={NOT_FOUND}>
      {(series) =>
        isHostOnly ? <HostGate hostId={series.hostId}>{children(series)}</HostGate> : children(series)
      }
    </QueryScreen>
  );
}
