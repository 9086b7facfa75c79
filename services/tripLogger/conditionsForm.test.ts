import { createConditions, createTides, createWaterConditions } from '@/test/fixtures/conditionsFixtures';
import { createTrip } from '@/test/logbookRecords';

import { fillConditionsForm, keepTypedValues, toConditionsForm, toTripConditions } from './conditionsForm';

const trip = createTrip();
const times = { observedAt: trip.start, scoredAt: trip.start };

test('a block that is unavailable leaves its fields blank', () => {
  const form = fillConditionsForm(createConditions({ weather: null }), times);

  expect(form).toMatchObject({ waterTempF: '61', airTempF: '', pressureTrend: null, sky: '' });
});

test('a reading of zero is filled in, not left blank', () => {
  const form = fillConditionsForm({ water: createWaterConditions({ flowCfs: 0 }) }, times);

  expect(form.flowCfs).toBe('0');
});

test('the activity score follows an edit of the wind', () => {
  const form = fillConditionsForm(createConditions(), times);
  const getScore = (windMph: string) => toTripConditions({ ...form, windMph }, trip).activityScore ?? NaN;

  expect(getScore('10') - getScore('25')).toBe(25);
});

test('only the tides around the trip are stored', () => {
  const nearEvent = { time: '2026-05-05T16:00:00Z', type: 'H', heightFt: 1.6 } as const;
  const distantEvent = { ...nearEvent, time: '2026-05-07T16:00:00Z' };
  const form = fillConditionsForm({ tides: createTides({ events: [nearEvent, distantEvent] }) }, times);

  expect(toTripConditions(form, trip).tides).toEqual([nearEvent]);
});

describe('a fill without a water temperature', () => {
  const filled = fillConditionsForm({ water: createWaterConditions({ waterTempF: null }) }, times);

  test('keeps a typed one', () => {
    const typed = { ...toConditionsForm(null), waterTempF: '58.7' };

    expect(keepTypedValues(filled, typed).waterTempF).toBe('58.7');
  });

  test('clears that of an earlier fill', () => {
    const earlierFill = fillConditionsForm(createConditions(), times);

    expect(keepTypedValues(filled, earlierFill).waterTempF).toBe('');
  });
});
