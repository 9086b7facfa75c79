import { createSpot } from '@/test/logbookRecords';

import { getPositionAt, MAX_ZOOM } from './mapCamera';
import { listPins, MAX_PIN_COUNT, layOutPins } from './mapPins';
import { DAY_MS } from './time';

const now = Date.parse('2027-05-01T12:00:00Z');
const position = { lat: 34.54, lon: -86.12 };
const camera = { ...position, zoom: 10 };
const phoneSize = { width: 390, height: 844 };
const cell = { ...position, waterTempF: 61, readingCount: 1, latestReadingAt: new Date(now).toISOString() };

const listRampPins = (offsets: [x: number, y: number][]) => {
  const ramps = offsets.map(([x, y], id) => ({
    id,
    name: null,
    waterName: null,
    ...getPositionAt(camera, { x, y }),
  }));
  return listPins({ rampLayer: { ramps, clusters: [] } }, now);
};

test('a temperature expires after a day', () => {
  expect(listPins({ temperatureCells: [cell] }, now + DAY_MS)).toEqual([]);
});

test('a pin that would cover an earlier one is dropped', () => {
  const pins = listRampPins([
    [0, 0],
    [10, 0],
  ]);

  expect(layOutPins(pins, camera, phoneSize)).toEqual([{ pin: pins[0], anchor: 'center' }]);
});

test('the closest zoom shows pins that share a position', () => {
  const pins = listRampPins([
    [0, 0],
    [0, 0],
  ]);

  expect(layOutPins(pins, { ...position, zoom: MAX_ZOOM }, phoneSize)).toHaveLength(2);
});

test('a temperature at a spot moves below it', () => {
  const pins = listPins({ spots: [createSpot(position)], temperatureCells: [cell] }, now);

  expect(layOutPins(pins, camera, phoneSize).map(({ anchor }) => anchor)).toEqual(['bottom', 'top']);
});

test('a pin far off screen is dropped', () => {
  expect(layOutPins(listRampPins([[400, 0]]), camera, phoneSize)).toEqual([]);
});

test('a crowded view is limited to the pin count that the map can hold', () => {
  const pins = listRampPins(
    Array.from({ length: 144 }, (_, index) => [(index % 8) * 45 - 160, Math.floor(index / 8) * 45 - 400]),
  );

  expect(layOutPins(pins, camera, phoneSize)).toHaveLength(MAX_PIN_COUNT);
});
