import { useController, useFormContext } from 'react-hook-form';

import { DateTimeField } from '@/components/forms/DateTimeField';
import { Column, Row } from '@/components/ui/Layout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { DAY_MS, formatDate, formatInTimeZone, formatZoneName, getTimeZoneAt } from '@/domain/time';
import { addDays, type TournamentFormValues } from '@/domain/tournament/tournamentForm';
import { useIsLargeText } from '@/hooks/useIsLargeText';

// The form holds wall-clock values, which the pickers show unchanged in UTC.
const WALL_CLOCK_ZONE = 'UTC';
const toDate = (date: string, time: string) => new Date(`${date}T${time}:00Z`);
const readDate = (value: Date) => formatDate(value, WALL_CLOCK_ZONE, 'iso');
const readTime = (value: Date) => formatInTimeZone(value, WALL_CLOCK_ZONE, 'HH:mm');

export function ScheduleFields({ water }: Pick<TournamentFormValues, 'water'>) {
  const { control } = useFormContext<TournamentFormValues>();
  const date = useController({ control, name: 'date' }).field;
  const startTime = useController({ control, name: 'startTime', rules: { deps: 'endTime' } }).field;
  const endDate = useController({ control, name: 'endDate', rules: { deps: 'endTime' } }).field;
  const { field: endTime, fieldState: endTimeState } = useController({ control, name: 'endTime' });

  const isLargeText = useIsLargeText();
  const TimeLayout = isLargeText ? Column : Row;
  const start = toDate(date.value, startTime.value);
  const end = toDate(endDate.value ?? date.value, endTime.value);

  function moveDate(value: Date) {
    const dayCount = (Date.parse(readDate(value)) - Date.parse(date.value)) / DAY_MS;
    date.onChange(readDate(value));
    if (endDate.value !== null) endDate.onChange(addDays(endDate.value, dayCount));
  }

  return (
    <>
      <DateTimeField label="Date" mode="date" timeZone={WALL_CLOCK_ZONE} value={start} onChange={moveDate} />
      <TimeLayout gap="md" align="stretch">
        <DateTimeField
          isFlexible={!isLargeText}
          label="Start"
          mode="time"
          timeZone={WALL_CLOCK_ZONE}
          value={start}
          onChange={(value) => startTime.onChange(readTime(value))}
        />
        <DateTimeField
          isFlexible={!isLargeText}
          label="End"
          mode="time"
          timeZone={WALL_CLOCK_ZONE}
          value={end}
          error={endTimeState.error?.message}
          onChange={(value) => endTime.onChange(readTime(value))}
        />
      </TimeLayout>
      {water && (
        <Text variant="caption">
          Times are {formatZoneName(toDate(date.value, '18:00'), getTimeZoneAt(water.lat, water.lon))}, as at{' '}
          {water.name}.
        </Text>
      )}
      <SwitchRow
        label="Ends on a later day"
        value={endDate.value !== null}
        onChange={(isOn) => endDate.onChange(isOn ? addDays(date.value, 1) : null)}
      />
      {endDate.value !== null && (
        <DateTimeField
          label="Last day"
          mode="date"
          timeZone={WALL_CLOCK_ZONE}
          value={end}
          minimumDate={start}
          onChange={(value) => endDate.onChange(readDate(value))}
        />
      )}
    </>
  );
}
