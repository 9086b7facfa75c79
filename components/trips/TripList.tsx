import { router } from 'expo-router';
import { useMemo } from 'react';

import { createWeightStat } from '@/components/account/createWeightStat';
import { ExportLogbookButton } from '@/components/logbook/ExportLogbookButton';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/ListScreen';
import { QueryFallback, QueryNotice } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatStrip } from '@/components/ui/StatStrip';
import { spacing } from '@/constants/theme';
import { formatNumber } from '@/domain/numbers';
import { insertMonthHeadings } from '@/domain/tripSummary';
import { useSession } from '@/hooks/account/useSession';
import { useLogbookSummary, useTrips } from '@/hooks/logbook/useTrips';
import type { LogbookSummary } from '@/services/api/schema';

import { DraftBanner } from './DraftBanner';
import { TripCard } from './TripCard';

const openLogger = () => router.push('/trips/new');

export function TripList() {
  const { trips, query } = useTrips();
  const { summary, query: summaryQuery } = useLogbookSummary();
  const items = useMemo(() => insertMonthHeadings(trips ?? []), [trips]);
  const hasTrips = items.length > 0;

  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };
  const footer = query.hasNextPage ? (
    <Button
      label="Show older trips"
      variant="secondary"
      isLoading={query.isFetchingNextPage}
      onPress={loadMore}
    />
  ) : (
    <ExportLogbookButton />
  );

  return (
    <List
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? <SectionHeader title={item} /> : <TripCard trip={item} />
      }
      onRefresh={() => Promise.all([query.refetch(), summaryQuery.refetch()])}
      onEndReached={loadMore}
      listHeader={
        <>
          <QueryNotice query={query} subject="trips" />
          <SyncBanner />
          <DraftBanner />
          {hasTrips && <SummaryStrip summary={summary} />}
        </>
      }
      ListEmptyComponent={
        trips ? (
          <EmptyState
            icon="notebook-outline"
            title="No trips yet, log your first"
            message="It takes under a minute, and works without signal."
            action={{ label: 'Log your first trip', icon: 'plus', onPress: openLogger }}
          />
        ) : (
          <QueryFallback query={query} />
        )
      }
      ListFooterComponent={hasTrips ? footer : null}
      ListFooterComponentStyle={{ paddingTop: spacing.lg }}
    />
  );
}

function SummaryStrip({ summary }: { summary: LogbookSummary | undefined }) {
  const { weightUnit } = useSession();
  return (
    <StatStrip
      aria-label="Totals"
      stats={[
        {
          icon: 'sail-boat',
          label: summary?.tripCount === 1 ? 'Trip' : 'Trips',
          value: formatNumber(summary?.tripCount),
        },
        { icon: 'fish', label: 'Fish', value: formatNumber(summary?.catchCount) },
        {
          icon: 'trophy-outline',
          ...createWeightStat('Personal best', summary?.bestWeightLb ?? null, weightUnit),
        },
      ]}
    />
  );
}
