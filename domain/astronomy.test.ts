import { getDaylightIntervals, getLocalDay, getMoon, getNextNewOrFullMoon } from './astronomy';
import { HOUR_MS, MINUTE_MS } from './time';

const LAKE_FORK = { lat: 32.81, lon: -95.54 };
const UTQIAGVIK = { lat: 71.29, lon: -156.79 };

test.each([
  ['2027-03-14', 23],
  ['2027-05-05', 24],
  ['2027-11-07', 25],
])('the local day %s lasts %d hours', (date, expectedHours) => {
  const { start, end } = getLocalDay(LAKE_FORK, `${date}T18:00:00Z`);
  expect((end - start) / HOUR_MS).toBe(expectedHours);
});

describe('the moon', () => {
  test.each([
    ['2027-01-07T20:24:00Z', 'New moon', 0],
    ['2027-01-15T20:34:00Z', 'First quarter', 50],
    ['2027-01-22T12:17:00Z', 'Full moon', 100],
    ['2027-01-29T10:55:00Z', 'Last quarter', 50],
  ])('at %s is a %s, %d percent lit', (instant, phaseName, illumination) => {
    expect(getMoon(instant)).toMatchObject({ phaseName, illumination });
  });

  test('is a waxing crescent between new and first quarter', () => {
    expect(getMoon('2027-01-11T12:00:00Z').phaseName).toBe('Waxing crescent');
  });

  test('is next full at the published time', () => {
    const { time } = getNextNewOrFullMoon('2027-01-11T12:00:00Z');
    expect(Math.abs(time - Date.parse('2027-01-22T12:17:00Z'))).toBeLessThan(3 * MINUTE_MS);
  });
});

describe('daylight', () => {
  test('fills the day under the midnight sun', () => {
    const day = getLocalDay(UTQIAGVIK, '2027-06-21T20:00:00Z');
    expect(getDaylightIntervals(UTQIAGVIK, day)).toEqual([day]);
  });

  test('is absent in the polar night', () => {
    expect(getDaylightIntervals(UTQIAGVIK, getLocalDay(UTQIAGVIK, '2027-12-21T20:00:00Z'))).toEqual([]);
  });

  test('has two parts when the sun sets after midnight', () => {
    const fairbanks = { lat: 64.84, lon: -147.72 };
    expect(getDaylightIntervals(fairbanks, getLocalDay(fairbanks, '2027-06-21T20:00:00Z'))).toHaveLength(2);
  });
});
