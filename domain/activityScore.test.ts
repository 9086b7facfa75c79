import {
  calculateActivityScore,
  getActivityLabel,
  getNearbyPhase,
  scoreActivity,
  type ScoreInputs,
} from './activityScore';
import { getSolunarWindows, getSolunarWindowsIn } from './solunar';
import { HOUR_MS } from './time';

const LAKE_FORK = { lat: 32.81, lon: -95.54 };
const FULL_MOON = Date.parse('2027-01-22T12:17:00Z');
const CALM = { pressureTrend: null, windMph: 0 };
const NEUTRAL: ScoreInputs = { ...CALM, solunarKind: null, nearbyPhase: null };

test.each<[Partial<ScoreInputs>, number]>([
  [{}, 50],
  [{ pressureTrend: 'falling' }, 65],
  [{ pressureTrend: 'steady' }, 55],
  [{ pressureTrend: 'rising' }, 40],
  [{ windMph: 4.4 }, 50],
  [{ windMph: 4.5 }, 60],
  [{ windMph: 15.4 }, 60],
  [{ windMph: 16 }, 50],
  [{ windMph: 20.4 }, 50],
  [{ windMph: 21 }, 35],
  [{ solunarKind: 'major' }, 65],
  [{ solunarKind: 'minor' }, 58],
  [{ nearbyPhase: 'new' }, 60],
  [{ nearbyPhase: 'full' }, 60],
  [{ pressureTrend: 'falling', windMph: 10, solunarKind: 'major', nearbyPhase: 'new' }, 100],
  [{ pressureTrend: 'rising', windMph: 30 }, 25],
])('%j scores %d', (inputs, expected) => {
  expect(scoreActivity({ ...NEUTRAL, ...inputs }).score).toBe(expected);
});

test.each([
  [29, 'Poor'],
  [30, 'Fair'],
  [54, 'Fair'],
  [55, 'Good'],
  [74, 'Good'],
  [75, 'Excellent'],
])('%d is %s', (score, expected) => {
  expect(getActivityLabel(score)).toBe(expected);
});

test('an unknown input is named as unknown', () => {
  expect(scoreActivity({ ...NEUTRAL, windMph: null }).contributions).toContainEqual({
    factor: 'wind',
    description: 'Wind unknown',
    points: null,
  });
});

test.each([undefined, { pressureTrend: null, windMph: null, airTempF: null }])(
  'the weather %j gives no score',
  (weather) => {
    expect(calculateActivityScore(weather, LAKE_FORK, FULL_MOON)).toBeNull();
  },
);

test.each([
  [-48.1, null],
  [-47.9, 'full'],
  [47.9, 'full'],
  [48.1, null],
])('%d hours from a full moon, the nearby phase is %s', (hours, expected) => {
  expect(getNearbyPhase(FULL_MOON + hours * HOUR_MS)).toBe(expected);
});

describe('solunar points', () => {
  const getSolunarPoints = (position: typeof LAKE_FORK, time: number) =>
    calculateActivityScore(CALM, position, time)?.contributions.find(({ factor }) => factor === 'solunar')
      ?.points;
  const major = getSolunarWindows(LAKE_FORK, FULL_MOON).find(({ kind }) => kind === 'major');

  test('count from the start of a window', () => {
    expect(getSolunarPoints(LAKE_FORK, major?.start ?? NaN)).toBe(15);
  });

  test('stop at the end of a window', () => {
    expect(getSolunarPoints(LAKE_FORK, major?.end ?? NaN)).toBe(0);
  });

  test('count only the major window inside both kinds', () => {
    // Only in the Arctic does the moon rise or set close to a transit.
    const utqiagvik = { lat: 71.29, lon: -156.79 };
    const windows = getSolunarWindowsIn(utqiagvik, { start: Date.UTC(2027, 0), end: Date.UTC(2027, 3) });
    const minorInsideMajor = windows.find(
      ({ kind, peak }) =>
        kind === 'minor' &&
        windows.some((other) => other.kind === 'major' && other.start < peak && peak < other.end),
    );
    expect(getSolunarPoints(utqiagvik, minorInsideMajor?.peak ?? NaN)).toBe(15);
  });
});
