import { joinDetails } from '@/domain/numbers';
import { formatDate } from '@/domain/time';
import { getLocationName } from '@/domain/tripSummary';
import { ApiError } from '@/services/api/ApiError';
import { unwrapResponse } from '@/services/api/client';
import type { Catch, Trip } from '@/services/api/schema';
import { uploadPhoto } from '@/services/media/uploadPhoto';
import { createVersion } from '@/services/sync/version';
import { defineWrite, isWriteOf, type WriteContext } from '@/services/sync/writeDefinition';
import type { WriteQueue } from '@/services/sync/WriteQueue';

import { storeAcknowledgedTrip } from './cacheUpdates';
import {
  absorbTripChanges,
  createTripChange,
  toTripInput,
  type TripChange,
  type TripValues,
} from './tripChanges';

export interface TripEdit {
  values: TripValues;
  /** The trip as it was when the editor opened; absent for a new trip. */
  original?: Trip;
}

/** The server's photo URLs are paths; anything else is a file on this phone. */
const getLocalPhotoUri = ({ photoUrl }: Catch) => (photoUrl && !photoUrl.startsWith('/') ? photoUrl : null);

function postTrip(change: TripChange, { api, idempotencyKey, signal }: WriteContext) {
  const params = { header: { 'Idempotency-Key': idempotencyKey } };
  return unwrapResponse(api.POST('/trips', { params, body: toTripInput(change), signal }));
}

/**
 * The server names the photos that it lacks. Uploading only those lets an interrupted sync continue
 * where it stopped, and also replaces a photo that the server has lost.
 */
async function postTripWithPhotos(change: TripChange, context: WriteContext) {
  try {
    return await postTrip(change, context);
  } catch (error) {
    const fields = error instanceof ApiError ? error.fieldErrors.map(({ field }) => field) : [];
    const catches = change.trip.catches.filter((_, index) => fields.includes(`catches.${index}.photoId`));
    if (catches.length === 0) throw error;

    for (const fish of catches) {
      const uri = getLocalPhotoUri(fish);
      const file = uri && (await context.fileStorage.readFile(uri).catch(() => null));
      if (!file || !fish.photoId || context.signal.aborted) throw error;
      await uploadPhoto(context.api, { id: fish.photoId, file });
    }
    return postTrip(change, context);
  }
}

export const saveTripWrite = defineWrite<TripChange>({
  kind: 'saveTrip',
  getRecordId: ({ trip }) => trip.id,
  getDependencyIds: ({ trip }) => (trip.spotId ? [trip.spotId] : []),
  getFileUris: ({ trip }) => trip.catches.flatMap((fish) => getLocalPhotoUri(fish) ?? []),
  describe: ({ trip }) => ({
    title: getLocationName(trip),
    subtitle: joinDetails(
      'Trip',
      formatDate(trip.start, trip.timeZone, 'short'),
      `${trip.catches.length} fish`,
    ),
  }),
  getFixRoute: ({ trip }) => `/trips/new?tripId=${trip.id}`,
  async send(change, context) {
    await storeAcknowledgedTrip(change.trip.id, await postTripWithPhotos(change, context), context);
  },
});

export const deleteTripWrite = defineWrite<{ id: string; name: string; deletedAt: string }>({
  kind: 'deleteTrip',
  getRecordId: ({ id }) => id,
  describe: ({ name }) => ({ title: name, subtitle: 'Deleted trip' }),
  async send({ id, deletedAt }, context) {
    const { api, idempotencyKey, signal } = context;
    const params = { path: { id }, query: { deletedAt }, header: { 'Idempotency-Key': idempotencyKey } };
    await unwrapResponse(api.DELETE('/trips/{id}', { params, signal }));
    await storeAcknowledgedTrip(id, null, context);
  },
});

export function enqueueTripEdit(queue: WriteQueue, { values, original }: TripEdit) {
  const change = createTripChange(values, original);
  const earlierWrites = queue.writes.filter((write) => write.recordId === values.id);
  if (earlierWrites.every((write) => write.refusal === null)) return queue.enqueue(saveTripWrite, change);

  const replacedChanges = earlierWrites.flatMap((write) =>
    isWriteOf(saveTripWrite, write) ? write.payload : [],
  );
  return queue.enqueue(saveTripWrite, absorbTripChanges(change, replacedChanges));
}

export function enqueueTripDeletion(queue: WriteQueue, trip: Trip) {
  const deletedAt = createVersion(trip.updatedAt, ...trip.catches.map((fish) => fish.updatedAt));
  return queue.enqueue(deleteTripWrite, { id: trip.id, name: getLocationName(trip), deletedAt });
}
