import { screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { renderAccountRoutes } from '@/test/accountRoutes';
import { setUpFakeServer } from '@/test/fakeServer';
import { freeUser, lapsedUser, proUser, signInAs } from '@/test/session';

import { CurrentUserRefresher } from './CurrentUserRefresher';
import { ProGate } from './ProGate';

const server = setUpFakeServer();
// The price is the last part of Upgrade to load.
const UPGRADE_TEXT = /^\$\d+\.\d\d$/;

function renderGate({ requiresActive = false } = {}) {
  const Home = () => (
    <>
      <CurrentUserRefresher />
      <ProGate requiresActive={requiresActive}>
        <Text>Pro content</Text>
      </ProGate>
    </>
  );
  renderAccountRoutes('/', { server, Home });
}

test('a guest gets Upgrade', async () => {
  renderGate();

  expect(await screen.findByText(UPGRADE_TEXT)).toBeOnTheScreen();
});

test('a free user does not get the content', async () => {
  signInAs(freeUser);

  renderGate();

  await screen.findByText(UPGRADE_TEXT);
  expect(screen.queryByText('Pro content')).toBeNull();
});

test('the last known Pro status holds without a connection', async () => {
  signInAs(proUser);
  server.dropConnection('get', '/me');

  renderGate();

  expect(await screen.findByText('Pro content')).toBeOnTheScreen();
});

test('a lapse that the server reports keeps the content under a renew banner', async () => {
  signInAs(proUser);
  server.respond('get', '/me', lapsedUser);

  renderGate();

  await screen.findByRole('button', { name: 'Renew' });
  expect(screen.getByText('Pro content')).toBeOnTheScreen();
});

test('a lapsed user gets Upgrade on a screen that requires active Pro', async () => {
  signInAs(lapsedUser);

  renderGate({ requiresActive: true });

  expect(await screen.findByText(UPGRADE_TEXT)).toBeOnTheScreen();
});
