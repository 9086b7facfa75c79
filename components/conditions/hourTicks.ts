import type { Interval } from '@/domain/astronomy';
import { getLocalHour } from '@/domain/time';

/** Axis ticks at local clock hours, which are unevenly spaced on a day of 23 or 25 hours. */
export function getHourTicks(day: Interval, timeZone: string): { x: number; text: string }[] {
  return [
    { x: day.start, text: '12a' },
    { x: getLocalHour(day.start, timeZone, 6), text: '6a' },
    { x: getLocalHour(day.start, timeZone, 12), text: '12p' },
    { x: getLocalHour(day.start, timeZone, 18), text: '6p' },
    { x: day.end, text: '12a' },
  ];
}
