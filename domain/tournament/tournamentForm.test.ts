import { createTournament } from '@/test/tournamentFixtures';

import {
  toTournamentInput,
  toTournamentValues,
  tournamentFormSchema,
  type TournamentFormValues,
} from './tournamentForm';

const tournament = createTournament();
const values = toTournamentValues(tournament);

const buildInput = (fields: Partial<TournamentFormValues>) =>
  toTournamentInput(tournamentFormSchema.parse({ ...values, ...fields }));
const listErrorPaths = (fields: Partial<TournamentFormValues>) =>
  tournamentFormSchema.safeParse({ ...values, ...fields }).error?.issues.map(({ path }) => path.join('.'));

test('saving without an edit keeps the times', () => {
  expect(buildInput({})).toMatchObject({
    date: tournament.date,
    startAt: tournament.startAt,
    endAt: tournament.endAt,
  });
});

test('a water in another time zone keeps the wall-clock start', () => {
  const clearLake = { ...tournament.water, lat: 39.05, lon: -122.82 };
  expect(buildInput({ water: clearLake }).startAt).toBe('2027-05-08T13:00:00.000Z');
});

test('an event in a series inherits its club rules', () => {
  expect(buildInput({ series: { id: 'series-1', name: 'River Trail' } }).clubRules).toBeNull();
});

test('an end before the start is an error', () => {
  expect(listErrorPaths({ endTime: '05:00' })).toEqual(['endTime']);
});

test('a night event may end on the next day', () => {
  expect(buildInput({ startTime: '19:00', endDate: '2027-05-09', endTime: '02:00' }).endAt).toBe(
    '2027-05-09T07:00:00.000Z',
  );
});

test('a points table accepts commas and spaces', () => {
  expect(
    buildInput({ clubRules: { ...values.clubRules, pointsTable: '100,96  93, 91' } }).clubRules?.pointsTable,
  ).toEqual([100, 96, 93, 91]);
});

test.each(['', 'first', '90, 100', '100, 0'])('the points table "%s" is an error', (pointsTable) => {
  expect(listErrorPaths({ clubRules: { ...values.clubRules, pointsTable } })).toEqual([
    'clubRules.pointsTable',
  ]);
});
