import { getNextNewOrFullMoon, type Position } from './astronomy';
import { getActiveWindow, type SolunarWindow } from './solunar';
import { DAY_MS, toMilliseconds, type Instant } from './time';

export type ActivityLabel = 'Poor' | 'Fair' | 'Good' | 'Excellent';

export interface ScoreWeather {
  pressureTrend: 'rising' | 'steady' | 'falling' | null;
  windMph: number | null;
  airTempF?: number | null;
}

export interface ScoreInputs extends ScoreWeather {
  solunarKind: SolunarWindow['kind'] | null;
  /** The phase that is at most 2 days away. */
  nearbyPhase: 'new' | 'full' | null;
}

export type Factor = 'pressure' | 'wind' | 'solunar' | 'moon';

interface Contribution {
  factor: Factor;
  description: string;
  /** Null when the input is unknown, which adds nothing. */
  points: number | null;
}

export interface Activity {
  score: number;
  label: ActivityLabel;
  contributions: Contribution[];
}

export const BASE_SCORE = 50;
export const MOON_MARGIN_MS = 2 * DAY_MS;

const pressureContributions = {
  falling: { description: 'Falling pressure', points: 15 },
  steady: { description: 'Steady pressure', points: 5 },
  rising: { description: 'Rising pressure', points: -10 },
  unknown: { description: 'Pressure unknown', points: null },
};

const solunarContributions = {
  major: { description: 'Major window', points: 15 },
  minor: { description: 'Minor window', points: 8 },
  none: { description: 'Between solunar windows', points: 0 },
};

const moonContributions = {
  new: { description: 'New moon', points: 10 },
  full: { description: 'Full moon', points: 10 },
  none: { description: 'Between new and full moon', points: 0 },
};

function getWindContribution(windMph: number | null): Omit<Contribution, 'factor'> {
  if (windMph === null) return { description: 'Wind unknown', points: null };
  const displayedMph = Math.round(windMph);
  if (displayedMph < 5) return { description: 'Calm wind', points: 0 };
  if (displayedMph <= 15) return { description: 'Light wind', points: 10 };
  if (displayedMph <= 20) return { description: 'Brisk wind', points: 0 };
  return { description: 'Strong wind', points: -15 };
}

export function getActivityLabel(score: number): ActivityLabel {
  if (score < 30) return 'Poor';
  if (score < 55) return 'Fair';
  return score < 75 ? 'Good' : 'Excellent';
}

export function scoreActivity({ pressureTrend, windMph, solunarKind, nearbyPhase }: ScoreInputs): Activity {
  const contributions: Contribution[] = [
    { factor: 'pressure', ...pressureContributions[pressureTrend ?? 'unknown'] },
    { factor: 'wind', ...getWindContribution(windMph) },
    { factor: 'solunar', ...solunarContributions[solunarKind ?? 'none'] },
    { factor: 'moon', ...moonContributions[nearbyPhase ?? 'none'] },
  ];
  const total = contributions.reduce((sum, { points }) => sum + (points ?? 0), BASE_SCORE);
  const score = Math.min(100, Math.max(0, total));
  return { score, label: getActivityLabel(score), contributions };
}

export function getNearbyPhase(time: number): ScoreInputs['nearbyPhase'] {
  const moon = getNextNewOrFullMoon(time - MOON_MARGIN_MS);
  return moon.time <= time + MOON_MARGIN_MS ? moon.phase : null;
}

/** Scores `position` at `instant`. Returns null when there is no weather at all. */
export function calculateActivityScore(
  weather: ScoreWeather | null | undefined,
  position: Position,
  instant: Instant,
): Activity | null {
  if (!weather || (weather.pressureTrend ?? weather.windMph ?? weather.airTempF ?? null) === null)
    return null;

  const time = toMilliseconds(instant);
  return scoreActivity({
    ...weather,
    solunarKind: getActiveWindow(position, time)?.kind ?? null,
    nearbyPhase: getNearbyPhase(time),
  });
}
