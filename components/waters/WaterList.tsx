import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatMiles, joinDetails } from '@/domain/numbers';
import type { Water } from '@/services/api/schema';

import { waterTypes } from './waterTypes';

export interface WaterListProps {
  waters: Water[];
  onSelect: (water: Water) => void;
}

function formatCounty({ county, state }: Water): string | null {
  // Alaska's divisions are boroughs, municipalities and census areas, and the catalogue does not say which.
  if (county === null || state === 'AK' || state === 'DC') return county;
  return `${county} ${state === 'LA' ? 'Parish' : 'County'}`;
}

export function WaterList({ waters, onSelect }: WaterListProps) {
  return (
    <ListGroup>
      {waters.map((water) => {
        const { label, icon, color } = waterTypes[water.type];
        return (
          <ListRow
            key={water.id}
            title={water.name}
            subtitle={joinDetails(
              label,
              water.state,
              formatCounty(water),
              water.alias && `also ${water.alias}`,
            )}
            leading={<IconTile icon={icon} color={color} />}
            trailing={
              water.distanceKm === undefined ? undefined : (
                <Text variant="secondary">{formatMiles(water.distanceKm)}</Text>
              )
            }
            onPress={() => onSelect(water)}
          />
        );
      })}
    </ListGroup>
  );
}
