import { containsTime, getLocalDay, getSunAltitude, type Interval, type Position } from './astronomy';
import { getGoldenHoursIn, getSolunarWindowsIn } from './solunar';
import { MINUTE_MS } from './time';

export interface TimelineSegment extends Interval {
  source: 'solunar' | 'goldenHour' | 'both';
  score: 1 | 2;
}

const MIN_RECOMMENDED_DURATION_MS = 15 * MINUTE_MS;
const CIVIL_TWILIGHT_DEGREES = -6;

/** Cuts `day` into the segments that a solunar window, a golden hour or both cover. */
export function buildTimeline(
  day: Interval,
  solunarWindows: Interval[],
  goldenHours: Interval[],
): TimelineSegment[] {
  const innerBoundaries = [...solunarWindows, ...goldenHours]
    .flatMap(({ start, end }) => [start, end])
    .filter((time) => containsTime(day, time));
  const starts = [...new Set([day.start, ...innerBoundaries])].sort((first, second) => first - second);

  const segments: TimelineSegment[] = [];
  starts.forEach((start, index) => {
    const isSolunar = solunarWindows.some((window) => containsTime(window, start));
    const isGolden = goldenHours.some((goldenHour) => containsTime(goldenHour, start));
    if (!isSolunar && !isGolden) return;

    const singleSource = isSolunar ? 'solunar' : 'goldenHour';
    const source = isSolunar && isGolden ? 'both' : singleSource;
    const end = starts[index + 1] ?? day.end;
    const previous = segments.at(-1);
    if (previous?.source === source && previous.end === start) previous.end = end;
    else segments.push({ start, end, source, score: source === 'both' ? 2 : 1 });
  });
  return segments;
}

export function getTimeline(position: Position, day: Interval): TimelineSegment[] {
  return buildTimeline(day, getSolunarWindowsIn(position, day), getGoldenHoursIn(position, day));
}

/** Picks the segment to recommend among those not over at `now`: by score, then daylight, then length. */
export function pickBestSegment(
  position: Position,
  segments: TimelineSegment[],
  now: number,
): TimelineSegment | undefined {
  const getDuration = ({ start, end }: Interval) => end - start;
  const getDaylightRank = ({ start, end }: Interval) =>
    getSunAltitude(position, (start + end) / 2) > CIVIL_TWILIGHT_DEGREES ? 1 : 0;

  return segments
    .filter((segment) => segment.end > now && getDuration(segment) >= MIN_RECOMMENDED_DURATION_MS)
    .sort(
      (first, second) =>
        second.score - first.score ||
        getDaylightRank(second) - getDaylightRank(first) ||
        getDuration(second) - getDuration(first),
    )[0];
}

/** Returns the best segment of the rest of today, or else that of tomorrow. */
export function getNextBestSegment(position: Position, now: number): TimelineSegment | undefined {
  const pickForDay = (dayOffset: number) =>
    pickBestSegment(position, getTimeline(position, getLocalDay(position, now, dayOffset)), now);
  return pickForDay(0) ?? pickForDay(1);
}
