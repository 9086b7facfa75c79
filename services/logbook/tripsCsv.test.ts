import { parse } from 'papaparse';

import type { Trip } from '@/services/api/schema';
import { createCatch, createTrip, createTripConditions } from '@/test/logbookRecords';

import { formatTripsCsv } from './tripsCsv';

const exportRows = (...trips: Trip[]) =>
  parse<Record<string, string>>(formatTripsCsv(trips), { header: true }).data;

test('each catch has a row, and so does a trip without fish', () => {
  const catches = [createCatch({ weightLb: 0.75 }), createCatch({ weightLb: 3.5 })];

  const rows = exportRows(createTrip({ catches }), createTrip());

  expect(rows.map((row) => row['Weight (lb)'])).toEqual(['0.75', '3.5', '']);
});

test('times are in the time zone of the trip', () => {
  const catches = [createCatch({ caughtAt: '2026-05-05T19:00:00Z' })];

  expect(exportRows(createTrip({ timeZone: 'America/Denver', catches }))).toMatchObject([
    { 'Caught at': '2026-05-05 13:00' },
  ]);
});

test.each(['=SUM(A1)', '+1', '-2 ft today', '@home', '=SUM(A1)\nsecond line'])(
  'the note %j is not a formula',
  (notes) => {
    expect(exportRows(createTrip({ notes }))).toMatchObject([{ Notes: `'${notes}` }]);
  },
);

test('negative numbers stay numbers', () => {
  const trip = createTrip({ conditions: createTripConditions({ flowCfs: -120 }) });

  expect(exportRows(trip)).toMatchObject([{ Longitude: '-86.1154', 'Flow (cfs)': '-120' }]);
});

test('quotes, commas, line breaks and markup survive', () => {
  const notes = 'Peña\'s 7" worm, <b>x</b>\nthen a jig';

  expect(exportRows(createTrip({ notes }))).toMatchObject([{ Notes: notes }]);
});
