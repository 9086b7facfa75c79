import { useController, useFormContext, useWatch } from 'react-hook-form';

import { DateTimeField } from '@/components/forms/DateTimeField';
import { Button } from '@/components/ui/Button';
import { formatTime } from '@/domain/time';
import {
  alignCatchTime,
  extendTrip,
  isOutsideTrip,
  needsCatchDate,
  validateTripTimes,
} from '@/domain/tripTimes';
import { useTripTimeZone } from '@/hooks/tripLogger/useTripTimeZone';
import type { TripForm } from '@/services/tripLogger/tripFormSchema';

export function CatchTimeField({ index, mode }: { index: number; mode: 'date' | 'time' }) {
  const { control, getValues } = useFormContext<TripForm>();
  const { field, fieldState } = useController({ control, name: `catches.${index}.caughtAt` });
  const timeZone = useTripTimeZone();
  const isTime = mode === 'time';

  const changeTime = (date: Date) => {
    const trip = getValues();
    field.onChange(
      new Date(needsCatchDate(trip) ? date : alignCatchTime(date, trip, timeZone)).toISOString(),
    );
  };

  return (
    <DateTimeField
      label={isTime ? 'Time' : 'Date'}
      mode={mode}
      value={new Date(field.value)}
      timeZone={timeZone}
      error={isTime ? fieldState.error?.message : undefined}
      isFlexible={isTime}
      onChange={changeTime}
    />
  );
}

/** For an angler who started the trip on the water and is still out. Shown only for a catch outside the trip. */
export function ExtendTripButton({ index }: { index: number }) {
  const { control, setValue } = useFormContext<TripForm>();
  const [start, end, caughtAt] = useWatch({ control, name: ['start', 'end', `catches.${index}.caughtAt`] });
  const timeZone = useTripTimeZone();
  const extendedTrip = extendTrip({ start, end }, caughtAt);
  if (!isOutsideTrip(caughtAt, { start, end }) || validateTripTimes(extendedTrip)) return null;

  const applyTimes = () => {
    setValue('start', new Date(extendedTrip.start).toISOString());
    setValue('end', new Date(extendedTrip.end).toISOString());
  };
  return (
    <Button
      label={`Extend the trip to ${formatTime(caughtAt, timeZone)}`}
      variant="tinted"
      size="small"
      onPress={applyTimes}
    />
  );
}
