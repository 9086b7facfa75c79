import type { Ramp, RampCluster, RampLayer, Spot, TemperatureCell } from '@/services/api/schema';

import type { Position } from './astronomy';
import { getOffset, type Camera, type ScreenPoint, type Size } from './mapCamera';
import { DAY_MS, toMilliseconds } from './time';

export type Pin = { id: string; position: Position } & (
  | { kind: 'spot'; spot: Spot }
  | { kind: 'temperature'; cell: TemperatureCell }
  | { kind: 'ramp'; ramp: Ramp }
  | { kind: 'cluster'; cluster: RampCluster }
);

interface PinSources {
  spots?: readonly Spot[];
  temperatureCells?: readonly TemperatureCell[];
  rampLayer?: RampLayer;
}

// Mapbox advises at most 100 views on a map.
export const MAX_PIN_COUNT = 100;
const MIN_PIN_DISTANCE = 34;
const OFFSCREEN_MARGIN = 60;

/** Returns the pins in order of importance. A saved layer can hold temperatures that have since expired. */
export function listPins({ spots = [], temperatureCells = [], rampLayer }: PinSources, now: number): Pin[] {
  return [
    ...spots.map((spot): Pin => ({ kind: 'spot', id: `spot-${spot.id}`, position: spot, spot })),
    ...temperatureCells
      .filter((cell) => now - toMilliseconds(cell.latestReadingAt) < DAY_MS)
      .map((cell): Pin => ({
        kind: 'temperature',
        id: `cell-${cell.lat},${cell.lon}`,
        position: cell,
        cell,
      })),
    ...[...(rampLayer?.clusters ?? [])]
      .sort((first, second) => second.rampCount - first.rampCount)
      .map((cluster): Pin => ({
        kind: 'cluster',
        id: `cluster-${cluster.lat},${cluster.lon}`,
        position: cluster,
        cluster,
      })),
    ...(rampLayer?.ramps ?? []).map((ramp): Pin => ({
      kind: 'ramp',
      id: `ramp-${ramp.id}`,
      position: ramp,
      ramp,
    })),
  ];
}

/** Drops the pins that are off screen or that would cover a more important one; zooming in reveals those. */
export function selectVisiblePins(pins: readonly Pin[], camera: Camera, size: Size): Pin[] {
  const placedPins: { pin: Pin; offset: ScreenPoint }[] = [];
  for (const pin of pins) {
    if (placedPins.length === MAX_PIN_COUNT) break;
    const offset = getOffset(camera, pin.position);
    const isOnScreen =
      Math.abs(offset.x) < size.width / 2 + OFFSCREEN_MARGIN &&
      Math.abs(offset.y) < size.height / 2 + OFFSCREEN_MARGIN;
    const overlapsPin = (other: { pin: Pin; offset: ScreenPoint }) =>
      // A spot's pin stands above its point, so it leaves room for a pin of another kind.
      (other.pin.kind === 'spot') === (pin.kind === 'spot') &&
      Math.hypot(other.offset.x - offset.x, other.offset.y - offset.y) < MIN_PIN_DISTANCE;
    if (isOnScreen && !placedPins.some(overlapsPin)) placedPins.push({ pin, offset });
  }
  return placedPins.map(({ pin }) => pin);
}
