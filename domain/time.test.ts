import {
  formatAge,
  formatDate,
  formatDuration,
  formatTime,
  formatTimeRange,
  formatZoneName,
  getLocalHour,
  getTimeZoneAt,
  HOUR_MS,
  MINUTE_MS,
} from './time';

describe('time zones', () => {
  test('a time is shown on the clock of the given zone', () => {
    expect(formatTime('2027-05-05T19:00:00Z', 'America/Denver')).toBe('1:00 PM');
  });

  test('an evening keeps its local date after midnight UTC', () => {
    expect(formatDate('2027-05-06T00:55:00Z', 'America/Denver')).toBe('Wed, May 5');
  });

  test.each([
    ['2027-01-15T12:00:00Z', 'EST'],
    ['2027-07-15T12:00:00Z', 'EDT'],
  ])('the zone at %s is named %s', (instant, expected) => {
    expect(formatZoneName(instant, 'America/New_York')).toBe(expected);
  });

  test('noon follows the clock on the day that it springs forward', () => {
    expect(getLocalHour('2027-03-14T06:00:00Z', 'America/Chicago', 12)).toBe(
      Date.parse('2027-03-14T17:00:00Z'),
    );
  });
});

test.each([
  ['2027-05-05T19:06:00Z', '2027-05-05T20:02:00Z', '7:06 – 8:02 PM'],
  ['2027-05-05T11:16:00Z', '2027-05-05T13:16:00Z', '11:16 AM – 1:16 PM'],
  ['2027-05-05T23:50:00Z', '2027-05-06T00:50:00Z', '11:50 PM – 12:50 AM'],
])('the range from %s to %s reads %s', (start, end, expected) => {
  expect(formatTimeRange(start, end, 'UTC')).toBe(expected);
});

test.each([
  [45, '45 min'],
  [59.7, '1 h'],
  [230, '3 h 50 min'],
])('%d minutes read %s', (minutes, expected) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expected);
});

test.each([
  [-5 * MINUTE_MS, 'just now'],
  [18 * MINUTE_MS, '18 min ago'],
  [3.9 * HOUR_MS, '3 h ago'],
  [50 * HOUR_MS, '2 days ago'],
])('an age of %d ms reads %s', (ageMs, expected) => {
  expect(formatAge(0, ageMs)).toBe(expected);
});

test('a point on the open sea takes the zone of its coast', () => {
  expect(getTimeZoneAt(36, -72)).toBe('America/New_York');
});
