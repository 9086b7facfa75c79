import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { CSSProperties } from 'react';

import { colors } from '@/constants/theme';
import type { DateTimePickerProps } from '@/services/adapters/DateTimePicker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, timeZone, minimumDate, maximumDate, onChange } = props;
  const inTimeZone = { in: tz(timeZone) };
  const formatInput = (date?: Date) => date && format(date, PATTERNS[mode], inTimeZone);

  return (
    <input
      aria-label="Picker"
      type={mode}
      defaultValue={formatInput(value)}
      min={formatInput(minimumDate)}
      max={formatInput(maximumDate)}
      style={inputStyle}
      onChange={({ target }) => {
        const date = mode === 'date' ? target.value : format(value, PATTERNS.date, inTimeZone);
        const time = mode === 'time' ? target.value : format(value, PATTERNS.time, inTimeZone);
        const parsed = parse(`${date} ${time}`, `${PATTERNS.date} ${PATTERNS.time}`, value, inTimeZone);
        if (isValid(parsed)) onChange(new Date(parsed.getTime()));
      }}
    />
  );
}

const inputStyle: CSSProperties = {
  padding: 16,
  border: 0,
  borderRadius: 16,
  background: colors.surfaceRaised,
  color: colors.textPrimary,
  colorScheme: 'dark',
  font: '600 22px system-ui, sans-serif',
};
