import { useFormContext, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { formatTime } from '@/domain/time';
import { canBeCaughtNow, extendTrip, isOutsideTrip, validateTripTimes } from '@/domain/tripTimes';
import { useTripTimeZone } from '@/hooks/tripLogger/useTripTimeZone';
import { useNow } from '@/hooks/useNow';
import type { TripForm } from '@/services/tripLogger/tripFormSchema';

/** For an angler who started the trip on the water and is still out: fits the trip around a late catch. */
export function CatchTimeShortcut({ index }: { index: number }) {
  const { control, setValue } = useFormContext<TripForm>();
  const [start, end, caughtAt] = useWatch({ control, name: ['start', 'end', `catches.${index}.caughtAt`] });
  const timeZone = useTripTimeZone();
  const now = useNow();
  const trip = { start, end };

  const includeCatchTime = (time: string) => {
    const extendedTrip = extendTrip(trip, time);
    setValue('start', new Date(extendedTrip.start).toISOString());
    setValue('end', new Date(extendedTrip.end).toISOString());
    setValue(`catches.${index}.caughtAt`, time);
  };
  const canInclude = (time: string | number) => !validateTripTimes(extendTrip(trip, time));

  if (isOutsideTrip(caughtAt, trip) && canInclude(caughtAt)) {
    return (
      <Button
        label={`Extend the trip to ${formatTime(caughtAt, timeZone)}`}
        variant="tinted"
        size="small"
        onPress={() => includeCatchTime(caughtAt)}
      />
    );
  }
  if (!canBeCaughtNow(caughtAt, trip, now) || !canInclude(now)) return null;
  return (
    <Button
      label="Caught just now"
      icon="clock-outline"
      variant="tinted"
      size="small"
      onPress={() => includeCatchTime(new Date().toISOString())}
    />
  );
}
