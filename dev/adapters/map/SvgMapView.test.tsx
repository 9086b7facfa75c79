import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { LongPressGesture, PanGesture, PinchGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg from 'react-native-svg';

import { getPositionAt } from '@/domain/mapCamera';

import { SvgMapView } from './SvgMapView';

const target = { lat: 34.5, lon: -86.1, zoom: 10 };

function renderMap() {
  const handlers = { onCameraChange: jest.fn(), onLongPress: jest.fn() };
  render(<SvgMapView target={target} markers={[]} {...handlers} />);
  return handlers;
}

test('a drag to the right moves the camera west', () => {
  const { onCameraChange } = renderMap();

  act(() =>
    fireGestureHandler<PanGesture>(getByGestureTestId('pan'), [
      { translationX: 0 },
      { translationX: 0 },
      { translationX: 100 },
    ]),
  );

  expect(onCameraChange).toHaveBeenLastCalledWith(
    expect.objectContaining({ lon: getPositionAt(target, { x: -100, y: 0 }).lon }),
  );
});

test('a pinch to twice the size zooms in by one level', () => {
  const { onCameraChange } = renderMap();

  act(() =>
    fireGestureHandler<PinchGesture>(getByGestureTestId('pinch'), [{ scale: 1 }, { scale: 1 }, { scale: 2 }]),
  );

  expect(onCameraChange).toHaveBeenLastCalledWith({ ...target, zoom: 11 });
});

test('a long press reports the position under the finger', async () => {
  const { onLongPress } = renderMap();
  fireEvent(screen.UNSAFE_getByType(Svg), 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
  // The detector takes over the new handlers asynchronously.
  await act(() => Promise.resolve());

  fireGestureHandler<LongPressGesture>(getByGestureTestId('longPress'), [
    { x: 250, y: 400 },
    { x: 250, y: 400 },
  ]);

  expect(onLongPress).toHaveBeenCalledWith(getPositionAt(target, { x: 50, y: 0 }));
});
