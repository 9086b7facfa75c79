import { formatCount, formatNumber } from '@/domain/numbers';
import type { InsightGroup } from '@/services/api/schema';

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const timeOfDayHours: Record<string, string> = {
  dawn: '5–8 AM',
  morning: '8–11 AM',
  midday: '11 AM–2 PM',
  afternoon: '2–5 PM',
  dusk: '5–8 PM',
  night: '8 PM–5 AM',
};

const TEMPERATURE_BAND_WIDTH_F = 5;

export const capitalizeKey = (key: string) => key.charAt(0).toUpperCase() + key.slice(1);

export const formatMonth = (key: string) => MONTH_NAMES[Number(key) - 1] ?? key;

/** "Dawn, 5–8 AM". */
export const formatTimeOfDay = (key: string) => `${capitalizeKey(key)}, ${timeOfDayHours[key] ?? ''}`;

export const formatSolunarPeriod = (key: string) =>
  key === 'outside' ? 'No window' : `${capitalizeKey(key)} window`;

/** "60–64°F". */
export const formatTemperatureBand = (key: string) =>
  `${key}–${Number(key) + TEMPERATURE_BAND_WIDTH_F - 1}°F`;

export const formatFishCount = (count: number) => formatCount(count, 'fish', 'fish');

/** A slow bite needs a second decimal, or different rates would read the same. */
export const formatRate = (rate: number | null) => formatNumber(rate, rate && rate < 0.5 ? 2 : 1);

/** "31 fish in 7 trips". */
export const formatSample = (group: InsightGroup) =>
  `${formatFishCount(group.catchCount)} in ${formatCount(group.tripCount, 'trip')}`;
