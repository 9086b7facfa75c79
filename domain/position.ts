import type { Position } from './astronomy';

/** Rounds to 0.01°, about 1 km, as the server does. An exact spot then stays out of URLs. */
export function roundPosition({ lat, lon }: Position): Position {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}
