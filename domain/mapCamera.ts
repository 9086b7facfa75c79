import type { Position } from './astronomy';

/** A north-up Web Mercator view with 512-point tiles, as in Mapbox. */
export interface Camera extends Position {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Region {
  west: number;
  south: number;
  east: number;
  north: number;
  zoom: number;
}

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;
export const WATER_ZOOM = 10;
export const SPOT_ZOOM = 12;
export const UNITED_STATES_CAMERA: Camera = { lat: 38.5, lon: -96, zoom: 2.2 };

const TILE_SIZE = 512;
const MAX_LAT = 85;
// A region reaches past the screen and ends on a grid, so that a short pan needs no request.
const REGION_MARGIN = 128;
const REGION_GRID = 256;

const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

export const clampZoom = (zoom: number) => clamp(zoom, MIN_ZOOM, MAX_ZOOM);

function projectToWorld({ lat, lon }: Position, zoom: number): ScreenPoint {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((clamp(lat, -MAX_LAT, MAX_LAT) * Math.PI) / 180));
  return { x: (lon / 360 + 0.5) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

function unprojectFromWorld({ x, y }: ScreenPoint, zoom: number): Position {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const lat = (Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) * 180) / Math.PI;
  return { lat: clamp(lat, -MAX_LAT, MAX_LAT), lon: clamp((x / worldSize - 0.5) * 360, -180, 180) };
}

/** Returns how many points right of and below the camera's centre `position` is drawn. */
export function getOffset(camera: Camera, position: Position): ScreenPoint {
  const center = projectToWorld(camera, camera.zoom);
  const point = projectToWorld(position, camera.zoom);
  return { x: point.x - center.x, y: point.y - center.y };
}

/** The inverse of `getOffset`. */
export function getPositionAt(camera: Camera, offset: ScreenPoint): Position {
  const center = projectToWorld(camera, camera.zoom);
  return unprojectFromWorld({ x: center.x + offset.x, y: center.y + offset.y }, camera.zoom);
}

/** Returns the region whose layers cover a view of `size`. */
export function getLayerRegion(camera: Camera, size: Size): Region {
  const zoom = Math.round(camera.zoom);
  const center = projectToWorld(camera, zoom);
  const scale = 2 ** (zoom - camera.zoom);
  const getCorner = (sign: 1 | -1) => {
    const snap = (middle: number, length: number) =>
      sign * Math.ceil((sign * middle + (length * scale) / 2 + REGION_MARGIN) / REGION_GRID) * REGION_GRID;
    return unprojectFromWorld({ x: snap(center.x, size.width), y: snap(center.y, size.height) }, zoom);
  };
  const northWest = getCorner(-1);
  const southEast = getCorner(1);
  return { west: northWest.lon, south: southEast.lat, east: southEast.lon, north: northWest.lat, zoom };
}

/** "34.5444° N, 86.1154° W" */
export function formatPosition({ lat, lon }: Position): string {
  return `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;
}
