import type { WeightUnit } from '@/domain/weight';
import type { Trip } from '@/services/api/schema';
import { createTripChange } from '@/services/logbook/tripChanges';
import { createCatch, createTrip, createTripConditions } from '@/test/logbookRecords';

import { createCatchForm, toTripForm, toTripValues } from './tripForm';
import { tripFormSchema, type CatchForm, type ConditionsForm } from './tripFormSchema';

function createForm(catchFields: Partial<CatchForm> = {}, conditionsFields: Partial<ConditionsForm> = {}) {
  const form = toTripForm(createTrip({ catches: [createCatch()] }), 'decimalPounds');
  return {
    ...form,
    conditions: { ...form.conditions, ...conditionsFields },
    catches: form.catches.map((fish) => ({ ...fish, ...catchFields })),
  };
}

const getMessages = (form: unknown) =>
  tripFormSchema.safeParse(form).error?.issues.map(({ message }) => message);

const reopenAndSave = (trip: Trip, unit: WeightUnit = 'decimalPounds') =>
  toTripValues(toTripForm(trip, unit), trip);

test.each(['3,5', ' 3.50 lb', '3 lb 8 oz', '3-8'])('the weight "%s" is saved as 3.5 lb', (weight) => {
  expect(toTripValues(createForm({ weight })).catches[0]?.weightLb).toBe(3.5);
});

test.each([
  ['1,234', /comma/],
  ['3 lb 16 oz', /under 16/],
  ['0', /0\.01 to 2,000 lb/],
])('the weight "%s" is refused with its cause', (weight, expected) => {
  expect(getMessages(createForm({ weight }))).toEqual([expect.stringMatching(expected)]);
});

test('a catch needs only a species', () => {
  expect(getMessages(createForm({ weight: '', length: '', bait: '' }))).toBeUndefined();
});

test('a trip without fish is valid', () => {
  expect(getMessages({ ...createForm(), catches: [] })).toBeUndefined();
});

test('an invalid field does not hide an error in the times', () => {
  const form = createForm({ species: '', caughtAt: '2026-05-04T11:00:00Z' });

  expect(getMessages(form)).toEqual(['Choose a species.', 'A catch must be within 1 hour of the trip.']);
});

test('a pressure typed in inches of mercury is refused with the range', () => {
  expect(getMessages(createForm({}, { pressureHpa: '29.92' }))).toEqual(['Enter 500 to 1,100 hPa.']);
});

test.each([
  ['5,400', 5400],
  ['58,7', 58.7],
  ['-120', -120],
])('the flow "%s" is saved as %d', (flowCfs, expected) => {
  expect(toTripValues(createForm({}, { flowCfs })).conditions?.flowCfs).toBe(expected);
});

test('a water temperature of 58.7 is unchanged by editing another condition', () => {
  const trip = createTrip({ conditions: createTripConditions({ waterTempF: 58.7 }) });
  const form = toTripForm(trip, 'decimalPounds');

  const values = toTripValues({ ...form, conditions: { ...form.conditions, sky: 'Fog' } }, trip);

  expect(values.conditions?.waterTempF).toBe(58.7);
});

test.each<WeightUnit>(['decimalPounds', 'poundsOunces'])(
  'reopening and saving in %s changes no record',
  (unit) => {
    const catches = [createCatch({ weightLb: 3.0625, lengthIn: 18.25 }), createCatch({ weightLb: 3.1 })];
    const trip = createTrip({ catches, conditions: createTripConditions({ windMph: 9, activityScore: 41 }) });

    expect(createTripChange(reopenAndSave(trip, unit), trip).trip).toEqual(trip);
  },
);

test('a trip without typed conditions still gets its moon and solunar windows', () => {
  const { conditions } = toTripValues(createForm());

  expect(conditions).toMatchObject({ moonPhase: 'Waning gibbous', activityScore: null });
  expect(conditions?.solunar.length).toBeGreaterThanOrEqual(3);
});

test('the next catch starts from the species and bait of the last one, and is private', () => {
  const form = createForm({ species: 'Walleye', bait: 'Leech', isPublic: true });

  expect(createCatchForm(form, Date.now())).toMatchObject({
    species: 'Walleye',
    bait: 'Leech',
    weight: '',
    isPublic: false,
  });
});
