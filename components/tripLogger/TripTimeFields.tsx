import { useController, useFormContext } from 'react-hook-form';

import { DateTimeField } from '@/components/forms/DateTimeField';
import { FieldRow } from '@/components/forms/FieldRow';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { joinDetails } from '@/domain/numbers';
import { formatDuration, formatZoneName } from '@/domain/time';
import { getTripDuration, shiftByDays } from '@/domain/tripTimes';
import { useTripTimeZone } from '@/hooks/tripLogger/useTripTimeZone';
import { useNow } from '@/hooks/useNow';
import type { TripForm } from '@/services/tripLogger/tripFormSchema';

export function TripTimeFields() {
  const { control, getValues, setValue } = useFormContext<TripForm>();
  const { field: start } = useController({ control, name: 'start' });
  const { field: end, fieldState: endState } = useController({ control, name: 'end' });
  const timeZone = useTripTimeZone();
  const now = useNow();
  const durationMs = getTripDuration({ start: start.value, end: end.value });

  // A new date moves the whole trip, so that its end and its catches stay with it.
  const moveTrip = (date: Date) => {
    const shift = (time: string) => new Date(shiftByDays(time, start.value, date, timeZone)).toISOString();
    setValue(
      'catches',
      getValues('catches').map((fish) => ({ ...fish, caughtAt: shift(fish.caughtAt) })),
    );
    end.onChange(shift(end.value));
    start.onChange(shift(start.value));
  };

  const startProps = { value: new Date(start.value), timeZone, isFlexible: true };
  const endProps = {
    value: new Date(end.value),
    timeZone,
    isFlexible: true,
    onChange: (date: Date) => end.onChange(date.toISOString()),
  };

  return (
    <Card
      title="When"
      accessory={joinDetails(
        durationMs > 0 && formatDuration(durationMs),
        formatZoneName(start.value, timeZone),
      )}
    >
      <FieldRow>
        <DateTimeField
          {...startProps}
          label="Start date"
          mode="date"
          maximumDate={new Date(now)}
          onChange={moveTrip}
        />
        <DateTimeField
          {...startProps}
          label="Start time"
          mode="time"
          onChange={(date) => start.onChange(date.toISOString())}
        />
      </FieldRow>
      <Field error={endState.error?.message}>
        <FieldRow>
          <DateTimeField {...endProps} label="End date" mode="date" />
          <DateTimeField {...endProps} label="End time" mode="time" />
        </FieldRow>
      </Field>
    </Card>
  );
}
