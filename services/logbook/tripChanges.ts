import { replaceEqualDeep } from '@tanstack/react-query';

import type { Catch, CatchDeletion, Trip, TripInput } from '@/services/api/schema';
import { createVersion } from '@/services/sync/version';

/** `photoUrl` is the URI of a saved file until the photo is uploaded. */
export type CatchValues = Omit<Catch, 'updatedAt' | 'waterTempF'>;

export interface TripValues extends Omit<Trip, 'catches' | 'createdAt' | 'updatedAt'> {
  catches: CatchValues[];
}

/** A whole trip in which only the edited records have a new version. */
export interface TripChange {
  trip: Trip;
  deletedCatches: CatchDeletion[];
}

// The server and the phone write the same instant in different forms.
const normalizeTime = (time: string) => new Date(time).toISOString();

const isDeepEqual = <Value>(first: Value, second: Value) => replaceEqualDeep(first, second) === first;

function getTripFields({
  id,
  spotId,
  waterId,
  lat,
  lon,
  start,
  end,
  timeZone,
  conditions,
  notes,
}: TripValues) {
  const times = { start: normalizeTime(start), end: normalizeTime(end) };
  return { id, spotId, waterId, lat, lon, ...times, timeZone, conditions, notes };
}

function getCatchFields({ id, species, weightLb, lengthIn, caughtAt, bait, photoId, isPublic }: CatchValues) {
  return { id, species, weightLb, lengthIn, caughtAt: normalizeTime(caughtAt), bait, photoId, isPublic };
}

function getCatchVersion(values: CatchValues, original: Catch | undefined) {
  const isUnchanged = original && isDeepEqual(getCatchFields(original), getCatchFields(values));
  return isUnchanged ? original.updatedAt : createVersion(original?.updatedAt);
}

/**
 * Compares `values` with the trip that the editor opened. Untouched records keep their version, so that
 * they cannot overwrite what another phone changed in the meantime.
 */
export function createTripChange(values: TripValues, original?: Trip): TripChange {
  const originalCatches = new Map(original?.catches.map((fish) => [fish.id, fish]));
  const keptIds = new Set(values.catches.map((fish) => fish.id));
  const isUnchanged = original && isDeepEqual(getTripFields(original), getTripFields(values));
  const updatedAt = isUnchanged ? original.updatedAt : createVersion(original?.updatedAt);

  return {
    trip: {
      ...values,
      createdAt: original?.createdAt ?? updatedAt,
      updatedAt,
      catches: values.catches.map((fish) => ({
        ...fish,
        waterTempF: values.conditions?.waterTempF ?? null,
        updatedAt: getCatchVersion(fish, originalCatches.get(fish.id)),
      })),
    },
    deletedCatches: [...originalCatches.values()]
      .filter((fish) => !keptIds.has(fish.id))
      .map((fish) => ({ id: fish.id, deletedAt: createVersion(fish.updatedAt) })),
  };
}

export function toTripInput({ trip, deletedCatches }: TripChange): TripInput {
  return {
    ...getTripFields(trip),
    updatedAt: trip.updatedAt,
    catches: trip.catches.map((fish) => ({ ...getCatchFields(fish), updatedAt: fish.updatedAt })),
    deletedCatches,
  };
}
