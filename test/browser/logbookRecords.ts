import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@/domain/time';
import type { SpotInput, TripInput } from '@/services/api/schema';

import { unwrapResponse, type Account } from './fixtures';
import { GUNTERSVILLE } from './social';

export function saveSpot({ api }: Account, overrides?: Partial<SpotInput>) {
  const body = {
    ...GUNTERSVILLE,
    id: randomUUID(),
    name: 'North ledge',
    updatedAt: new Date().toISOString(),
  };
  return unwrapResponse(api.POST('/spots', { body: { ...body, ...overrides } }));
}

/** Saves yesterday's trip at Guntersville, with one bass for each of `weightsLb`. */
export function saveTrip({ api }: Account, weightsLb: number[], overrides?: Partial<TripInput>) {
  const start = overrides?.start ?? new Date(Date.now() - 27 * HOUR_MS).toISOString();
  const end = new Date(Date.now() - 24 * HOUR_MS).toISOString();
  const catches = weightsLb.map((weightLb) => ({
    id: randomUUID(),
    species: 'Largemouth bass',
    weightLb,
    lengthIn: null,
    caughtAt: start,
    bait: 'Jig',
    photoId: null,
    isPublic: false,
    updatedAt: end,
  }));
  const body: TripInput = {
    ...GUNTERSVILLE,
    id: randomUUID(),
    spotId: null,
    start,
    end,
    timeZone: 'America/Chicago',
    conditions: null,
    notes: '',
    updatedAt: end,
    catches,
    deletedCatches: [],
    ...overrides,
  };
  return unwrapResponse(api.POST('/trips', { body }));
}

export async function listTrips({ api }: Account) {
  return (await unwrapResponse(api.GET('/trips'))).trips;
}
