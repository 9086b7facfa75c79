import type { Feature, FeatureCollection } from 'geojson';
import type { ReactElement } from 'react';

import { colors } from '@/constants/theme';
import type { Position } from '@/domain/astronomy';
import type { Camera } from '@/domain/mapCamera';
import type { Anchor } from '@/domain/mapPins';
import type { WaterwayLayer } from '@/services/api/schema';

export interface MapMarker {
  id: string;
  position: Position;
  anchor: Anchor;
  view: ReactElement;
}

/** A north-up map that fills its parent. */
export interface MapViewProps {
  /** The map starts here, and moves whenever it receives another object. */
  target: Camera;
  /** Drawn in order, so the last one is on top. */
  markers: readonly MapMarker[];
  waterways?: WaterwayLayer;
  /** The last fix. A map that can follow the device shows its live position instead. */
  userPosition?: Position;
  /** Ignores gestures. */
  isStatic?: boolean;
  /** May be called on every frame of a movement. */
  onCameraChange?: (camera: Camera) => void;
  onLongPress?: (position: Position) => void;
}

export const CAMERA_MOVE_DURATION_MS = 450;

/** How every adapter draws the waterways. */
export const waterwayStyle = {
  fillColor: colors.track,
  fillOpacity: 0.55,
  lineColor: colors.info,
  lineOpacity: 0.8,
  shorelineWidth: 1,
  riverWidth: 2,
} as const;

/** Each feature has the property `lineWidth`. Areas are separate features, because overlapping ones would cancel out. */
export function convertWaterwaysToGeoJson(waterways: WaterwayLayer | undefined): FeatureCollection {
  const areas = (waterways?.areas ?? []).map((coordinates): Feature => ({
    type: 'Feature',
    properties: { lineWidth: waterwayStyle.shorelineWidth },
    geometry: { type: 'Polygon', coordinates },
  }));
  const lines = (waterways?.lines ?? []).map((coordinates): Feature => ({
    type: 'Feature',
    properties: { lineWidth: waterwayStyle.riverWidth },
    geometry: { type: 'LineString', coordinates },
  }));
  return { type: 'FeatureCollection', features: [...areas, ...lines] };
}
