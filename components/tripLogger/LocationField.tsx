import { useState } from 'react';

import { WaterChoice } from '@/components/spots/WaterChoice';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { getLocationDetail, getLocationName } from '@/domain/tripSummary';
import type { TripLocation } from '@/services/tripLogger/tripFormSchema';

import { LocationOptions } from './LocationOptions';

interface LocationFieldProps {
  value: TripLocation | null;
  error?: string;
  onChange: (location: TripLocation) => void;
}

const kindIcons: Record<TripLocation['kind'], IconName> = {
  spot: 'map-marker',
  water: 'waves',
  point: 'crosshairs-gps',
};

export function LocationField({ value, error, onChange }: LocationFieldProps) {
  const [isChanging, setIsChanging] = useState(false);

  const selectLocation = (location: TripLocation) => {
    setIsChanging(false);
    onChange(location);
  };

  return (
    <>
      {error && <Banner color="danger" message={error} />}
      {value && (
        <Card aria-label="Place" contourColor="primary">
          <ListRow
            isFlush
            title={getLocationName(value)}
            subtitle={getLocationDetail(value)}
            leading={<IconTile icon={kindIcons[value.kind]} />}
            action={
              <IconButton
                icon={isChanging ? 'chevron-up' : 'pencil-outline'}
                label={isChanging ? 'Keep this place' : 'Change place'}
                onPress={() => setIsChanging(!isChanging)}
              />
            }
          />
          {value.kind === 'point' && !isChanging && (
            <WaterChoice
              position={value}
              value={value}
              onChange={(water) => onChange({ ...value, ...water })}
            />
          )}
        </Card>
      )}
      {(!value || isChanging) && <LocationOptions position={value} onSelect={selectLocation} />}
    </>
  );
}
