import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'papaparse';

import { getMoon, getNextNewOrFullMoon, getSkyEvents, type SkyEvent } from './astronomy';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

type Row = Record<
  | 'lat'
  | 'lon'
  | 'body'
  | 'event'
  | 'phase'
  | 'time_utc'
  | 'local_date'
  | 'utc_offset_hours'
  | 'illuminated_percent',
  string
>;

const directory = process.env.REFERENCE_DATA_DIRECTORY ?? '';
const describeWithData = directory ? describe : describe.skip;

const MAX_LATITUDE = 60;

const eventKinds: Partial<Record<string, SkyEvent['kind']>> = {
  'sun rise': 'sunrise',
  'sun set': 'sunset',
  'moon rise': 'moonrise',
  'moon set': 'moonset',
  'moon upper_transit': 'upperTransit',
  'moon lower_transit': 'lowerTransit',
};

function readRows(fileName: string): Row[] {
  const content = readFileSync(join(directory, 'astronomy', fileName), 'utf8');
  return parse<Row>(content, { header: true, skipEmptyLines: true }).data;
}

function getEventErrorMs(row: Row): number {
  const expected = Date.parse(row.time_utc);
  const events = getSkyEvents(
    { lat: Number(row.lat), lon: Number(row.lon) },
    { start: expected - HOUR_MS, end: expected + HOUR_MS },
  );
  const actual = events.find(({ kind }) => kind === eventKinds[`${row.body} ${row.event}`]);
  return actual ? Math.abs(actual.time - expected) : Infinity;
}

describeWithData('against the US Naval Observatory', () => {
  test.each(['usno_rise_set_us_2026_2027.csv', 'usno_moon_transits_world.csv'])(
    'every event of %s below 60 degrees is within 1 minute',
    (fileName) => {
      const rows = readRows(fileName).filter(
        (row) => row.time_utc !== '' && Math.abs(Number(row.lat)) < MAX_LATITUDE,
      );

      expect(rows.length).toBeGreaterThan(100);
      expect(rows.filter((row) => getEventErrorMs(row) > MINUTE_MS)).toEqual([]);
    },
  );

  test('illumination at local noon is within 1 point', () => {
    const errors = readRows('usno_moon_illumination_us_2026_2027.csv').map((row) => {
      const noon = Date.parse(`${row.local_date}T12:00:00Z`) - Number(row.utc_offset_hours) * HOUR_MS;
      return Math.abs(getMoon(noon).illumination - Number(row.illuminated_percent));
    });

    expect(errors.length).toBeGreaterThan(100);
    expect(Math.max(...errors)).toBeLessThanOrEqual(1);
  });

  test('new and full moons are within 3 minutes', () => {
    const errors = readRows('usno_moon_phases.csv')
      .filter(({ phase }) => phase === 'new' || phase === 'full')
      .map((row) => Date.parse(row.time_utc))
      .map((expected) => Math.abs(getNextNewOrFullMoon(expected - DAY_MS).time - expected));

    expect(errors.length).toBeGreaterThan(100);
    expect(Math.max(...errors)).toBeLessThanOrEqual(3 * MINUTE_MS);
  });
});
