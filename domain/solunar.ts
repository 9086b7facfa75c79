import { getLocalDay, getSkyEvents, type Interval, type MoonEventKind, type Position } from './astronomy';
import { DAY_MS, HOUR_MS, type Instant } from './time';

export interface SolunarWindow extends Interval {
  kind: 'major' | 'minor';
  event: MoonEventKind;
  /** The time of `event`, at the centre of the window. */
  peak: number;
}

const MOON_EVENTS: MoonEventKind[] = ['upperTransit', 'lowerTransit', 'moonrise', 'moonset'];

// North of the Arctic Circle the moon can stay up or down for more than a week.
const MAX_SEARCH_DAY_COUNT = 15;

function createWindow(event: MoonEventKind, peak: number): SolunarWindow {
  const kind = event === 'upperTransit' || event === 'lowerTransit' ? 'major' : 'minor';
  const halfDuration = kind === 'major' ? HOUR_MS : HOUR_MS / 2;
  return { kind, event, peak, start: peak - halfDuration, end: peak + halfDuration };
}

const widenByHour = ({ start, end }: Interval): Interval => ({ start: start - HOUR_MS, end: end + HOUR_MS });

const isOverlapping = (first: Interval, second: Interval) =>
  first.start < second.end && second.start < first.end;

function findNextWindow(position: Position, event: MoonEventKind, from: number): SolunarWindow | undefined {
  for (let dayOffset = 0; dayOffset < MAX_SEARCH_DAY_COUNT; dayOffset++) {
    const start = from + dayOffset * DAY_MS;
    const match = getSkyEvents(position, { start, end: start + DAY_MS }).find(({ kind }) => kind === event);
    if (match) return createWindow(event, match.time);
  }
  return undefined;
}

/** Returns the four windows of the local day of `instant`, in time order. An event that the day lacks is taken from a later day. */
export function getSolunarWindows(position: Position, instant: Instant): SolunarWindow[] {
  const { start } = getLocalDay(position, instant);
  return MOON_EVENTS.flatMap((event) => findNextWindow(position, event, start) ?? []).sort(
    (first, second) => first.peak - second.peak,
  );
}

/** Returns every window that overlaps `interval`, uncut, in time order. */
export function getSolunarWindowsIn(position: Position, interval: Interval): SolunarWindow[] {
  return getSkyEvents(position, widenByHour(interval))
    .flatMap(({ kind, time }) => (kind === 'sunrise' || kind === 'sunset' ? [] : createWindow(kind, time)))
    .filter((window) => isOverlapping(window, interval));
}

/** Returns the hours after sunrise and before sunset that overlap `interval`, uncut, in time order. */
export function getGoldenHoursIn(position: Position, interval: Interval): Interval[] {
  return getSkyEvents(position, widenByHour(interval))
    .flatMap(({ kind, time }) => {
      if (kind === 'sunrise') return { start: time, end: time + HOUR_MS };
      return kind === 'sunset' ? { start: time - HOUR_MS, end: time } : [];
    })
    .filter((goldenHour) => isOverlapping(goldenHour, interval));
}

/** Returns the window that holds `time`, preferring a major one. */
export function getActiveWindow(position: Position, time: number): SolunarWindow | undefined {
  const windows = getSolunarWindowsIn(position, { start: time, end: time + 1 });
  return windows.find(({ kind }) => kind === 'major') ?? windows[0];
}

export function getNextWindow(position: Position, time: number): SolunarWindow | undefined {
  return getSolunarWindowsIn(position, { start: time, end: time + DAY_MS }).find(({ start }) => start > time);
}
