import { replaceEqualDeep } from '@tanstack/react-query';

import type { Catch, CatchDeletion, Trip, TripInput } from '@/services/api/schema';
import { createVersion } from '@/services/sync/version';

/** `photoUrl` is the URI of a saved file until the photo is uploaded. */
export type CatchValues = Omit<Catch, 'updatedAt' | 'waterTempF'>;

export interface TripValues extends Omit<Trip, 'catches' | 'createdAt' | 'updatedAt'> {
  catches: CatchValues[];
}

export interface TripChange {
  trip: Trip;
  /** The records that this change creates or edits: the trip, its catches, or both. */
  editedIds: string[];
  deletedCatches: CatchDeletion[];
}

// Untouched records are sent so that a deleted trip can be restored whole. With the oldest version they
// lose to any edit or deletion from another phone, even when this phone's clock is ahead.
const UNTOUCHED_VERSION = new Date(0).toISOString();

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

function listEditedIds(values: TripValues, original: Trip | undefined) {
  const originalFields = new Map(original?.catches.map((fish) => [fish.id, getCatchFields(fish)]));
  const catchIds = values.catches
    .filter((fish) => !isDeepEqual(originalFields.get(fish.id), getCatchFields(fish)))
    .map((fish) => fish.id);
  const isTripUntouched = original && isDeepEqual(getTripFields(original), getTripFields(values));
  return isTripUntouched ? catchIds : [values.id, ...catchIds];
}

/** Compares `values` with the trip that the editor opened, and gives each edited record a new version. */
export function createTripChange(values: TripValues, original?: Trip): TripChange {
  const editedIds = listEditedIds(values, original);
  const originalCatches = original?.catches ?? [];
  const getVersion = (id: string, originalVersion: string | undefined) =>
    originalVersion && !editedIds.includes(id) ? originalVersion : createVersion(originalVersion);
  const updatedAt = getVersion(values.id, original?.updatedAt);

  const catches = values.catches.map((fish) => ({
    ...fish,
    waterTempF: values.conditions?.waterTempF ?? null,
    updatedAt: getVersion(fish.id, originalCatches.find(({ id }) => id === fish.id)?.updatedAt),
  }));
  const deletedCatches = originalCatches
    .filter((fish) => !catches.some(({ id }) => id === fish.id))
    .map((fish) => ({ id: fish.id, deletedAt: createVersion(fish.updatedAt) }));

  const trip = { ...values, catches, createdAt: original?.createdAt ?? updatedAt, updatedAt };
  return { trip, editedIds, deletedCatches };
}

/**
 * Makes `change` stand in for `replacedChanges`, the first of which was refused. The trip gets a new version,
 * so that saving again restores a trip that another phone deleted.
 */
export function absorbTripChanges(change: TripChange, replacedChanges: TripChange[]): TripChange {
  const changes = [...replacedChanges, change];
  return {
    trip: { ...change.trip, updatedAt: createVersion(change.trip.updatedAt) },
    editedIds: [...new Set([change.trip.id, ...changes.flatMap(({ editedIds }) => editedIds)])],
    deletedCatches: changes.flatMap(({ deletedCatches }) => deletedCatches),
  };
}

export function toTripInput({ trip, editedIds, deletedCatches }: TripChange): TripInput {
  const getVersion = ({ id, updatedAt }: Trip | Catch) =>
    editedIds.includes(id) ? updatedAt : UNTOUCHED_VERSION;
  return {
    ...getTripFields(trip),
    updatedAt: getVersion(trip),
    catches: trip.catches.map((fish) => ({ ...getCatchFields(fish), updatedAt: getVersion(fish) })),
    deletedCatches,
  };
}
