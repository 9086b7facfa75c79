import { createCatch, createTrip, createTripConditions } from '@/test/logbookRecords';

import { absorbTripChanges, createTripChange, toTripInput } from './tripChanges';

const firstCatch = createCatch();
const secondCatch = createCatch();
const original = createTrip({
  catches: [firstCatch, secondCatch],
  conditions: createTripConditions({ waterTempF: 58.7 }),
});

test('a new trip edits every record', () => {
  expect(createTripChange(original).editedIds).toEqual([original.id, firstCatch.id, secondCatch.id]);
});

test('editing one catch edits no other record', () => {
  const values = { ...original, catches: [firstCatch, { ...secondCatch, weightLb: 5 }] };

  expect(createTripChange(values, original).editedIds).toEqual([secondCatch.id]);
});

test('equal values in another form are not an edit', () => {
  const conditions = createTripConditions({ waterTempF: 58.7 });
  const values = { ...original, conditions, start: new Date(original.start).toISOString() };

  expect(createTripChange(values, original).editedIds).toEqual([]);
});

test('an untouched record is sent with the oldest version', () => {
  const input = toTripInput(createTripChange({ ...original, notes: 'Windy' }, original));

  expect(input.catches[0]?.updatedAt).toBe('1970-01-01T00:00:00.000Z');
});

test('an edit is later than the version it edits when the clock is behind', () => {
  const futureTrip = { ...original, updatedAt: '2099-01-01T00:00:00.000500Z' };

  const { trip } = createTripChange({ ...futureTrip, notes: 'Windy' }, futureTrip);

  expect(trip.updatedAt).toBe('2099-01-01T00:00:00.001Z');
});

test('a removed catch becomes a deletion', () => {
  const { deletedCatches } = createTripChange({ ...original, catches: [firstCatch] }, original);

  expect(deletedCatches).toMatchObject([{ id: secondCatch.id }]);
});

test('a fix carries the edits and deletions of the refused change', () => {
  const refusedChange = createTripChange(
    { ...original, catches: [{ ...firstCatch, bait: 'Frog' }] },
    original,
  );

  const fix = absorbTripChanges(createTripChange(refusedChange.trip, refusedChange.trip), [refusedChange]);

  expect(fix).toMatchObject({
    editedIds: [original.id, firstCatch.id],
    deletedCatches: [{ id: secondCatch.id }],
  });
});
