import { act, waitFor } from '@testing-library/react-native';

import type { SecureStorage } from '@/services/adapters/secureStorage';
import { SESSION_STORAGE_KEY } from '@/services/session/sessionStorageKey';
import { endSession, useSessionStore } from '@/store/session';
import { createTestAdapters } from '@/test/createTestAdapters';
import { renderHookWithProviders } from '@/test/render';
import { proUser, signInAs } from '@/test/session';

import { useSavedSession } from './useSavedSession';

let secureStorage: SecureStorage;

beforeEach(() => {
  ({ secureStorage } = createTestAdapters());
});

async function launchApp() {
  useSessionStore.setState(useSessionStore.getInitialState());
  const view = renderHookWithProviders(useSavedSession, { adapters: { secureStorage } });
  await waitFor(() => expect(view.result.current).toBe(true));
  return view;
}

test('a session survives a restart', async () => {
  const firstLaunch = await launchApp();
  act(() => signInAs(proUser));
  firstLaunch.unmount();

  await launchApp();

  expect(useSessionStore.getState()).toMatchObject({ token: 'test-token', user: proUser });
});

test('signing out removes the saved session', async () => {
  await launchApp();
  act(() => signInAs(proUser));

  act(endSession);

  expect(await secureStorage.getItem(SESSION_STORAGE_KEY)).toBeNull();
});

test('an unreadable entry starts the app as a guest', async () => {
  await secureStorage.setItem(SESSION_STORAGE_KEY, '{"token":');

  await launchApp();

  expect(useSessionStore.getState().user).toBeNull();
});
