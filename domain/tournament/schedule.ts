import { DAY_MS, formatDate, formatInTimeZone, getTimeZoneAt } from '@/domain/time';
import type { Tournament, TournamentStatus } from '@/services/api/schema';

type Schedule = Pick<Tournament, 'startAt' | 'endAt' | 'water'>;

/** Applies the start time to a saved status, so that a phone without signal can begin the weigh-in. */
export function getCurrentStatus(
  { status, startAt }: Pick<Tournament, 'status' | 'startAt'>,
  now: number,
): TournamentStatus {
  return status === 'upcoming' && Date.parse(startAt) <= now ? 'live' : status;
}

export function hasStarted({ status }: Pick<Tournament, 'status'>): boolean {
  return status === 'live' || status === 'final';
}

/** "6 AM – 3:30 PM" at the water; an end on a later day adds its weekday. */
export function formatHours({ startAt, endAt, water }: Schedule): string {
  const timeZone = getTimeZoneAt(water.lat, water.lon);
  const formatHour = (instant: string) => formatInTimeZone(instant, timeZone, 'h:mm a').replace(':00', '');
  const isOneDay = formatDate(startAt, timeZone, 'iso') === formatDate(endAt, timeZone, 'iso');
  const endDay = isOneDay ? '' : `${formatDate(endAt, timeZone, 'weekday')} `;
  // No-break spaces and a word joiner after the dash keep the range on one line.
  return `${formatHour(startAt)} –\u2060 ${endDay}${formatHour(endAt)}`.replace(/ /g, '\u00A0');
}

/** Returns the hub heading above `tournament`. `today` and `tournament.date` are "yyyy-MM-dd". */
export function getSectionTitle(
  { date, status }: Pick<Tournament, 'date' | 'status'>,
  today: string,
): string {
  if (status === 'live') return 'Live now';
  if (status === 'final') return formatDate(date, 'UTC', 'month');

  const dayCount = (Date.parse(date) - Date.parse(today)) / DAY_MS;
  const daysUntilSunday = (7 - new Date(today).getUTCDay()) % 7;
  if (dayCount < 0) return 'Past their date';
  if (dayCount === 0) return 'Today';
  if (dayCount < daysUntilSunday - 1) return formatInTimeZone(date, 'UTC', 'EEEE');
  if (dayCount <= daysUntilSunday) return 'This weekend';

  const isThisMonth = date.slice(0, 7) === today.slice(0, 7);
  return isThisMonth ? `Later in ${formatInTimeZone(date, 'UTC', 'MMMM')}` : formatDate(date, 'UTC', 'month');
}
