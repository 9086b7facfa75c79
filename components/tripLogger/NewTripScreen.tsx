import { useSpots } from '@/hooks/logbook/useSpots';
import { useWater } from '@/hooks/waters/useWaters';
import { createTripForm } from '@/services/tripLogger/tripForm';
import { createSpotLocation, createWaterLocation } from '@/services/tripLogger/tripLocation';

import { TripLoggerScreen, TripLoggerSkeleton } from './TripLoggerScreen';

/** Starts at the given spot or water. One that cannot be loaded leaves the place for the angler to choose. */
export function NewTripScreen({ spotId, waterId }: { spotId?: string; waterId?: string }) {
  const { spots, query: spotsQuery } = useSpots();
  const waterQuery = useWater(waterId);

  const isSpotPending = spotId && !spots && !spotsQuery.isFetched;
  const isWaterPending = waterId && !waterQuery.data && !waterQuery.isFetched;
  if (isSpotPending || isWaterPending) return <TripLoggerSkeleton />;

  const getLocation = () => {
    const spot = spots?.find(({ id }) => id === spotId);
    if (spot) return createSpotLocation(spot);
    return waterQuery.data ? createWaterLocation(waterQuery.data) : null;
  };
  return (
    <TripLoggerScreen
      createDraft={() => ({ stepIndex: 0, values: createTripForm(getLocation(), Date.now()) })}
    />
  );
}
