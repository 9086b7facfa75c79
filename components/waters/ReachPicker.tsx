import { useRouter } from 'expo-router';
import { useState } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/numbers';
import { useActionAfterSheet } from '@/hooks/useActionAfterSheet';
import { useWaterReaches } from '@/hooks/waters/useWaters';
import type { Water } from '@/services/api/schema';
import { addRecentWater } from '@/store/recentWaters';

const riverText = {
  title: 'Choose your reach',
  singular: 'gauged reach',
  plural: 'gauged reaches',
  parentNote: 'This page shows the river’s mouth',
  order: 'Upstream to downstream',
};

const coastText = {
  title: 'Choose your area',
  singular: 'tide station',
  plural: 'tide stations',
  parentNote: 'Choose the one nearest your spot',
  order: 'Each has its own tides and weather',
};

/** Drops the name that all reaches share: "Potomac River near Little Falls" becomes "Near Little Falls". */
function getReachLocation(name: string): string {
  const location = name.replace(/^.+? (?=(at|near|above|below) )/, '');
  return location.charAt(0).toUpperCase() + location.slice(1);
}

/** Offers the parts of a long river or a large bay. Renders nothing for a water without any. */
export function ReachPicker({ water }: { water: Water }) {
  const router = useRouter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const { closeAndRun, onHidden } = useActionAfterSheet(closeSheet);
  const reaches = useWaterReaches(water.id).data?.filter(({ id }) => id !== water.id) ?? [];
  if (reaches.length === 0) return null;

  const text = water.type === 'river' ? riverText : coastText;
  const isParent = water.parentId === null;
  const reachCount = isParent
    ? formatCount(reaches.length, text.singular, text.plural)
    : formatCount(reaches.length, `other ${text.singular}`, `other ${text.plural}`);

  const openReach = (reach: Water) => {
    addRecentWater(reach);
    router.setParams({ id: reach.id });
  };

  return (
    <>
      <ListGroup>
        <ListRow
          title={reachCount}
          subtitle={isParent ? text.parentNote : undefined}
          leading={<IconTile icon="map-marker-path" color="info" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        onHidden={onHidden}
        title={text.title}
        subtitle={text.order}
      >
        <ListGroup>
          {reaches.map((reach) => (
            <ListRow
              key={reach.id}
              title={getReachLocation(reach.name)}
              trailing={<Text variant="secondary">{reach.state}</Text>}
              onPress={() => closeAndRun(() => openReach(reach))}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
