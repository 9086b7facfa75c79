import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { WriteStorage } from '@/services/sync/WriteStorage';
import { renderAccountRoutes } from '@/test/accountRoutes';
import { setUpFakeServer } from '@/test/fakeServer';
import { freeUser, lapsedUser, proUser, signInAs } from '@/test/session';

const server = setUpFakeServer();
const GUEST_TITLE = "You're fishing as a guest";

async function openSheet(buttonName: string, title: string) {
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  return within(await screen.findByLabelText(title));
}

function storeRefusedWrite() {
  return new WriteStorage(AsyncStorage, freeUser.id).saveWrite({
    id: 'write-id',
    kind: 'unknown',
    payload: null,
    recordId: 'record-id',
    dependencyIds: [],
    fileUris: [],
    sequence: 1,
    originalSequence: 1,
    refusal: 'Refused.',
  });
}

test.each([
  ['free', freeUser, 'Get Weighpoint Pro'],
  ['Pro', proUser, 'Manage subscription'],
  ['lapsed', lapsedUser, 'Renew Pro'],
])('a %s user sees the matching membership action', async (_status, user, expectedText) => {
  signInAs(user);

  renderAccountRoutes('/profile', { server });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a saved name appears on the profile', async () => {
  signInAs(freeUser);
  server.respond('patch', '/me', { ...freeUser, displayName: 'Ledge Runner' });
  renderAccountRoutes('/profile', { server });
  const sheet = await openSheet('Edit name', 'Edit name');

  fireEvent.changeText(sheet.getByLabelText('Public name'), 'Ledge Runner');
  fireEvent.press(sheet.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Ledge Runner')).toBeOnTheScreen();
});

test('a weight unit that could not be saved is deselected', async () => {
  signInAs(freeUser);
  server.fail('patch', '/me');
  renderAccountRoutes('/profile', { server });

  fireEvent.press(screen.getByRole('tab', { name: '3 lb 8 oz' }));

  await waitFor(() => expect(server.requests.at(-1)?.body).toEqual({ weightUnit: 'poundsOunces' }));
  await waitFor(() => expect(screen.getByRole('tab', { name: '3.50 lb' })).toBeSelected());
});

test('sign-out warns about unsent writes', async () => {
  await storeRefusedWrite();
  signInAs(freeUser);
  renderAccountRoutes('/profile', { server });

  const sheet = await openSheet('Sign out', 'Sign out?');

  expect(await sheet.findByText(/You will lose 1 unsent change/)).toBeOnTheScreen();
});

test("sign-out without a connection removes only that account's data", async () => {
  await AsyncStorage.multiSet([
    [`draft:${freeUser.id}`, '{}'],
    ['draft:another-account', '{}'],
  ]);
  signInAs(freeUser);
  server.dropConnection('delete', '/auth/session');
  renderAccountRoutes('/profile', { server });
  const sheet = await openSheet('Sign out', 'Sign out?');

  fireEvent.press(sheet.getByRole('button', { name: 'Sign out' }));

  await screen.findByText(GUEST_TITLE);
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual(['draft:another-account']));
});

test('a failed deletion shows its cause and keeps the session', async () => {
  signInAs(freeUser);
  server.fail('delete', '/me', { detail: 'Try later.' });
  renderAccountRoutes('/profile', { server });
  const sheet = await openSheet('Delete account', 'Delete your account?');

  fireEvent.press(sheet.getByRole('button', { name: 'Delete my account' }));

  await sheet.findByText('Try later.');
  expect(screen.queryByText(GUEST_TITLE)).toBeNull();
});

test('deletion tells a Pro user that the subscription continues', async () => {
  signInAs(proUser);
  renderAccountRoutes('/profile', { server });

  const sheet = await openSheet('Delete account', 'Delete your account?');

  expect(sheet.getByText(/doesn't cancel Pro/)).toBeOnTheScreen();
});
