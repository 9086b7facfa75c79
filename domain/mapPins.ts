import type { Ramp, RampCluster, RampLayer, Spot, TemperatureCell } from '@/services/api/schema';

import type { Position } from './astronomy';
import { getOffset, MAX_ZOOM, type Camera, type ScreenPoint, type Size } from './mapCamera';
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

/** The part of a marker that sits on its position. */
export type Anchor = 'top' | 'center' | 'bottom';

export interface PositionedPin {
  pin: Pin;
  anchor: Anchor;
}

// A temperature stands for an area, so it may move above or below its point to clear another pin.
const anchorChoices: Record<Pin['kind'], Anchor[]> = {
  spot: ['bottom'],
  ramp: ['center'],
  cluster: ['center'],
  temperature: ['center', 'top', 'bottom'],
};
const anchorShifts: Record<Anchor, number> = { top: 22, center: 0, bottom: -22 };

// Mapbox advises at most 100 views on a map.
export const MAX_PIN_COUNT = 100;
const MIN_PIN_SPACING = { x: 36, y: 26 };
const OFFSCREEN_MARGIN = 60;

/** Returns the pins in order of importance. A saved layer can hold temperatures that have since expired. */
export function listPins({ spots = [], temperatureCells = [], rampLayer }: PinSources, now: number): Pin[] {
  return [
    ...spots.map((spot): Pin => ({ kind: 'spot', id: `spot-${spot.id}`, position: spot, spot })),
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
    ...temperatureCells
      .filter((cell) => now - toMilliseconds(cell.latestReadingAt) < DAY_MS)
      .map((cell): Pin => ({
        kind: 'temperature',
        id: `cell-${cell.lat},${cell.lon}`,
        position: cell,
        cell,
      })),
  ];
}

/** Drops the pins that are off screen or that would cover a more important one; zooming in reveals those. */
export function layOutPins(pins: readonly Pin[], camera: Camera, size: Size): PositionedPin[] {
  const isClosestZoom = camera.zoom > MAX_ZOOM - 1;
  const positionedPins: PositionedPin[] = [];
  const occupiedPoints: ScreenPoint[] = [];
  const isFree = (x: number, y: number) =>
    isClosestZoom ||
    occupiedPoints.every(
      (point) => Math.abs(point.x - x) >= MIN_PIN_SPACING.x || Math.abs(point.y - y) >= MIN_PIN_SPACING.y,
    );

  for (const pin of pins) {
    if (positionedPins.length === MAX_PIN_COUNT) break;
    const { x, y } = getOffset(camera, pin.position);
    if (Math.abs(x) > size.width / 2 + OFFSCREEN_MARGIN || Math.abs(y) > size.height / 2 + OFFSCREEN_MARGIN)
      continue;
    const anchor = anchorChoices[pin.kind].find((choice) => isFree(x, y + anchorShifts[choice]));
    if (anchor) {
      positionedPins.push({ pin, anchor });
      occupiedPoints.push({ x, y: y + anchorShifts[anchor] });
    }
  }
  return positionedPins;
}
