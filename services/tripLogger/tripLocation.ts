import type { Position } from '@/domain/astronomy';
import { getTimeZoneAt } from '@/domain/time';
import type { Spot, Water } from '@/services/api/schema';

import type { TripLocation } from './tripFormSchema';

export function createPointLocation({ lat, lon }: Position): TripLocation {
  const timeZone = getTimeZoneAt(lat, lon);
  return { kind: 'point', lat, lon, timeZone, spotId: null, spotName: null, waterId: null, waterName: null };
}

export function createWaterLocation(water: Water): TripLocation {
  return { ...createPointLocation(water), kind: 'water', waterId: water.id, waterName: water.name };
}

export function createSpotLocation(spot: Spot): TripLocation {
  const { id, name, waterId, waterName } = spot;
  return { ...createPointLocation(spot), kind: 'spot', spotId: id, spotName: name, waterId, waterName };
}
