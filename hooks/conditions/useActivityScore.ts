import { calculateActivityScore, type Activity, type ScoreWeather } from '@/domain/activityScore';
import type { Position } from '@/domain/astronomy';
import { useNow } from '@/hooks/useNow';

/** The current score, which follows the clock as solunar windows open and close. Null without weather. */
export function useActivityScore(
  weather: ScoreWeather | null | undefined,
  position: Position,
): Activity | null {
  return calculateActivityScore(weather, position, useNow());
}
