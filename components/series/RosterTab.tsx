import { useRouter } from 'expo-router';

import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { List } from '@/components/ui/ListScreen';
import { QueryFallback, QueryNotice } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatCount, joinDetails } from '@/domain/numbers';
import { formatSignedPoints } from '@/domain/tournament/labels';
import { useRoster } from '@/hooks/tournaments/useRoster';
import { useIsHost } from '@/hooks/tournaments/useTournaments';
import type { Series } from '@/services/api/schema';

export function RosterTab({ series }: { series: Series }) {
  const router = useRouter();
  const isHost = useIsHost(series);
  const query = useRoster(series.id);
  const teams = query.data ?? [];

  return (
    <List
      gap="none"
      data={teams}
      keyExtractor={({ id }) => id}
      onRefresh={query.refetch}
      listHeader={
        <>
          <QueryNotice query={query} subject="the roster" />
          {teams.length > 0 && <SectionHeader title={formatCount(teams.length, 'team')} />}
        </>
      }
      ListEmptyComponent={
        query.data ? (
          <EmptyState
            icon="account-group-outline"
            title="No teams yet"
            message={
              isHost
                ? 'Paste your club’s list once, then enter it in any event.'
                : 'Teams join the roster when they enter an event.'
            }
          />
        ) : (
          <QueryFallback query={query} />
        )
      }
      renderItem={({ item: { id, name, isGuest, entryCount, adjustment }, index }) => (
        <ListGroupItem index={index} count={teams.length}>
          <ListRow
            title={name}
            subtitle={joinDetails(
              id === series.myTeamId && 'You',
              isGuest && 'Guest',
              formatCount(entryCount, 'event'),
              adjustment && `${formatSignedPoints(adjustment.points)} ${adjustment.reason}`,
            )}
            leading={<Avatar name={name} />}
            isHighlighted={id === series.myTeamId}
            onPress={isHost ? () => router.push(`/series/${series.id}/teams/${id}`) : undefined}
          />
        </ListGroupItem>
      )}
    />
  );
}
