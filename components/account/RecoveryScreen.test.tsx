import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { renderAccountRoutes } from '@/test/accountRoutes';

const renderError = new Error('render failed');
let shouldThrow = true;

function Home() {
  if (shouldThrow) throw renderError;
  return <Text>Recovered</Text>;
}

beforeEach(() => {
  shouldThrow = true;
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

test('a render error is reported', async () => {
  const crashReporter = { recordError: jest.fn() };

  renderAccountRoutes('/', { Home, adapters: { crashReporter } });

  await screen.findByText('We hit a snag');
  expect(crashReporter.recordError).toHaveBeenCalledWith(renderError);
});

test('restarting renders the app again', async () => {
  renderAccountRoutes('/', { Home });
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Restart Weighpoint' }));

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
