import { useState } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { filterSpots, formatSpotLocation } from '@/domain/spots';
import { useSpots } from '@/hooks/logbook/useSpots';
import { useActionAfterSheet } from '@/hooks/useActionAfterSheet';
import type { Spot } from '@/services/api/schema';

const INLINE_SPOT_COUNT = 3;
const MAX_SHEET_SPOT_COUNT = 50;

interface SpotOptionsProps {
  onSelect: (spot: Spot) => void;
}

function SpotRows({ spots, onSelect }: SpotOptionsProps & { spots: Spot[] }) {
  return (
    <ListGroup>
      {spots.map((spot) => (
        <ListRow
          key={spot.id}
          title={spot.name}
          subtitle={formatSpotLocation(spot)}
          leading={<IconTile icon="map-marker" />}
          onPress={() => onSelect(spot)}
        />
      ))}
    </ListGroup>
  );
}

/** The most fished spots, and a sheet to search the rest. Renders nothing without spots. */
export function SpotOptions({ onSelect }: SpotOptionsProps) {
  const { spots = [] } = useSpots();
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const close = () => setIsOpen(false);
  const { closeAndRun, onHidden } = useActionAfterSheet(close);
  if (spots.length === 0) return null;

  const mostFishedFirst = [...spots].sort((first, second) => second.tripCount - first.tripCount);
  const matches = filterSpots(mostFishedFirst, searchText).slice(0, MAX_SHEET_SPOT_COUNT);
  const showAll = { label: 'All spots', onPress: () => setIsOpen(true) };

  return (
    <>
      <SectionHeader title="Your spots" action={spots.length > INLINE_SPOT_COUNT ? showAll : undefined} />
      <SpotRows spots={mostFishedFirst.slice(0, INLINE_SPOT_COUNT)} onSelect={onSelect} />
      <Sheet
        isOpen={isOpen}
        onClose={close}
        onHidden={onHidden}
        title="Choose a spot"
        isTall
        header={
          <SearchField placeholder="Search your spots" value={searchText} onChangeText={setSearchText} />
        }
      >
        <SpotRows spots={matches} onSelect={(spot) => closeAndRun(() => onSelect(spot))} />
        {matches.length === 0 && <Text color="textSecondary">No spots match.</Text>}
      </Sheet>
    </>
  );
}
