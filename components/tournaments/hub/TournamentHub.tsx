import { useState } from 'react';

import { HeaderButtons } from '@/components/account/HeaderButtons';
import { Chip } from '@/components/ui/Chip';
import { TabHeader } from '@/components/ui/Header';
import { Row } from '@/components/ui/Layout';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { WaterPickerSheet } from '@/components/waters/WaterPickerSheet';
import { useSession } from '@/hooks/account/useSession';
import { useTournamentList } from '@/hooks/tournaments/useTournaments';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { SeriesList } from './SeriesList';
import { TournamentList } from './TournamentList';

const TABS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'live', label: 'Live' },
  { value: 'final', label: 'Past' },
  { value: 'series', label: 'Series' },
] as const;
const SEARCH_DELAY_MS = 250;

/** Held in the route, so that Home and Conditions can link to a tab or a water. */
export type HubParams = Partial<Record<'tab' | 'waterId' | 'waterName', string>>;

interface TournamentHubProps {
  params: HubParams;
  onChangeParams: (params: HubParams) => void;
}

export function TournamentHub({ params, onChangeParams }: TournamentHubProps) {
  const { isSignedIn } = useSession();
  const [searchText, setSearchText] = useState<string | null>(null);
  const [isMineSelected, setIsMineSelected] = useState(false);
  const [isWaterPickerOpen, setIsWaterPickerOpen] = useState(false);
  const liveCount = useTournamentList({ status: 'live' }).data?.liveCount;

  const tab = TABS.find(({ value }) => value === params.tab)?.value ?? 'upcoming';
  const { waterId, waterName = 'One water' } = params;
  const q = useDebouncedValue(searchText?.trim(), SEARCH_DELAY_MS) || undefined;
  const mine = (isSignedIn && isMineSelected) || undefined;

  const clearWater = () => onChangeParams({ waterId: undefined, waterName: undefined });
  const clearFilters = () => {
    setSearchText(null);
    setIsMineSelected(false);
    clearWater();
  };

  const filterBar = (
    <Row isWrapping>
      <Chip
        label="Search"
        icon="magnify"
        variant="tinted"
        isSelected={searchText !== null}
        onPress={() => setSearchText(searchText === null ? '' : null)}
      />
      {tab !== 'series' && (
        <Chip
          label={waterId ? waterName : 'Water'}
          icon={waterId ? 'close' : 'waves'}
          variant="tinted"
          isSelected={Boolean(waterId)}
          onPress={waterId ? clearWater : () => setIsWaterPickerOpen(true)}
        />
      )}
      {isSignedIn && (
        <Chip
          label="Mine"
          variant="tinted"
          isSelected={isMineSelected}
          onPress={() => setIsMineSelected(!isMineSelected)}
        />
      )}
    </Row>
  );

  return (
    <ScreenFrame
      header={
        <>
          <TabHeader
            title="Tournaments"
            subtitle={liveCount ? `${liveCount} live now` : 'Free to host and to join'}
            actions={<HeaderButtons />}
          />
          <SegmentedControl
            label="Tournaments"
            options={TABS}
            value={tab}
            onChange={(value) => onChangeParams({ tab: value })}
          />
          {searchText !== null && (
            <SearchField
              autoFocus
              placeholder="Search by name"
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </>
      }
    >
      {tab === 'series' ? (
        <SeriesList filters={{ q, mine }} filterBar={filterBar} />
      ) : (
        <TournamentList
          key={tab}
          filters={{ status: tab, waterId, q, mine }}
          filterBar={filterBar}
          onClearFilters={(waterId ?? q ?? mine) ? clearFilters : undefined}
        />
      )}
      <WaterPickerSheet
        isOpen={isWaterPickerOpen}
        onClose={() => setIsWaterPickerOpen(false)}
        onSelect={({ id, name }) => onChangeParams({ waterId: id, waterName: name })}
      />
    </ScreenFrame>
  );
}
