import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { MapPointPicker } from '@/components/map/MapPointPicker';
import { Banner } from '@/components/ui/Banner';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { WaterPickerSheet } from '@/components/waters/WaterPickerSheet';
import { colors } from '@/constants/theme';
import type { Position } from '@/domain/astronomy';
import { getDevicePosition } from '@/services/location';
import type { TripLocation } from '@/services/tripLogger/tripFormSchema';
import {
  createPointLocation,
  createSpotLocation,
  createWaterLocation,
} from '@/services/tripLogger/tripLocation';

import { SpotOptions } from './SpotOptions';

interface LocationOptionsProps {
  /** Where the map opens. */
  position: Position | null;
  onSelect: (location: TripLocation) => void;
}

/** The four ways to say where a trip was. */
export function LocationOptions({ position, onSelect }: LocationOptionsProps) {
  const [picker, setPicker] = useState<'water' | 'map' | null>(null);
  const closePicker = () => setPicker(null);
  const locate = useMutation({ mutationFn: getDevicePosition });
  const selectPoint = (point: Position) => onSelect(createPointLocation(point));

  return (
    <>
      <SpotOptions onSelect={(spot) => onSelect(createSpotLocation(spot))} />
      <ListGroup>
        <ListRow
          title="Search for a water"
          leading={<IconTile icon="magnify" color="info" />}
          onPress={() => setPicker('water')}
        />
        <ListRow
          title="Current location"
          leading={<IconTile icon="crosshairs-gps" color="info" />}
          trailing={
            locate.isPending ? <ActivityIndicator aria-label="Locating" color={colors.primary} /> : undefined
          }
          onPress={() => locate.mutate(undefined, { onSuccess: (point) => point && selectPoint(point) })}
        />
        <ListRow
          title="Pick on the map"
          leading={<IconTile icon="map-outline" color="info" />}
          onPress={() => setPicker('map')}
        />
      </ListGroup>
      {locate.data === null && (
        <Banner
          message="Location is turned off for Weighpoint."
          action={{ label: 'Settings', onPress: () => void openSettings() }}
        />
      )}
      {locate.isError && (
        <Banner message="We couldn't find your position. Try again, or pick it on the map." />
      )}
      <WaterPickerSheet
        isOpen={picker === 'water'}
        onClose={closePicker}
        onSelect={(water) => onSelect(createWaterLocation(water))}
      />
      <MapPointPicker
        isOpen={picker === 'map'}
        initialPosition={position}
        onClose={closePicker}
        onSelect={selectPoint}
      />
    </>
  );
}
