import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { LiveBadge } from '@/components/tournaments/ranking/LiveBadge';
import { TrailingIcon } from '@/components/tournaments/TrailingIcon';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { List } from '@/components/ui/ListScreen';
import { QueryFallback, QueryNotice } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatCount, joinDetails } from '@/domain/numbers';
import { useRequireSignIn } from '@/hooks/account/useRequireSignIn';
import { useSeriesList, type SeriesFilters } from '@/hooks/tournaments/useSeries';
import { useIsHost } from '@/hooks/tournaments/useTournaments';
import type { Series } from '@/services/api/schema';

interface SeriesListProps {
  filters: SeriesFilters;
  filterBar: ReactNode;
}

export function SeriesList({ filters, filterBar }: SeriesListProps) {
  const router = useRouter();
  const requireSignIn = useRequireSignIn();
  const query = useSeriesList(filters);
  const openEditor = () => requireSignIn(() => router.push('/series/new'));

  return (
    <List
      data={query.data}
      keyExtractor={({ id }) => id}
      onRefresh={query.refetch}
      onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
      listHeader={
        <>
          {filterBar}
          <QueryNotice query={query} subject="series" />
          {Boolean(query.data?.length) && (
            <SectionHeader title="Season series" action={{ label: '+ Create', onPress: openEditor }} />
          )}
        </>
      }
      ListEmptyComponent={
        query.data ? (
          <EmptyState
            icon="flag-outline"
            title={filters.q ? 'No series match' : 'No series yet'}
            message="A series adds up your club’s events into season standings."
            action={{ label: 'Create series', onPress: openEditor }}
          />
        ) : (
          <QueryFallback query={query} />
        )
      }
      renderItem={({ item }) => <SeriesCard series={item} />}
    />
  );
}

function SeriesCard({ series }: { series: Series }) {
  const router = useRouter();
  const isHost = useIsHost(series);
  const { id, name, year, hostName, eventCount, liveEventCount, teamCount, myTeamId } = series;

  return (
    <Card onPress={() => router.push(`/series/${id}`)}>
      <ListRow
        isFlush
        title={name}
        subtitle={joinDetails(`${year} season`, hostName)}
        leading={<IconTile icon="flag-outline" color="info" />}
        trailing={<TrailingIcon name="chevron-right" />}
      />
      <Row isWrapping>
        {liveEventCount > 0 && <LiveBadge />}
        <Badge label={formatCount(eventCount, 'event')} icon="calendar-outline" />
        <Badge label={formatCount(teamCount, 'team')} icon="account-group-outline" />
        {myTeamId !== null && <Badge label="You’re in" icon="check" color="primary" />}
        {isHost && <Badge label="Your series" icon="bullhorn-outline" color="primary" />}
      </Row>
    </Card>
  );
}
