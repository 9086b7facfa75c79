import { getLocalDay, getSkyEvents, type Interval } from './astronomy';
import { getGoldenHoursIn, getSolunarWindows, getSolunarWindowsIn } from './solunar';
import { HOUR_MS, MINUTE_MS } from './time';

const LAKE_FORK = { lat: 32.81, lon: -95.54 };
const UTQIAGVIK = { lat: 71.29, lon: -156.79 };

const daysOf2027 = Array.from({ length: 365 }, (_, dayOffset) =>
  getLocalDay(LAKE_FORK, '2027-01-01T18:00:00Z', dayOffset),
);

const getMoonrise = (day: Interval) => getSkyEvents(LAKE_FORK, day).find(({ kind }) => kind === 'moonrise');

function findDay(predicate: (day: Interval) => boolean): Interval {
  const day = daysOf2027.find(predicate);
  if (!day) throw new Error('No day of 2027 matches the predicate');
  return day;
}

describe('solunar windows', () => {
  test('every day of a year has two major and two minor windows', () => {
    const kindLists = daysOf2027.map((day) =>
      getSolunarWindows(LAKE_FORK, day.start)
        .map(({ kind }) => kind)
        .sort()
        .join(),
    );
    expect(new Set(kindLists)).toEqual(new Set(['major,major,minor,minor']));
  });

  test('no moonrise of a year is missed or counted twice', () => {
    const times = daysOf2027.flatMap((day) => getMoonrise(day)?.time ?? []);
    const gapHours = times.slice(1).map((time, index) => (time - (times[index] ?? 0)) / HOUR_MS);
    expect(gapHours.filter((gap) => gap < 24 || gap > 25.5)).toEqual([]);
  });

  test.each([
    ['upperTransit', HOUR_MS],
    ['lowerTransit', HOUR_MS],
    ['moonrise', HOUR_MS / 2],
    ['moonset', HOUR_MS / 2],
  ])('the window of %s extends %d ms on either side', (event, margin) => {
    const day = getLocalDay(LAKE_FORK, '2027-05-05T18:00:00Z');
    const time = getSkyEvents(LAKE_FORK, day).find(({ kind }) => kind === event)?.time ?? NaN;
    expect(getSolunarWindows(LAKE_FORK, day.start)).toContainEqual(
      expect.objectContaining({ event, start: time - margin, end: time + margin }),
    );
  });

  test('a moonrise just after midnight opens its window on the day before', () => {
    const day = findDay(
      (candidate) => (getMoonrise(candidate)?.time ?? Infinity) <= candidate.start + 20 * MINUTE_MS,
    );
    const previousDay = getLocalDay(LAKE_FORK, day.start, -1);
    expect(getSolunarWindowsIn(LAKE_FORK, previousDay).at(-1)?.peak).toBe(getMoonrise(day)?.time);
  });

  test('a day without a moonrise takes that of the next day', () => {
    const day = findDay((candidate) => !getMoonrise(candidate));
    const nextDay = getLocalDay(LAKE_FORK, day.start, 1);
    expect(getSolunarWindows(LAKE_FORK, day.start).at(-1)?.peak).toBe(getMoonrise(nextDay)?.time);
  });

  test('Utqiagvik has four windows on every day of June', () => {
    const counts = Array.from(
      { length: 30 },
      (_, dayIndex) => getSolunarWindows(UTQIAGVIK, Date.UTC(2027, 5, dayIndex + 1, 20)).length,
    );
    expect(new Set(counts)).toEqual(new Set([4]));
  });
});

describe('golden hours', () => {
  test('are the hour after sunrise and the hour before sunset', () => {
    const day = getLocalDay(LAKE_FORK, '2027-05-05T18:00:00Z');
    const [sunrise = NaN, sunset = NaN] = getSkyEvents(LAKE_FORK, day)
      .filter(({ kind }) => kind.startsWith('sun'))
      .map(({ time }) => time);
    expect(getGoldenHoursIn(LAKE_FORK, day)).toEqual([
      { start: sunrise, end: sunrise + HOUR_MS },
      { start: sunset - HOUR_MS, end: sunset },
    ]);
  });

  test('do not occur at Utqiagvik in June', () => {
    expect(getGoldenHoursIn(UTQIAGVIK, getLocalDay(UTQIAGVIK, '2027-06-21T20:00:00Z'))).toEqual([]);
  });
});
