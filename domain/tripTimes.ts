import { TZDate } from '@date-fns/tz';

import type { Position } from './astronomy';
import {
  DAY_MS,
  formatDate,
  formatTime,
  formatTimeRange,
  getStartOfDay,
  HOUR_MS,
  MINUTE_MS,
  toMilliseconds,
  type Instant,
} from './time';

export interface TripTimes {
  start: Instant;
  end: Instant;
}

const MAX_TRIP_DAY_COUNT = 31;
const CATCH_MARGIN_MS = HOUR_MS;
const DEFAULT_DURATION_MS = 3 * HOUR_MS;
const DEFAULT_TIME_STEP_MS = 5 * MINUTE_MS;
const RECENT_TRIP_MS = 3 * HOUR_MS;
const MAX_OVERRUN_MS = 12 * HOUR_MS;
const MAX_FILL_OFFSET_DEGREES = 0.1;

export const getTripDuration = ({ start, end }: TripTimes) => toMilliseconds(end) - toMilliseconds(start);

/** A trip that has just ended. */
export function getDefaultTripTimes(now: number): { start: number; end: number } {
  const end = now - (now % DEFAULT_TIME_STEP_MS);
  return { start: end - DEFAULT_DURATION_MS, end };
}

/** Returns the message to show beside the end time, if the times are invalid. */
export function validateTripTimes(trip: TripTimes): string | undefined {
  const durationMs = getTripDuration(trip);
  if (durationMs <= 0) return 'The end must be after the start. Out overnight? Change the end date.';
  if (durationMs > MAX_TRIP_DAY_COUNT * DAY_MS) return `A trip can last up to ${MAX_TRIP_DAY_COUNT} days.`;
  return undefined;
}

function getDistanceFromTrip(instant: Instant, { start, end }: TripTimes): number {
  const time = toMilliseconds(instant);
  return Math.max(0, toMilliseconds(start) - time, time - toMilliseconds(end));
}

export const isOutsideTrip = (caughtAt: Instant, trip: TripTimes) =>
  getDistanceFromTrip(caughtAt, trip) > CATCH_MARGIN_MS;

/** Returns the message to show beside a catch's time, if it is invalid. */
export function validateCatchTime(caughtAt: Instant, trip: TripTimes, now: number): string | undefined {
  if (isOutsideTrip(caughtAt, trip)) return 'A catch must be within 1 hour of the trip.';
  // The server allows a day, for phones whose clock is wrong.
  if (toMilliseconds(caughtAt) > now + DAY_MS) return 'That time is in the future.';
  return undefined;
}

/** The shortest trip that holds both `trip` and `caughtAt`. */
export function extendTrip({ start, end }: TripTimes, caughtAt: Instant): { start: number; end: number } {
  const time = toMilliseconds(caughtAt);
  return { start: Math.min(toMilliseconds(start), time), end: Math.max(toMilliseconds(end), time) };
}

/** Whether one time of day could fall on two dates of the trip. */
export const needsCatchDate = (trip: TripTimes) => getTripDuration(trip) + 2 * CATCH_MARGIN_MS >= DAY_MS;

/** Of the same time of day on several dates, returns the one nearest to the trip. */
export function alignCatchTime(caughtAt: Instant, trip: TripTimes, timeZone: string): number {
  const local = new TZDate(toMilliseconds(caughtAt), timeZone);
  const moveToDateOf = (instant: Instant) =>
    new TZDate(toMilliseconds(instant), timeZone).setHours(local.getHours(), local.getMinutes(), 0, 0);

  return [moveToDateOf(trip.start), moveToDateOf(trip.end)].reduce(
    (nearest, time) =>
      getDistanceFromTrip(time, trip) < getDistanceFromTrip(nearest, trip) ? time : nearest,
    local.getTime(),
  );
}

/** Now while the angler is still out; otherwise the time of the previous catch, or the start. */
export function getDefaultCatchTime(
  trip: TripTimes,
  previousCatchTime: Instant | undefined,
  now: number,
): number {
  if (getDistanceFromTrip(now, trip) <= DEFAULT_TIME_STEP_MS) return now - (now % MINUTE_MS);
  return toMilliseconds(previousCatchTime ?? trip.start);
}

/** Whether the angler may still be out on `trip`, while `caughtAt` is not already the present. */
export function canBeCaughtNow(caughtAt: Instant, trip: TripTimes, now: number): boolean {
  const isUnderWay = now >= toMilliseconds(trip.start) && now - toMilliseconds(trip.end) <= MAX_OVERRUN_MS;
  return isUnderWay && Math.abs(now - toMilliseconds(caughtAt)) > DEFAULT_TIME_STEP_MS;
}

/** A trip's position and start. */
export interface TripOrigin extends Position {
  start: string;
}

/** Whether a trip has moved too far in space or time for the conditions filled in at `filledFor`. */
export function hasTripMoved(filledFor: TripOrigin, { lat, lon, start }: TripOrigin): boolean {
  return (
    Math.hypot(lat - filledFor.lat, lon - filledFor.lon) > MAX_FILL_OFFSET_DEGREES ||
    Math.abs(toMilliseconds(start) - toMilliseconds(filledFor.start)) > RECENT_TRIP_MS
  );
}

/** Whether current conditions still describe the trip. */
export const isRecentTrip = ({ end }: TripTimes, now: number) => now - toMilliseconds(end) <= RECENT_TRIP_MS;

/** Moves `instant` by the calendar days between `from` and `to`, and keeps its time of day. */
export function shiftByDays(instant: Instant, from: Instant, to: Instant, timeZone: string): number {
  const dayCount = Math.round((getStartOfDay(to, timeZone) - getStartOfDay(from, timeZone)) / DAY_MS);
  const local = new TZDate(toMilliseconds(instant), timeZone);
  return local.setDate(local.getDate() + dayCount);
}

export const isSameDay = (first: Instant, second: Instant, timeZone: string) =>
  getStartOfDay(first, timeZone) === getStartOfDay(second, timeZone);

/** "5:40 – 9:30 AM" or "9:00 PM – May 6, 2:00 AM". */
export function formatTripHours({ start, end }: TripTimes, timeZone: string): string {
  if (isSameDay(start, end, timeZone)) return formatTimeRange(start, end, timeZone);
  return `${formatTime(start, timeZone)} – ${formatDate(end, timeZone, 'short')}, ${formatTime(end, timeZone)}`;
}

/** "May 5, 5:40 – 9:30 AM", or only "May 5" for an overnight trip. */
export function formatTripTimes({ start, end }: TripTimes, timeZone: string): string {
  const startDate = formatDate(start, timeZone, 'short');
  return isSameDay(start, end, timeZone)
    ? `${startDate}, ${formatTimeRange(start, end, timeZone)}`
    : startDate;
}
