import { getMoonIllumination, getMoonTimes, getPosition, getTimes } from 'suncalc';

import {
  DAY_MS,
  getStartOfDay,
  getTimeZoneAt,
  HOUR_MS,
  MINUTE_MS,
  toMilliseconds,
  type Instant,
} from './time';

export interface Position {
  lat: number;
  lon: number;
}

/** Epoch milliseconds; `start` is inclusive and `end` exclusive. */
export interface Interval {
  start: number;
  end: number;
}

export type MoonEventKind = 'moonrise' | 'moonset' | 'upperTransit' | 'lowerTransit';

export interface SkyEvent {
  kind: MoonEventKind | 'sunrise' | 'sunset';
  time: number;
}

export interface Moon {
  phaseName: (typeof quarters)[number]['startName' | 'name'];
  /** The lit part of the disc, in whole percent. */
  illumination: number;
  isWaxing: boolean;
}

const MAX_CACHED_DAY_COUNT = 500;
const MINUTES_PER_DEGREE = 4;

const eventsBySolarDay = new Map<string, SkyEvent[]>();

const getSolarOffsetMinutes = ({ lon }: Position) => Math.round(lon * MINUTES_PER_DEGREE);

// Mean solar days always last 24 hours, so consecutive ones neither overlap nor leave a gap at a clock change.
function getSolarDayEvents(position: Position, dayIndex: number): SkyEvent[] {
  const { lat, lon } = position;
  const cacheKey = [lat, lon, dayIndex].join();
  const cachedEvents = eventsBySolarDay.get(cacheKey);
  if (cachedEvents) return cachedEvents;

  const offsetMinutes = getSolarOffsetMinutes(position);
  const noon = new Date((dayIndex + 0.5) * DAY_MS - offsetMinutes * MINUTE_MS);
  const sun = getTimes(noon, lat, lon, 0, offsetMinutes);
  const moon = getMoonTimes(noon, lat, lon, offsetMinutes);
  const dates: [SkyEvent['kind'], Date | null | undefined][] = [
    ['sunrise', sun.sunrise],
    ['sunset', sun.sunset],
    ['moonrise', moon.rise],
    ['moonset', moon.set],
    ['upperTransit', moon.transit],
    ['lowerTransit', moon.lowerTransit],
  ];
  // Rounded to the minute that is displayed, so that a score changes when the shown window starts.
  const events = dates.flatMap(([kind, date]) =>
    date ? { kind, time: Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS } : [],
  );

  if (eventsBySolarDay.size >= MAX_CACHED_DAY_COUNT) eventsBySolarDay.clear();
  eventsBySolarDay.set(cacheKey, events);
  return events;
}

/** Returns the rises, sets and moon transits within `interval`, in time order. */
export function getSkyEvents(position: Position, interval: Interval): SkyEvent[] {
  const getDayIndex = (time: number) =>
    Math.floor((time + getSolarOffsetMinutes(position) * MINUTE_MS) / DAY_MS);
  const events: SkyEvent[] = [];
  // Near the poles, an event can fall just outside the day that it is computed for.
  for (
    let dayIndex = getDayIndex(interval.start - HOUR_MS);
    dayIndex <= getDayIndex(interval.end + HOUR_MS);
    dayIndex++
  ) {
    events.push(...getSolarDayEvents(position, dayIndex));
  }
  return events
    .filter(({ time }) => containsTime(interval, time))
    .sort((first, second) => first.time - second.time);
}

export function containsTime({ start, end }: Interval, time: number): boolean {
  return time >= start && time < end;
}

/** Returns the calendar day at `position`, `dayOffset` days after `instant`. It lasts 23, 24 or 25 hours. */
export function getLocalDay(position: Position, instant: Instant, dayOffset = 0): Interval {
  const timeZone = getTimeZoneAt(position.lat, position.lon);
  return {
    start: getStartOfDay(instant, timeZone, dayOffset),
    end: getStartOfDay(instant, timeZone, dayOffset + 1),
  };
}

/** Returns the parts of `day` with the sun above the horizon. */
export function getDaylightIntervals(position: Position, day: Interval): Interval[] {
  const sunEvents = getSkyEvents(position, day).filter(({ kind }) => kind === 'sunrise' || kind === 'sunset');
  const isSunUpAtStart = sunEvents[0]
    ? sunEvents[0].kind === 'sunset'
    : getSunAltitude(position, day.start) > 0;
  const sunrises = sunEvents.filter(({ kind }) => kind === 'sunrise').map(({ time }) => time);
  return (isSunUpAtStart ? [day.start, ...sunrises] : sunrises).map((start) => ({
    start,
    end: sunEvents.find(({ kind, time }) => kind === 'sunset' && time >= start)?.time ?? day.end,
  }));
}

/** In degrees above the horizon. */
export function getSunAltitude({ lat, lon }: Position, time: number): number {
  return getPosition(new Date(time), lat, lon).altitude;
}

const quarters = [
  { startName: 'New moon', name: 'Waxing crescent' },
  { startName: 'First quarter', name: 'Waxing gibbous' },
  { startName: 'Full moon', name: 'Waning gibbous' },
  { startName: 'Last quarter', name: 'Waning crescent' },
] as const;

function getQuarter(time: number) {
  return quarters[Math.floor(getMoonIllumination(new Date(time)).phase * quarters.length)] ?? quarters[0];
}

/** A principal phase gives its name to the 12 hours on either side of it. */
export function getMoon(instant: Instant): Moon {
  const time = toMilliseconds(instant);
  const { fraction, waxing } = getMoonIllumination(new Date(time));
  const earlier = getQuarter(time - DAY_MS / 2);
  const later = getQuarter(time + DAY_MS / 2);
  return {
    phaseName: earlier === later ? later.name : later.startName,
    illumination: Math.round(fraction * 100),
    isWaxing: waxing,
  };
}

const isWaxingAt = (time: number) => getMoonIllumination(new Date(time)).waxing;

/** Returns the first new or full moon after `instant`, to the minute. */
export function getNextNewOrFullMoon(instant: Instant): { phase: 'new' | 'full'; time: number } {
  let earliest = toMilliseconds(instant);
  const isWaxing = isWaxingAt(earliest);
  while (isWaxingAt(earliest + DAY_MS) === isWaxing) earliest += DAY_MS;

  let latest = earliest + DAY_MS;
  while (latest - earliest > MINUTE_MS) {
    const middle = (earliest + latest) / 2;
    if (isWaxingAt(middle) === isWaxing) earliest = middle;
    else latest = middle;
  }
  return { phase: isWaxing ? 'full' : 'new', time: Math.round(latest) };
}
