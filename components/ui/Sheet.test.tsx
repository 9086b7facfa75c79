import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithProviders } from '@/test/render';

import { Sheet } from './Sheet';

test('reports a dismissal by the user', async () => {
  const onClose = jest.fn();
  renderWithProviders(<Sheet isOpen title="Spot" onClose={onClose} />);

  fireEvent.press(await screen.findByLabelText('Dismiss'));

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

test('does not report a dismissal when its parent closes it', async () => {
  const props = { title: 'Spot', onClose: jest.fn(), onHidden: jest.fn() };
  renderWithProviders(<Sheet {...props} isOpen />);
  await screen.findByText('Spot');

  screen.rerender(<Sheet {...props} isOpen={false} />);

  await waitFor(() => expect(props.onHidden).toHaveBeenCalled());
  expect(props.onClose).not.toHaveBeenCalled();
});
