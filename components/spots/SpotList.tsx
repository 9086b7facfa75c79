import { router } from 'expo-router';
import { useState } from 'react';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/ListScreen';
import { QueryFallback, QueryNotice } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatCount } from '@/domain/numbers';
import { filterSpots } from '@/domain/spots';
import { useSession } from '@/hooks/account/useSession';
import { useSpots } from '@/hooks/logbook/useSpots';
import { useRefetchAll } from '@/hooks/useRefetchAll';
import type { Spot } from '@/services/api/schema';

import { SpotCard } from './SpotCard';
import { SpotSheet } from './SpotSheet';

const MIN_SEARCHABLE_COUNT = 8;

const openMap = () => router.navigate('/map');

export function SpotList() {
  const { spots, query } = useSpots();
  // Includes the weather of each visible spot.
  const refetchAll = useRefetchAll();
  const [searchText, setSearchText] = useState('');
  const [selectedSpot, setSelectedSpot] = useState<Spot | null>(null);
  const { isPro } = useSession();
  const spotCount = spots?.length ?? 0;
  const isSearchable = searchText !== '' || spotCount >= MIN_SEARCHABLE_COUNT;

  const emptyState =
    searchText === '' ? (
      <EmptyState
        icon="map-marker-plus-outline"
        title="No spots yet"
        message="Press and hold on the map, or tap Save spot on any water."
        action={{ label: 'Open the map', icon: 'map-outline', onPress: openMap }}
      />
    ) : (
      <EmptyState icon="magnify" title="No spots match" message="Try the name of the spot or its water." />
    );

  return (
    <>
      <List
        data={filterSpots(spots ?? [], searchText)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SpotCard spot={item} onPress={() => setSelectedSpot(item)} />}
        onRefresh={refetchAll}
        listHeader={
          <>
            <QueryNotice query={query} subject="spots" />
            <SyncBanner />
            {spotCount > 0 && (
              <SectionHeader
                title={formatCount(spotCount, 'spot')}
                action={isPro ? { label: 'Add on the map', onPress: openMap } : undefined}
              />
            )}
            {isSearchable && (
              <SearchField placeholder="Search your spots" value={searchText} onChangeText={setSearchText} />
            )}
          </>
        }
        ListEmptyComponent={spots ? emptyState : <QueryFallback query={query} />}
      />
      <SpotSheet spot={selectedSpot} onClose={() => setSelectedSpot(null)} />
    </>
  );
}
