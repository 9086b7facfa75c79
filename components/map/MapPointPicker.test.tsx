import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/test/render';

import { MapPointPicker } from './MapPointPicker';

test('the picker returns the centre of the map, even before it has come to rest', async () => {
  const onSelect = jest.fn();
  renderWithProviders(
    <MapPointPicker
      isOpen
      initialPosition={{ lat: 34.5, lon: -86.1 }}
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
  );

  fireEvent(await screen.findByLabelText('Map'), 'cameraChange', { lat: 34.6, lon: -86.2, zoom: 13 });
  fireEvent.press(screen.getByRole('button', { name: 'Use this point' }));

  expect(onSelect).toHaveBeenCalledWith({ lat: 34.6, lon: -86.2 });
});
