import fc from 'fast-check';

import { getLayerRegion, getOffset, getPositionAt, MAX_ZOOM } from './mapCamera';

const phoneSize = { width: 390, height: 844 };
const guntersville = { lat: 34.5444, lon: -86.1154, zoom: 10 };

test('the world is 512 points wide at zoom 0', () => {
  expect(getOffset({ lat: 0, lon: 0, zoom: 0 }, { lat: 0, lon: 90 })).toEqual({ x: 128, y: 0 });
});

test('the region covers the whole view at any zoom', () => {
  const cameras = fc.record({
    lat: fc.double({ min: 15, max: 72, noNaN: true }),
    lon: fc.double({ min: -179, max: -60, noNaN: true }),
    zoom: fc.double({ min: 2, max: MAX_ZOOM, noNaN: true }),
  });

  fc.assert(
    fc.property(cameras, (camera) => {
      const { west, south, east, north } = getLayerRegion(camera, phoneSize);
      const northWest = getPositionAt(camera, { x: -195, y: -422 });
      const southEast = getPositionAt(camera, { x: 195, y: 422 });
      return (
        west <= northWest.lon && north >= northWest.lat && east >= southEast.lon && south <= southEast.lat
      );
    }),
    { seed: 1 },
  );
});

test('a short pan keeps the region', () => {
  const pannedCamera = { ...getPositionAt(guntersville, { x: 5, y: 5 }), zoom: 10 };

  expect(getLayerRegion(pannedCamera, phoneSize)).toEqual(getLayerRegion(guntersville, phoneSize));
});
