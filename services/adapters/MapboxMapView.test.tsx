import '@rnmapbox/maps/setup-jest';

import { MapView, MarkerView, setAccessToken, ShapeSource, StyleURL } from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createMapboxMapView } from './MapboxMapView';
import type { MapViewProps } from './MapView';

// The library's mock lacks the camera event, and warns about it on every render.
jest.spyOn(console, 'warn').mockImplementation();

const mockSetCamera = jest.fn();
// The library's Camera needs a native view to receive a command.
jest.mock('@rnmapbox/maps', () => {
  const { useImperativeHandle } = jest.requireActual<typeof import('react')>('react');
  return {
    ...jest.requireActual<object>('@rnmapbox/maps'),
    Camera: function Camera({ ref }: { ref: React.Ref<unknown> }) {
      useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
      return null;
    },
  };
});

const MapboxMapView = createMapboxMapView('pk.test');
const target = { lat: 34.5, lon: -86.1, zoom: 10 };

function renderMap(props: Partial<MapViewProps> = {}) {
  mockSetCamera.mockClear();
  render(<MapboxMapView target={target} markers={[]} {...props} />);
  // The library mounts its children after the first layout.
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
}

const getMap = () => screen.UNSAFE_getByType(MapView);

test('the token is given to Mapbox', () => {
  expect(setAccessToken).toHaveBeenCalledWith('pk.test');
});

test('the map shows satellite imagery with the required attribution', () => {
  renderMap();

  expect(getMap().props).toMatchObject({
    styleURL: StyleURL.SatelliteStreet,
    logoEnabled: true,
    attributionEnabled: true,
  });
});

test('a marker is placed by longitude, then latitude', () => {
  renderMap({ markers: [{ id: 'spot', position: target, anchor: 'bottom', view: <Text>Pin</Text> }] });

  expect(screen.UNSAFE_getByType(MarkerView).props).toMatchObject({
    coordinate: [-86.1, 34.5],
    anchor: { x: 0.5, y: 1 },
  });
});

test('waterways become the features of a shape source', () => {
  const line = [
    [-86, 34],
    [-85, 35],
  ];

  renderMap({ waterways: { areas: [], lines: [line] } });

  expect(screen.UNSAFE_getByType(ShapeSource).props).toMatchObject({
    shape: { features: [{ geometry: { type: 'LineString', coordinates: line } }] },
  });
});

test('a long press reports its position', () => {
  const onLongPress = jest.fn();
  renderMap({ onLongPress });

  fireEvent(getMap(), 'longPress', { geometry: { type: 'Point', coordinates: [-86.2, 34.6] } });

  expect(onLongPress).toHaveBeenCalledWith({ lat: 34.6, lon: -86.2 });
});

test('a movement reports the camera', () => {
  const onCameraChange = jest.fn();
  renderMap({ onCameraChange });

  fireEvent(getMap(), 'cameraChanged', { properties: { center: [-86.2, 34.6], zoom: 11.5 } });

  expect(onCameraChange).toHaveBeenCalledWith({ lat: 34.6, lon: -86.2, zoom: 11.5 });
});

test('a new target moves the camera once', () => {
  renderMap();

  screen.rerender(<MapboxMapView target={{ lat: 32.8, lon: -95.5, zoom: 12 }} markers={[]} />);

  expect(mockSetCamera.mock.calls).toEqual([
    [expect.objectContaining({ centerCoordinate: [-95.5, 32.8], zoomLevel: 12 })],
  ]);
});

test.each([
  [undefined, false],
  [target, true],
])('with user position %p the location puck is shown: %p', (userPosition, expected) => {
  renderMap({ userPosition });

  expect(screen.UNSAFE_queryAllByProps({ puckBearing: 'heading' }).length > 0).toBe(expected);
});
