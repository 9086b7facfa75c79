import type { Interval } from './astronomy';
import { toMilliseconds, type Instant } from './time';

interface TideExtreme {
  time: Instant;
  heightFt: number;
}

const SAMPLE_COUNT = 96;

/** Interpolates along a half cosine between two extremes. Returns null outside `extremes`, which are in time order. */
export function getTideHeight(extremes: readonly TideExtreme[], time: number): number | null {
  const nextIndex = extremes.findIndex((extreme) => toMilliseconds(extreme.time) > time);
  const previous = extremes[nextIndex - 1];
  const next = extremes[nextIndex];
  if (!previous || !next) return null;

  const start = toMilliseconds(previous.time);
  const progress = (time - start) / (toMilliseconds(next.time) - start);
  return previous.heightFt + ((next.heightFt - previous.heightFt) * (1 - Math.cos(Math.PI * progress))) / 2;
}

/** Samples the part of `interval` that `extremes` cover. */
export function sampleTideCurve(
  extremes: readonly TideExtreme[],
  { start, end }: Interval,
): { time: number; heightFt: number }[] {
  return Array.from(
    { length: SAMPLE_COUNT + 1 },
    (_, index) => start + ((end - start) * index) / SAMPLE_COUNT,
  ).flatMap((time) => {
    const heightFt = getTideHeight(extremes, time);
    return heightFt === null ? [] : { time, heightFt };
  });
}
