import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { List } from '@/components/ui/ListScreen';
import { QueryFallback, QueryNotice } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { formatDate, getDeviceTimeZone } from '@/domain/time';
import { getSectionTitle } from '@/domain/tournament/schedule';
import { useRequireSignIn } from '@/hooks/account/useRequireSignIn';
import { useTournamentList, type TournamentFilters } from '@/hooks/tournaments/useTournaments';
import { useNow } from '@/hooks/useNow';

import { TournamentCard } from './TournamentCard';

const EMPTY_TITLES = {
  upcoming: 'No upcoming tournaments',
  live: 'Nothing live right now',
  final: 'No results yet',
};

interface TournamentListProps {
  filters: TournamentFilters & { status: keyof typeof EMPTY_TITLES };
  filterBar: ReactNode;
  /** Defined while a filter is set. */
  onClearFilters?: () => void;
}

export function TournamentList({ filters, filterBar, onClearFilters }: TournamentListProps) {
  const router = useRouter();
  const requireSignIn = useRequireSignIn();
  const query = useTournamentList(filters);
  const today = formatDate(useNow(), getDeviceTimeZone(), 'iso');

  const tournaments = query.data?.tournaments ?? [];
  const sectionTitles = tournaments.map((tournament) => getSectionTitle(tournament, today));
  const openEditor = () =>
    requireSignIn(() => router.push({ pathname: '/tournaments/new', params: { waterId: filters.waterId } }));

  const emptyState = onClearFilters ? (
    <EmptyState
      icon="magnify"
      title="No tournaments match"
      message="Try another tab, or clear the filters."
      action={{ label: 'Clear filters', variant: 'secondary', onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      icon="trophy-outline"
      title={EMPTY_TITLES[filters.status]}
      message="Hosting is free, with a live scoreboard for everyone."
      action={{ label: 'Create tournament', onPress: openEditor }}
    />
  );

  return (
    <List
      data={tournaments}
      extraData={today}
      keyExtractor={({ id }) => id}
      onRefresh={query.refetch}
      onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
      listHeader={
        <>
          {filterBar}
          <QueryNotice query={query} subject="tournaments" />
        </>
      }
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={query.isFetchingNextPage ? <SkeletonRows count={1} /> : null}
      renderItem={({ item, index }) => (
        <Column gap="sm">
          {sectionTitles[index] !== sectionTitles[index - 1] && (
            <SectionHeader
              title={getSectionTitle(item, today)}
              action={index === 0 ? { label: '+ Create', onPress: openEditor } : undefined}
            />
          )}
          <TournamentCard tournament={item} />
        </Column>
      )}
    />
  );
}
