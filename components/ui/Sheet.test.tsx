import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderAccountRoutes } from '@/test/accountRoutes';
import { renderWithProviders } from '@/test/render';

import { Sheet } from './Sheet';
import { showToast, ToastHost } from './Toast';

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

test('closes when another screen opens above its own', async () => {
  const onClose = jest.fn();
  renderAccountRoutes('/', { Home: () => <Sheet isOpen title="Spot" onClose={onClose} /> });
  await screen.findByText('Spot');

  act(() => router.push('/upgrade'));

  expect(onClose).toHaveBeenCalled();
});

test('keeps a toast on screen after the sheet that showed it closes', async () => {
  const createScreen = (isOpen: boolean) => (
    <>
      <Sheet isOpen={isOpen} title="Spot" onClose={jest.fn()} />
      <ToastHost />
    </>
  );
  renderWithProviders(createScreen(true));
  await screen.findByText('Spot');
  act(() => showToast('Spot saved'));

  screen.rerender(createScreen(false));

  await waitFor(() => expect(screen.queryByText('Spot')).not.toBeOnTheScreen());
  expect(screen.getByText('Spot saved')).toBeOnTheScreen();
});
