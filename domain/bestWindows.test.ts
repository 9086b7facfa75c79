import { getLocalDay } from './astronomy';
import { buildTimeline, getNextBestSegment, pickBestSegment } from './bestWindows';
import { HOUR_MS } from './time';

const LAKE_FORK = { lat: 32.81, lon: -95.54 };
const day = getLocalDay(LAKE_FORK, '2027-05-05T18:00:00Z');

const createInterval = (startHour: number, endHour: number) => ({
  start: day.start + startHour * HOUR_MS,
  end: day.start + endHour * HOUR_MS,
});

describe('the timeline', () => {
  test('scores 2 where a solunar window and a golden hour overlap, and 1 for either alone', () => {
    expect(buildTimeline(day, [createInterval(5, 7)], [createInterval(6.5, 7.5)])).toEqual([
      { ...createInterval(5, 6.5), source: 'solunar', score: 1 },
      { ...createInterval(6.5, 7), source: 'both', score: 2 },
      { ...createInterval(7, 7.5), source: 'goldenHour', score: 1 },
    ]);
  });

  test('cuts windows at both midnights', () => {
    expect(buildTimeline(day, [createInterval(-1, 1), createInterval(23.5, 24.5)], [])).toMatchObject([
      createInterval(0, 1),
      createInterval(23.5, 24),
    ]);
  });

  test('joins overlapping solunar windows into one segment that scores 1', () => {
    expect(buildTimeline(day, [createInterval(1, 3), createInterval(2.5, 3.5)], [])).toEqual([
      { ...createInterval(1, 3.5), source: 'solunar', score: 1 },
    ]);
  });
});

describe('the recommended segment', () => {
  test('is an overlap rather than a longer window', () => {
    const segments = buildTimeline(
      day,
      [createInterval(11, 13), createInterval(19, 20)],
      [createInterval(19.5, 20.5)],
    );
    expect(pickBestSegment(LAKE_FORK, segments, day.start)).toMatchObject(createInterval(19.5, 20));
  });

  test('is in daylight among equal scores', () => {
    const segments = buildTimeline(day, [createInterval(0, 2), createInterval(12, 14)], []);
    expect(pickBestSegment(LAKE_FORK, segments, day.start)).toMatchObject(createInterval(12, 14));
  });

  test('is never an overlap of a few minutes', () => {
    const segments = buildTimeline(day, [createInterval(7.4, 9.4)], [createInterval(6.5, 7.5)]);
    expect(pickBestSegment(LAKE_FORK, segments, day.start)?.source).toBe('solunar');
  });

  test('is never one that is over', () => {
    const segments = buildTimeline(day, [createInterval(6, 8)], []);
    expect(pickBestSegment(LAKE_FORK, segments, day.start + 8 * HOUR_MS)).toBeUndefined();
  });

  test("is tomorrow's once today has none left", () => {
    const quietDay = getLocalDay(LAKE_FORK, '2027-01-11T18:00:00Z');
    expect(getNextBestSegment(LAKE_FORK, quietDay.end - 1)?.start).toBeGreaterThanOrEqual(quietDay.end);
  });
});
