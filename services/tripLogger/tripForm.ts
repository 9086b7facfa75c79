import { replaceEqualDeep } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { toMilliseconds } from '@/domain/time';
import { getDefaultCatchTime, getDefaultTripTimes } from '@/domain/tripTimes';
import { formatWeightInput, parseWeight, type WeightUnit } from '@/domain/weight';
import type { Catch, Trip } from '@/services/api/schema';
import type { CatchValues, TripValues } from '@/services/logbook/tripChanges';

import { toConditionsForm, toTripConditions } from './conditionsForm';
import { formatMeasurementInput, parseMeasurement } from './measurements';
import type { CatchForm, TripForm, TripLocation } from './tripFormSchema';

export function createTripForm(location: TripLocation | null, now: number): TripForm {
  const { start, end } = getDefaultTripTimes(now);
  return {
    id: randomUUID(),
    location,
    start: new Date(start).toISOString(),
    end: new Date(end).toISOString(),
    conditions: toConditionsForm(null),
    filledFor: null,
    notes: '',
    catches: [],
  };
}

/** The next catch starts from the species and bait of the last one. */
export function createCatchForm(trip: TripForm, now: number): CatchForm {
  const previous = trip.catches.at(-1);
  return {
    id: randomUUID(),
    species: previous?.species ?? '',
    weight: '',
    length: '',
    caughtAt: new Date(getDefaultCatchTime(trip, previous?.caughtAt, now)).toISOString(),
    bait: previous?.bait ?? '',
    isPublic: false,
    photo: null,
  };
}

function toCatchForm(fish: Catch, weightUnit: WeightUnit): CatchForm {
  return {
    id: fish.id,
    species: fish.species,
    weight: fish.weightLb === null ? '' : formatWeightInput(fish.weightLb, weightUnit),
    length: formatMeasurementInput(fish.lengthIn),
    caughtAt: fish.caughtAt,
    bait: fish.bait ?? '',
    isPublic: fish.isPublic,
    photo: fish.photoId && fish.photoUrl ? { id: fish.photoId, url: fish.photoUrl } : null,
  };
}

export function toTripForm(trip: Trip, weightUnit: WeightUnit): TripForm {
  const { id, start, end, notes, lat, lon, timeZone, spotId, spotName, waterId, waterName } = trip;
  return {
    id,
    location: { kind: spotId ? 'spot' : 'point', lat, lon, timeZone, spotId, spotName, waterId, waterName },
    start,
    end,
    conditions: toConditionsForm(trip.conditions),
    filledFor: trip.conditions?.observedAt ? { lat, lon, start } : null,
    notes,
    catches: trip.catches.map((fish) => toCatchForm(fish, weightUnit)),
  };
}

/** Null while the weight is blank or invalid. */
export function getCatchWeight({ weight }: CatchForm): number | null {
  const result = parseWeight(weight);
  return result.isValid ? result.weightLb : null;
}

function toCatchValues(fish: CatchForm): CatchValues {
  return {
    id: fish.id,
    species: fish.species,
    weightLb: getCatchWeight(fish),
    lengthIn: parseMeasurement(fish.length),
    caughtAt: fish.caughtAt,
    bait: fish.bait.trim() || null,
    isPublic: fish.isPublic,
    photoId: fish.photo?.id ?? null,
    photoUrl: fish.photo?.url ?? null,
  };
}

function hasSameConditions(form: TripForm, original: Trip): boolean {
  const stored = [
    original.lat,
    original.lon,
    original.start,
    original.end,
    toConditionsForm(original.conditions),
  ];
  const edited = [form.location?.lat, form.location?.lon, form.start, form.end, form.conditions];
  return replaceEqualDeep(stored, edited) === stored;
}

/** Converts a form that has passed `tripFormSchema`. `original` is the trip being edited. */
export function toTripValues(form: TripForm, original?: Trip): TripValues {
  if (!form.location) throw new Error(`form.location is null for trip ${form.id}`);
  const { lat, lon, timeZone, spotId, spotName, waterId, waterName } = form.location;
  const { id, start, end } = form;
  const fields = { id, start, end, lat, lon, timeZone, spotId, spotName, waterId, waterName };

  return {
    ...fields,
    // Recomputing untouched conditions would count as an edit, and overwrite one made on another phone.
    conditions:
      original && hasSameConditions(form, original)
        ? original.conditions
        : toTripConditions(form.conditions, fields),
    notes: form.notes.trim(),
    catches: form.catches
      .map(toCatchValues)
      .sort((first, second) => toMilliseconds(first.caughtAt) - toMilliseconds(second.caughtAt)),
  };
}
