import { unparse } from 'papaparse';

import { formatInTimeZone } from '@/domain/time';
import type { Catch, Trip } from '@/services/api/schema';

type Cell = string | number | null | undefined;

// Without it, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
// The library's default pattern misses a formula that spans several lines.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

const formatLocalTime = (time: string, trip: Trip) =>
  formatInTimeZone(time, trip.timeZone, 'yyyy-MM-dd HH:mm');

const columns: Record<string, (trip: Trip, fish?: Catch) => Cell> = {
  Start: (trip) => formatLocalTime(trip.start, trip),
  End: (trip) => formatLocalTime(trip.end, trip),
  'Time zone': (trip) => trip.timeZone,
  Water: (trip) => trip.waterName,
  Spot: (trip) => trip.spotName,
  Latitude: (trip) => trip.lat,
  Longitude: (trip) => trip.lon,
  Species: (_, fish) => fish?.species,
  'Weight (lb)': (_, fish) => fish?.weightLb,
  'Length (in)': (_, fish) => fish?.lengthIn,
  'Caught at': (trip, fish) => fish && formatLocalTime(fish.caughtAt, trip),
  Bait: (_, fish) => fish?.bait,
  Shared: (_, fish) => fish && (fish.isPublic ? 'yes' : 'no'),
  'Water temperature (°F)': (trip) => trip.conditions?.waterTempF,
  'Level (ft)': (trip) => trip.conditions?.levelFt,
  'Flow (cfs)': (trip) => trip.conditions?.flowCfs,
  'Air temperature (°F)': (trip) => trip.conditions?.airTempF,
  'Wind (mph)': (trip) => trip.conditions?.windMph,
  'Pressure (hPa)': (trip) => trip.conditions?.pressureHpa,
  'Pressure trend': (trip) => trip.conditions?.pressureTrend,
  Sky: (trip) => trip.conditions?.sky,
  'Activity score': (trip) => trip.conditions?.activityScore,
  'Moon phase': (trip) => trip.conditions?.moonPhase,
  Notes: (trip) => trip.notes,
  'Trip ID': (trip) => trip.id,
};

const createRow = (trip: Trip, fish?: Catch) => Object.values(columns).map((getCell) => getCell(trip, fish));

/** Writes one row for each catch, and one for a trip without fish. */
export function formatTripsCsv(trips: readonly Trip[]): string {
  const rows = trips.flatMap((trip) =>
    trip.catches.length === 0 ? [createRow(trip)] : trip.catches.map((fish) => createRow(trip, fish)),
  );
  return BYTE_ORDER_MARK + unparse([Object.keys(columns), ...rows], { escapeFormulae: FORMULA_PREFIX });
}
