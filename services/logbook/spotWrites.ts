import { joinDetails } from '@/domain/numbers';
import { unwrapResponse } from '@/services/api/client';
import type { Spot } from '@/services/api/schema';
import { createVersion } from '@/services/sync/version';
import { defineWrite } from '@/services/sync/writeDefinition';
import type { WriteQueue } from '@/services/sync/WriteQueue';

import { storeAcknowledgedSpot } from './cacheUpdates';

export interface SpotEdit {
  values: Pick<Spot, 'id' | 'name' | 'lat' | 'lon' | 'waterId' | 'waterName'>;
  /** The spot being edited; absent for a new spot. */
  original?: Spot;
}

export const saveSpotWrite = defineWrite<Spot>({
  kind: 'saveSpot',
  getRecordId: (spot) => spot.id,
  describe: (spot) => ({ title: spot.name, subtitle: joinDetails('Spot', spot.waterName) }),
  async send({ id, name, lat, lon, waterId, updatedAt }, context) {
    const { api, idempotencyKey, signal } = context;
    const params = { header: { 'Idempotency-Key': idempotencyKey } };
    const body = { id, name, lat, lon, waterId, updatedAt };
    await storeAcknowledgedSpot(
      id,
      await unwrapResponse(api.POST('/spots', { params, body, signal })),
      context,
    );
  },
});

export const deleteSpotWrite = defineWrite<{ id: string; name: string; deletedAt: string }>({
  kind: 'deleteSpot',
  getRecordId: ({ id }) => id,
  describe: ({ name }) => ({ title: name, subtitle: 'Deleted spot' }),
  async send({ id, deletedAt }, context) {
    const { api, idempotencyKey, signal } = context;
    const params = { path: { id }, query: { deletedAt }, header: { 'Idempotency-Key': idempotencyKey } };
    await unwrapResponse(api.DELETE('/spots/{id}', { params, signal }));
    await storeAcknowledgedSpot(id, null, context);
  },
});

export function enqueueSpotEdit(queue: WriteQueue, { values, original }: SpotEdit) {
  const updatedAt = createVersion(original?.updatedAt);
  const newSpotFields = { tripCount: 0, catchCount: 0, createdAt: updatedAt };
  return queue.enqueue(saveSpotWrite, { ...newSpotFields, ...original, ...values, updatedAt });
}

export function enqueueSpotDeletion(queue: WriteQueue, { id, name, updatedAt }: Spot) {
  return queue.enqueue(deleteSpotWrite, { id, name, deletedAt: createVersion(updatedAt) });
}
