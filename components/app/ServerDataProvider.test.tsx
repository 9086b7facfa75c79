import { useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { useApi } from '@/hooks/useApi';
import { unwrapResponse } from '@/services/api/client';
import { useSessionStore } from '@/store/session';
import { renderAccountRoutes } from '@/test/accountRoutes';
import { setUpFakeServer } from '@/test/fakeServer';
import { freeUser, signInAs } from '@/test/session';

const server = setUpFakeServer();

function Home({ headers }: { headers?: Record<string, string> }) {
  const api = useApi();
  const { data, isError } = useQuery({
    queryKey: ['private'],
    queryFn: () => unwrapResponse(api.GET('/me', { headers })),
  });
  return <Text>{data?.email ?? (isError ? 'Failed' : 'Loading')}</Text>;
}

beforeEach(() => signInAs(freeUser));

test('a 401 opens sign-in and keeps the account ID for unsent writes', async () => {
  server.fail('get', '/me', { status: 401, code: 'unauthenticated' });

  renderAccountRoutes('/', { server, Home });

  await screen.findByText(/Your session has ended/);
  expect(useSessionStore.getState()).toMatchObject({ token: null, accountId: freeUser.id });
});

test('a 403 for missing Pro opens Upgrade', async () => {
  server.fail('get', '/me', { status: 403, code: 'proRequired' });

  renderAccountRoutes('/', { server, Home });

  expect(await screen.findByText('Upgrade')).toBeOnTheScreen();
});

test('a 403 for a queued write leaves the current screen open', async () => {
  server.fail('get', '/me', { status: 403, code: 'proRequired' });

  renderAccountRoutes('/', { server, Home: () => <Home headers={{ 'Idempotency-Key': 'key' }} /> });

  await screen.findByText('Failed');
  expect(screen.queryByText('Upgrade')).not.toBeOnTheScreen();
});

test("an account never sees the previous account's responses", async () => {
  server.respond('get', '/me', freeUser);
  renderAccountRoutes('/', { server, Home });
  await screen.findByText(freeUser.email);
  server.dropConnection('get', '/me');

  act(() => signInAs({ ...freeUser, id: 'another-account' }));

  expect(await screen.findByText('Failed')).toBeOnTheScreen();
});
