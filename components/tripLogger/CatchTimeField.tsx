import { useController, useFormContext } from 'react-hook-form';

import { DateTimeField } from '@/components/forms/DateTimeField';
import { alignCatchTime, needsCatchDate } from '@/domain/tripTimes';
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
