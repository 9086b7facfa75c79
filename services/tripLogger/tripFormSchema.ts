import * as z from 'zod/mini';

import { formatNumber } from '@/domain/numbers';
import { validateCatchTime, validateTripTimes, type TripOrigin } from '@/domain/tripTimes';
import { parseWeight } from '@/domain/weight';
import type { TideEvent, Trend } from '@/services/api/schema';

import { mapMeasurements, MEASUREMENTS, parseMeasurement } from './measurements';

/** These match the API contract. The form checks them because a queued trip is refused only later. */
export const TRIP_LIMITS = { catchCount: 500, notesLength: 500, skyLength: 100, nameLength: 60 };
const WEIGHT_RANGE = { min: 0.01, max: 2000 };
const LENGTH_RANGE = { min: 0.1, max: 300, unit: 'in' };

export interface TripLocation {
  /** `water` stands at the water's catalogue point; `point` is one that the angler marked. */
  kind: 'spot' | 'water' | 'point';
  lat: number;
  lon: number;
  timeZone: string;
  spotId: string | null;
  spotName: string | null;
  waterId: string | null;
  waterName: string | null;
}

/** Text for which `validate` returns no message. */
const createTextSchema = (validate: (text: string) => string | undefined) =>
  z.string().check(
    z.superRefine((text, context) => {
      const message = validate(text);
      if (message) context.addIssue({ code: 'custom', message });
    }),
  );

const createMeasurementSchema = ({ min, max, unit }: { min: number; max: number; unit: string }) =>
  createTextSchema((text) => {
    const value = parseMeasurement(text);
    if (value === null || (value >= min && value <= max)) return undefined;
    if (Number.isNaN(value)) return 'Enter a number.';
    return `Enter ${min.toLocaleString('en-US')} to ${formatNumber(max)} ${unit}.`;
  });

const weightSchema = createTextSchema((text) => {
  if (text.trim() === '') return undefined;
  const result = parseWeight(text);
  if (!result.isValid) return result.message;
  const { min, max } = WEIGHT_RANGE;
  return result.weightLb >= min && result.weightLb <= max
    ? undefined
    : `Enter ${min} to ${formatNumber(max)} lb.`;
});

const catchSchema = z.object({
  id: z.string(),
  species: z.string().check(z.minLength(1, 'Choose a species.')),
  weight: weightSchema,
  length: createMeasurementSchema(LENGTH_RANGE),
  caughtAt: z.string(),
  bait: z.string(),
  isPublic: z.boolean(),
  photo: z.nullable(z.object({ id: z.string(), url: z.string() })),
});

const conditionsSchema = z.object({
  ...mapMeasurements((name) => createMeasurementSchema(MEASUREMENTS[name])),
  pressureTrend: z.custom<Trend | null>(),
  sky: z.string(),
  tides: z.custom<TideEvent[]>(),
  /** When the auto-filled values were measured. */
  observedAt: z.nullable(z.string()),
  /** The time for which the activity score is computed; the trip's start when null. */
  scoredAt: z.nullable(z.string()),
});

/** Numbers stay text and times are RFC 3339 strings, so that a draft is plain JSON and keeps what was typed. */
export const tripFormSchema = z
  .object({
    id: z.string(),
    location: z.nullable(z.custom<TripLocation>()),
    start: z.string(),
    end: z.string(),
    conditions: conditionsSchema,
    /** The trip as it was when `conditions` was last filled in; null for typed conditions. */
    filledFor: z.nullable(z.custom<TripOrigin>()),
    notes: z.string(),
    catches: z.array(catchSchema),
  })
  .check(
    z.superRefine((trip, context) => {
      const addError = (message: string, ...path: (string | number)[]) =>
        context.addIssue({ code: 'custom', message, path });

      if (!trip.location) addError('Choose where you fished.', 'location');
      const timesError = validateTripTimes(trip);
      if (timesError) addError(timesError, 'end');
      trip.catches.forEach(({ caughtAt }, index) => {
        const timeError = validateCatchTime(caughtAt, trip, Date.now());
        if (timeError) addError(timeError, 'catches', index, 'caughtAt');
      });
    }),
  );

export type TripForm = z.infer<typeof tripFormSchema>;
export type CatchForm = z.infer<typeof catchSchema>;
export type ConditionsForm = z.infer<typeof conditionsSchema>;
