import { calculateActivityScore, type Activity } from '@/domain/activityScore';
import type { Position } from '@/domain/astronomy';
import { HOUR_MS, toMilliseconds } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import type { WeatherConditions } from '@/services/api/schema';

// A row has no room for the age of its score.
const MAX_WEATHER_AGE_MS = 3 * HOUR_MS;

/** The current score for a row or a pin. Null without weather, or with weather over 3 hours old. */
export function useActivityScore(
  weather: WeatherConditions | undefined,
  position: Position,
): Activity | null {
  const now = useNow();
  if (!weather || now - toMilliseconds(weather.fetchedAt) > MAX_WEATHER_AGE_MS) return null;
  return calculateActivityScore(weather, position, now);
}
