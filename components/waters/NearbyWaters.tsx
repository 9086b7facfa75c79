import { openSettings } from 'expo-linking';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { Position } from '@/domain/astronomy';
import { useDevicePosition } from '@/hooks/useLocation';
import { useNearbyWaters } from '@/hooks/waters/useWaters';

import { WaterList, type WaterListProps } from './WaterList';

type SelectProps = Pick<WaterListProps, 'onSelect'>;

function WatersAround({ position, onSelect }: SelectProps & { position: Position }) {
  const nearbyWaters = useNearbyWaters(position);
  return (
    <QueryView query={nearbyWaters} subject="waters">
      {(waters) =>
        waters.length > 0 ? (
          <>
            <SectionHeader title="Near you" />
            <WaterList waters={waters} onSelect={onSelect} />
          </>
        ) : (
          <EmptyState
            icon="map-search-outline"
            title="No US waters near you"
            message="Search by name instead."
          />
        )
      }
    </QueryView>
  );
}

/** Asks for the location permission when it is first rendered. */
export function NearbyWaters({ onSelect }: SelectProps) {
  const { data: position, isError, isFetching, refetch } = useDevicePosition();

  if (position) return <WatersAround position={position} onSelect={onSelect} />;
  if (position === null) {
    return (
      <EmptyState
        icon="map-marker-off-outline"
        color="warning"
        title="Location is off"
        message="Search by name, or allow location in Settings."
        action={{ label: 'Open Settings', variant: 'secondary', onPress: () => void openSettings() }}
      />
    );
  }
  if (isError && !isFetching) {
    return (
      <EmptyState
        icon="crosshairs-question"
        color="warning"
        title="We couldn't find your position"
        message="Check that location services are on, or search by name."
        action={{ label: 'Try again', variant: 'secondary', onPress: () => void refetch() }}
      />
    );
  }
  return <SkeletonRows />;
}
