import type { Catch, Spot, Trip } from '@/services/api/schema';
import type { QueuedWrite } from '@/services/sync/queuedWrite';
import { isWriteOf } from '@/services/sync/writeDefinition';

import { deleteSpotWrite, saveSpotWrite } from './spotWrites';
import type { TripChange } from './tripChanges';
import { deleteTripWrite, saveTripWrite } from './tripWrites';

// A refused save stays overlaid so that the user can correct it. A refused deletion does not,
// so that its row can show that it failed.

function pickLater<Versioned extends { updatedAt: string }>(
  stored: Versioned | undefined,
  edited: Versioned,
) {
  return stored && Date.parse(stored.updatedAt) > Date.parse(edited.updatedAt) ? stored : edited;
}

/** Predicts the server's merge, so that a queued edit does not hide what another phone has added. */
function applyTripChange(stored: Trip | undefined, { trip, editedIds, deletedCatches }: TripChange): Trip {
  // An untouched catch may still name a photo file that was deleted after its upload.
  const mergeRecord = <Merged extends Trip | Catch>(storedRecord: Merged | undefined, record: Merged) =>
    editedIds.includes(record.id) ? pickLater(storedRecord, record) : (storedRecord ?? record);

  const catches = new Map(stored?.catches.map((fish) => [fish.id, fish]));
  for (const fish of trip.catches) catches.set(fish.id, mergeRecord(catches.get(fish.id), fish));
  for (const { id } of deletedCatches) catches.delete(id);
  return {
    ...mergeRecord(stored, trip),
    catches: [...catches.values()].sort(
      (first, second) => Date.parse(first.caughtAt) - Date.parse(second.caughtAt),
    ),
  };
}

/** Returns `storedTrips` with the queued writes applied, newest first. */
export function overlayTrips(storedTrips: readonly Trip[], writes: readonly QueuedWrite[]): Trip[] {
  const trips = new Map(storedTrips.map((trip) => [trip.id, trip]));
  for (const write of writes) {
    const { recordId, refusal } = write;
    if (isWriteOf(saveTripWrite, write))
      trips.set(recordId, applyTripChange(trips.get(recordId), write.payload));
    if (write.kind === deleteTripWrite.kind && refusal === null) trips.delete(recordId);
  }
  return [...trips.values()].sort(
    (first, second) =>
      Date.parse(second.start) - Date.parse(first.start) || second.id.localeCompare(first.id),
  );
}

/** Returns `storedSpots` with the queued writes applied, by name. */
export function overlaySpots(storedSpots: readonly Spot[], writes: readonly QueuedWrite[]): Spot[] {
  const spots = new Map(storedSpots.map((spot) => [spot.id, spot]));
  for (const write of writes) {
    const { recordId, refusal } = write;
    if (isWriteOf(saveSpotWrite, write)) spots.set(recordId, pickLater(spots.get(recordId), write.payload));
    if (write.kind === deleteSpotWrite.kind && refusal === null) spots.delete(recordId);
  }
  return [...spots.values()].sort((first, second) => first.name.localeCompare(second.name));
}
