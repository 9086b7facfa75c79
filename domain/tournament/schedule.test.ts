import { createTournament } from '@/test/tournamentFixtures';

import { formatHours, getCurrentStatus, getSectionTitle } from './schedule';

test('a saved upcoming event is live once its start has passed', () => {
  const tournament = createTournament({ status: 'upcoming' });
  expect(getCurrentStatus(tournament, Date.parse(tournament.startAt))).toBe('live');
});

test('hours are those at the water', () => {
  expect(formatHours(createTournament())).toMatch(/^6\sAM\s–\u2060\s3\sPM$/);
});

test('an end on a later day names that day', () => {
  expect(formatHours(createTournament({ endAt: '2027-05-09T19:30:00Z' }))).toMatch(/Sun\s2:30\sPM$/);
});

test.each([
  ['2027-05-05', 'Today'],
  ['2027-05-07', 'Friday'],
  ['2027-05-09', 'This weekend'],
  ['2027-05-15', 'Later in May'],
  ['2027-06-05', 'June 2027'],
])('on Wednesday 2027-05-05, an event on %s is listed under "%s"', (date, expected) => {
  expect(getSectionTitle({ date, status: 'upcoming' }, '2027-05-05')).toBe(expected);
});
