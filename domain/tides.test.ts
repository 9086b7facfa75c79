import { getTideHeight, sampleTideCurve } from './tides';
import { HOUR_MS } from './time';

const extremes = [
  { time: 0, heightFt: -1 },
  { time: 6 * HOUR_MS, heightFt: 3 },
  { time: 12 * HOUR_MS, heightFt: 0 },
];

test.each([
  [0, -1],
  [2, 0],
  [3, 1],
  [6, 3],
])('after %d hours the tide stands at %d ft', (hours, expected) => {
  expect(getTideHeight(extremes, hours * HOUR_MS)).toBeCloseTo(expected);
});

test.each([-1, 13])('the height at hour %d, outside the predictions, is unknown', (hours) => {
  expect(getTideHeight(extremes, hours * HOUR_MS)).toBeNull();
});

test('the curve ends with the last prediction', () => {
  expect(sampleTideCurve(extremes, { start: 0, end: 24 * HOUR_MS }).at(-1)?.time).toBeLessThanOrEqual(
    12 * HOUR_MS,
  );
});
