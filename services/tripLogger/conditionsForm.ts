import { calculateActivityScore } from '@/domain/activityScore';
import { getMoon, type Interval, type Position } from '@/domain/astronomy';
import { getGoldenHoursIn, getSolunarWindowsIn } from '@/domain/solunar';
import { getStartOfDay, HOUR_MS, toMilliseconds, type Instant } from '@/domain/time';
import type { TripTimes } from '@/domain/tripTimes';
import type { Conditions, TripConditions } from '@/services/api/schema';

import { formatMeasurementInput, mapMeasurements, MEASUREMENTS, parseMeasurement } from './measurements';
import { TRIP_LIMITS, type ConditionsForm } from './tripFormSchema';

export type ConditionsBlocks = Partial<Pick<Conditions, 'water' | 'weather' | 'tides'>>;

// Keeps the high or low on either side of the trip, which shows the direction of the tide.
const TIDE_MARGIN_MS = 7 * HOUR_MS;

const toTimestamp = (instant: Instant) => new Date(instant).toISOString();

export function toConditionsForm(conditions: TripConditions | null): ConditionsForm {
  return {
    ...mapMeasurements((name) => formatMeasurementInput(conditions?.[name])),
    pressureTrend: conditions?.pressureTrend ?? null,
    sky: conditions?.sky ?? '',
    tides: conditions?.tides ?? [],
    observedAt: conditions?.observedAt ?? null,
    scoredAt: conditions?.observedAt ?? null,
  };
}

/** Copies the server's blocks into the form. A value that they lack is blank. */
export function fillConditionsForm(
  { water, weather, tides }: ConditionsBlocks,
  times: { observedAt: Instant; scoredAt: Instant },
): ConditionsForm {
  const readings = { ...water, ...weather };
  return {
    ...mapMeasurements((name) => {
      const roundedText = readings[name]?.toFixed(MEASUREMENTS[name].decimalCount);
      return roundedText === undefined ? '' : formatMeasurementInput(Number(roundedText));
    }),
    pressureTrend: weather?.pressureTrend ?? null,
    sky: weather?.sky?.slice(0, TRIP_LIMITS.skyLength) ?? '',
    tides: tides?.events ?? [],
    observedAt: toTimestamp(times.observedAt),
    scoredAt: toTimestamp(times.scoredAt),
  };
}

/** Fills the blanks of `filled` with what the angler typed, such as the boat's own water temperature. */
export function keepTypedValues(filled: ConditionsForm, previous: ConditionsForm): ConditionsForm {
  // The values of an earlier fill may be those of another place or time.
  if (previous.observedAt !== null) return filled;
  return {
    ...filled,
    ...mapMeasurements((name) => filled[name] || previous[name]),
    pressureTrend: filled.pressureTrend ?? previous.pressureTrend,
    sky: filled.sky || previous.sky,
  };
}

/** Adds what follows from the date and position, so that even a trip logged offline has its moon and windows. */
export function toTripConditions(
  form: ConditionsForm,
  trip: TripTimes & Position & { timeZone: string },
): TripConditions {
  const readings = {
    ...mapMeasurements((name) => parseMeasurement(form[name])),
    pressureTrend: form.pressureTrend,
  };
  const days = {
    start: getStartOfDay(trip.start, trip.timeZone),
    end: getStartOfDay(trip.end, trip.timeZone, 1),
  };
  const moon = getMoon(trip.start);
  const formatInterval = ({ start, end }: Interval) => ({ start: toTimestamp(start), end: toTimestamp(end) });

  return {
    ...readings,
    observedAt: form.observedAt,
    sky: form.sky.trim() || null,
    activityScore: calculateActivityScore(readings, trip, form.scoredAt ?? trip.start)?.score ?? null,
    moonPhase: moon.phaseName,
    illumination: moon.illumination,
    solunar: getSolunarWindowsIn(trip, days).map((window) => ({
      kind: window.kind,
      ...formatInterval(window),
    })),
    goldenHours: getGoldenHoursIn(trip, days).map(formatInterval),
    tides: form.tides.filter(
      ({ time }) =>
        toMilliseconds(time) >= toMilliseconds(trip.start) - TIDE_MARGIN_MS &&
        toMilliseconds(time) <= toMilliseconds(trip.end) + TIDE_MARGIN_MS,
    ),
  };
}
