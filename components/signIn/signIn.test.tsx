import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { useSessionStore } from '@/store/session';
import { renderAccountRoutes } from '@/test/accountRoutes';
import { setUpFakeServer } from '@/test/fakeServer';
import { freeUser, signInAs } from '@/test/session';

const server = setUpFakeServer();
const session = { token: 'new-token', user: freeUser, isNewUser: false };
const CHECK_MAIL_URL = '/sign-in/check-mail?email=dana%40example.com';
const LINK_URL = '/sign-in/verify#token=ABC';

const listRequests = (path: string) => server.requests.filter((request) => request.path === path);
const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const typeCode = (code: string) => fireEvent.changeText(screen.getByLabelText('8-digit code'), code);

function submitEmail(email: string) {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  pressButton('Send me a sign-in link');
}

describe('e-mail entry', () => {
  test('a malformed address is refused without a request', async () => {
    renderAccountRoutes('/sign-in', { server });

    submitEmail('dana@');

    await screen.findByText('Enter an e-mail address like you@example.com.');
    expect(listRequests('/auth/link')).toEqual([]);
  });

  test('a refusal is shown and the address is kept', async () => {
    server.fail('post', '/auth/link', { status: 429, code: 'rateLimited', detail: 'Too many e-mails.' });
    renderAccountRoutes('/sign-in', { server });

    submitEmail('dana@example.com');

    await screen.findByText('Too many e-mails.');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('dana@example.com');
  });
});

describe('code entry', () => {
  test('a correct code returns to the screen that opened sign-in', async () => {
    server.respond('post', '/auth/link');
    server.respond('post', '/auth/code', session);
    const view = renderAccountRoutes('/profile', { server });
    pressButton('Sign in');
    submitEmail('dana@example.com');
    await screen.findByText('Check your e-mail');

    typeCode('12345678');

    await screen.findByText(freeUser.displayName);
    await waitFor(() => expect(view.getPathname()).toBe('/profile'));
  });

  test('a ninth digit does not spend another attempt', async () => {
    server.fail('post', '/auth/code', { status: 422, code: 'invalid', detail: 'Wrong code.' });
    renderAccountRoutes(CHECK_MAIL_URL, { server });
    typeCode('12345678');
    await screen.findByText('Wrong code.');

    typeCode('123456789');

    expect(screen.getByText('Wrong code.')).toBeOnTheScreen();
    expect(listRequests('/auth/code')).toHaveLength(1);
  });

  test('resending is possible after 30 seconds', () => {
    renderAccountRoutes('/', { server });
    jest.useFakeTimers();
    act(() => router.push(CHECK_MAIL_URL));
    expect(screen.getByRole('button', { name: 'Send again in 30 s' })).toBeDisabled();

    act(() => jest.advanceTimersByTime(30_000));

    expect(screen.getByRole('button', { name: 'Send again' })).toBeEnabled();
    jest.useRealTimers();
  });
});

describe('a sign-in link', () => {
  test('signs a guest in with one request', async () => {
    server.respond('post', '/auth/verify', session);

    renderAccountRoutes(LINK_URL, { server });

    await screen.findByText('Home');
    expect(listRequests('/auth/verify').map(({ body }) => body)).toEqual([{ token: 'ABC' }]);
    expect(useSessionStore.getState().token).toBe('new-token');
  });

  test('asks a new user for a name', async () => {
    server.respond('post', '/auth/verify', { ...session, isNewUser: true });

    renderAccountRoutes(LINK_URL, { server });

    expect(await screen.findByText('Choose your name')).toBeOnTheScreen();
  });

  test('offers a new link when it has expired', async () => {
    server.fail('post', '/auth/verify', { status: 410, code: 'gone' });
    renderAccountRoutes(LINK_URL, { server });

    fireEvent.press(await screen.findByRole('button', { name: 'Send me a new link' }));

    expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
  });

  test('can be retried after a lost connection', async () => {
    server.dropConnection('post', '/auth/verify');
    renderAccountRoutes(LINK_URL, { server });
    await screen.findByText("We couldn't sign you in");
    server.respond('post', '/auth/verify', session);

    pressButton('Try again');

    expect(await screen.findByText('Home')).toBeOnTheScreen();
  });

  test('is not used when a signed-in user declines to switch', async () => {
    signInAs(freeUser);
    renderAccountRoutes(LINK_URL, { server });

    pressButton('Stay signed in');

    await screen.findByText('Home');
    expect(listRequests('/auth/verify')).toEqual([]);
  });

  test('revokes the previous session when the user switches', async () => {
    signInAs(freeUser);
    server.respond('post', '/auth/verify', session);
    renderAccountRoutes(LINK_URL, { server });

    pressButton('Switch accounts');

    await waitFor(() =>
      expect(listRequests('/auth/session')[0]?.headers.authorization).toBe('Bearer test-token'),
    );
  });
});
