import { randomUUID } from 'node:crypto';

import type { Catch, Spot, Trip, TripConditions } from '@/services/api/schema';

const SAVED_AT = '2026-05-05T15:00:00Z';

export function createCatch(overrides: Partial<Catch> = {}): Catch {
  return {
    id: randomUUID(),
    species: 'Largemouth bass',
    weightLb: 4.25,
    lengthIn: null,
    caughtAt: '2026-05-05T11:12:00Z',
    bait: 'Jig',
    photoId: null,
    photoUrl: null,
    waterTempF: null,
    isPublic: false,
    updatedAt: SAVED_AT,
    ...overrides,
  };
}

/** A trip on May 5, 2026 from 5:40 to 9:30 AM Central. */
export function createTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    id: randomUUID(),
    spotId: null,
    spotName: null,
    waterId: null,
    waterName: 'Guntersville Lake',
    lat: 34.5444,
    lon: -86.1154,
    start: '2026-05-05T10:40:00Z',
    end: '2026-05-05T14:30:00Z',
    timeZone: 'America/Chicago',
    conditions: null,
    notes: '',
    catches: [],
    createdAt: SAVED_AT,
    updatedAt: SAVED_AT,
    ...overrides,
  };
}

export function createTripConditions(overrides: Partial<TripConditions> = {}): TripConditions {
  return {
    observedAt: null,
    levelFt: null,
    flowCfs: null,
    waterTempF: null,
    airTempF: null,
    windMph: null,
    pressureHpa: null,
    pressureTrend: null,
    sky: null,
    activityScore: null,
    moonPhase: null,
    illumination: null,
    solunar: [],
    goldenHours: [],
    tides: [],
    ...overrides,
  };
}

export function createSpot(overrides: Partial<Spot> = {}): Spot {
  return {
    id: randomUUID(),
    name: 'North ledge',
    lat: 34.5444,
    lon: -86.1154,
    waterId: null,
    waterName: 'Guntersville Lake',
    tripCount: 0,
    catchCount: 0,
    createdAt: SAVED_AT,
    updatedAt: SAVED_AT,
    ...overrides,
  };
}
