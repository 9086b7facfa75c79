import {
  alignCatchTime,
  formatTripHours,
  getDefaultCatchTime,
  isRecentTrip,
  shiftByDays,
  validateCatchTime,
  validateTripTimes,
} from './tripTimes';

const CHICAGO = 'America/Chicago';
const at = (localTime: string) => Date.parse(`2026-05-${localTime}:00-05:00`);
const morningTrip = { start: at('05T05:40'), end: at('05T09:30') };
const overnightTrip = { start: at('05T21:00'), end: at('06T02:00') };
const laterNow = at('20T12:00');

test('an end equal to the start is invalid', () => {
  expect(validateTripTimes({ start: at('05T05:40'), end: at('05T05:40') })).toMatch(/after the start/);
});

test('an overnight trip is valid', () => {
  expect(validateTripTimes(overnightTrip)).toBeUndefined();
});

test('a trip longer than 31 days is invalid', () => {
  expect(validateTripTimes({ start: '2026-05-01T00:00Z', end: '2026-06-01T00:01Z' })).toMatch(/31 days/);
});

test.each(['05T04:40', '05T10:30'])('a catch at %s, exactly 1 hour outside the trip, is valid', (time) => {
  expect(validateCatchTime(at(time), morningTrip, laterNow)).toBeUndefined();
});

test.each(['05T04:39', '05T10:31'])('a catch at %s, over 1 hour outside the trip, is invalid', (time) => {
  expect(validateCatchTime(at(time), morningTrip, laterNow)).toMatch(/within 1 hour/);
});

test('a catch more than a day in the future is invalid', () => {
  const weekTrip = { start: at('05T06:00'), end: at('12T06:00') };

  expect(validateCatchTime(at('08T06:00'), weekTrip, at('05T12:00'))).toMatch(/future/);
});

test('a time after midnight falls on the second day of an overnight trip', () => {
  expect(alignCatchTime(at('05T01:15'), overnightTrip, CHICAGO)).toBe(at('06T01:15'));
});

test('a time before midnight falls on the first day of an overnight trip', () => {
  expect(alignCatchTime(at('06T23:10'), overnightTrip, CHICAGO)).toBe(at('05T23:10'));
});

test('a catch logged during the trip defaults to now', () => {
  expect(getDefaultCatchTime(morningTrip, at('05T06:12'), at('05T07:05'))).toBe(at('05T07:05'));
});

test('a catch logged afterwards defaults to the time of the previous catch', () => {
  expect(getDefaultCatchTime(morningTrip, at('05T06:12'), laterNow)).toBe(at('05T06:12'));
});

test.each([
  ['05T12:30', true],
  ['05T12:31', false],
])('at %s, whether a trip that ended at 09:30 is recent is %s', (time, expected) => {
  expect(isRecentTrip(morningTrip, at(time))).toBe(expected);
});

test('moving a trip across a clock change keeps its time of day', () => {
  const start = '2026-03-09T06:00:00-05:00';

  expect(shiftByDays(start, start, '2026-03-07T12:00:00-06:00', CHICAGO)).toBe(
    Date.parse('2026-03-07T06:00:00-06:00'),
  );
});

test('the hours of an overnight trip name the end date', () => {
  expect(formatTripHours(overnightTrip, CHICAGO)).toBe('9:00 PM – May 6, 2:00 AM');
});
