import { HOUR_MS } from '@/domain/time';
import type { Catch, Spot, Trip } from '@/services/api/schema';
import { createTripChange, toTripInput } from '@/services/logbook/tripChanges';
import { createCatch, createSpot, createTrip } from '@/test/logbookRecords';

import { unwrapResponse, type Account } from './fixtures';
import { GUNTERSVILLE } from './waters';

export function saveSpot({ api }: Account, overrides?: Partial<Spot>) {
  return unwrapResponse(api.POST('/spots', { body: createSpot({ ...GUNTERSVILLE, ...overrides }) }));
}

/** Saves yesterday's trip at Guntersville. Each of `catches` is the weight of a bass, or a catch's fields. */
export function saveTrip({ api }: Account, catches: (number | Partial<Catch>)[], overrides?: Partial<Trip>) {
  const start = overrides?.start ?? new Date(Date.now() - 27 * HOUR_MS).toISOString();
  const trip = createTrip({
    ...GUNTERSVILLE,
    start,
    end: new Date(Date.parse(start) + 3 * HOUR_MS).toISOString(),
    catches: catches.map((fish) =>
      createCatch({ caughtAt: start, ...(typeof fish === 'number' ? { weightLb: fish } : fish) }),
    ),
    ...overrides,
  });
  return unwrapResponse(api.POST('/trips', { body: toTripInput(createTripChange(trip)) }));
}

export async function listTrips({ api }: Account) {
  return (await unwrapResponse(api.GET('/trips'))).trips;
}
