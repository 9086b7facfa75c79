import { formatMiles, formatNumber } from './numbers';

test.each([
  [5400, 0, '5,400'],
  [3.2, 2, '3.20'],
  [-1250, 0, '-1,250'],
  [-0.04, 1, '0.0'],
  [0, 0, '0'],
  [null, 2, '–'],
])('%s with %d decimals reads %s', (value, decimalCount, expected) => {
  expect(formatNumber(value, decimalCount)).toBe(expected);
});

test.each([
  [10, '6.2 mi'],
  [50, '31 mi'],
])('%d km read %s', (distanceKm, expected) => {
  expect(formatMiles(distanceKm)).toBe(expected);
});
