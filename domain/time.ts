import { TZDate } from '@date-fns/tz';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { format } from 'date-fns/format';

/** A `Date`, epoch milliseconds or an RFC 3339 string. */
export type Instant = Date | number | string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toMilliseconds(instant: Instant): number {
  return new Date(instant).getTime();
}

// Open sea has only fixed offsets, which Hermes on iOS can reject. A boat keeps the time of its port anyway.
const COASTAL_ZONES: Record<string, string> = {
  'Etc/GMT+4': 'America/New_York',
  'Etc/GMT+5': 'America/New_York',
  'Etc/GMT+6': 'America/Chicago',
  'Etc/GMT+7': 'America/Los_Angeles',
  'Etc/GMT+8': 'America/Los_Angeles',
  'Etc/GMT+9': 'America/Anchorage',
  'Etc/GMT+10': 'Pacific/Honolulu',
  'Etc/GMT+11': 'Pacific/Honolulu',
};

export function getTimeZoneAt(lat: number, lon: number): string {
  const timeZone = lookUpTimeZone(lat, lon);
  return timeZone.startsWith('Etc/') ? (COASTAL_ZONES[timeZone] ?? 'UTC') : timeZone;
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns local midnight of the day that is `dayOffset` calendar days after `instant`. */
export function getStartOfDay(instant: Instant, timeZone: string, dayOffset = 0): number {
  const local = new TZDate(toMilliseconds(instant), timeZone);
  return new TZDate(local.getFullYear(), local.getMonth(), local.getDate() + dayOffset, timeZone).getTime();
}

/** Returns the time at which the local clock shows `hour` on the day of `instant`. */
export function getLocalHour(instant: Instant, timeZone: string, hour: number): number {
  return new TZDate(toMilliseconds(instant), timeZone).setHours(hour, 0, 0, 0);
}

/** Formats with a date-fns `pattern` in the IANA zone `timeZone`. */
export function formatInTimeZone(instant: Instant, timeZone: string, pattern: string): string {
  return format(new TZDate(toMilliseconds(instant), timeZone), pattern);
}

/** "7:06 PM". */
export function formatTime(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'h:mm a');
}

/** "7:06 – 8:02 PM" or "11:16 AM – 1:16 PM". */
export function formatTimeRange(start: Instant, end: Instant, timeZone: string): string {
  const getHalfDay = (instant: Instant) => formatInTimeZone(instant, timeZone, 'yyyy-MM-dd a');
  const startPattern = getHalfDay(start) === getHalfDay(end) ? 'h:mm' : 'h:mm a';
  return `${formatInTimeZone(start, timeZone, startPattern)} – ${formatTime(end, timeZone)}`;
}

const datePatterns = {
  short: 'MMM d',
  medium: 'EEE, MMM d',
  long: 'EEEE, MMMM d',
  full: 'EEE, MMM d, yyyy',
  weekday: 'EEE',
  month: 'MMMM yyyy',
  iso: 'yyyy-MM-dd',
};

/** "Wed, May 5" by default. */
export function formatDate(
  instant: Instant,
  timeZone: string,
  style: keyof typeof datePatterns = 'medium',
): string {
  return formatInTimeZone(instant, timeZone, datePatterns[style]);
}

/** "45 min", "3 h 50 min" or "4 h". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.round(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "just now", "18 min ago", "3 h ago" or "2 days ago". */
export function formatAge(instant: Instant, now: Instant): string {
  const ageMs = toMilliseconds(now) - toMilliseconds(instant);
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${Math.floor(ageMs / DAY_MS)} days ago`;
}

/** The zone's abbreviation at `instant`: "EDT". */
export function formatZoneName(instant: Instant, timeZone: string): string {
  const formatter = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'short' });
  const parts = formatter.formatToParts(toMilliseconds(instant));
  return parts.find((part) => part.type === 'timeZoneName')?.value ?? timeZone;
}
