import { TournamentCard } from '@/components/tournaments/hub/TournamentCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/ListScreen';
import { QueryFallback, QueryNotice } from '@/components/ui/QueryView';
import { useIsHost, useTournamentList } from '@/hooks/tournaments/useTournaments';
import type { Series } from '@/services/api/schema';

// The server's limit for a series, so one page holds every event.
const MAX_EVENT_COUNT = 100;

export function EventsTab({ series }: { series: Series }) {
  const isHost = useIsHost(series);
  const query = useTournamentList({ seriesId: series.id, limit: MAX_EVENT_COUNT });

  return (
    <List
      data={query.data?.tournaments}
      keyExtractor={({ id }) => id}
      onRefresh={query.refetch}
      listHeader={<QueryNotice query={query} subject="events" />}
      ListEmptyComponent={
        query.data ? (
          <EmptyState
            icon="calendar-outline"
            title="No events yet"
            message={
              isHost
                ? 'Each event you add uses this series’ rules and roster.'
                : 'The host hasn’t published the schedule.'
            }
          />
        ) : (
          <QueryFallback query={query} />
        )
      }
      renderItem={({ item }) => <TournamentCard tournament={item} isInSeries />}
    />
  );
}
