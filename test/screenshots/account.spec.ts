import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { testLogins } from '@/dev/testLogins';
import { apiUrl } from '@/test/browser/environment';
import { expect, setOffline, test } from '@/test/browser/fixtures';
import { readSignInMail } from '@/test/browser/readSignInMail';

const pressButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const waitForText = (page: Page, text: string) => expect(page.getByText(text).last()).toBeVisible();
const createEmail = () => `dana.${randomUUID().slice(0, 4)}@example.com`;

test('sign-in', async ({ page, captureScreen }) => {
  const email = createEmail();
  await page.goto('/sign-in');
  await waitForText(page, 'Send me a sign-in link');
  await captureScreen('sign-in');

  await page.getByRole('textbox', { name: 'E-mail' }).fill('dana@');
  await pressButton(page, 'Send me a sign-in link');
  await captureScreen('sign-in-invalid');

  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await pressButton(page, 'Send me a sign-in link');
  await page.getByLabel('8-digit code').fill('40218');
  await captureScreen('sign-in-check-mail');

  const { code } = await readSignInMail(email);
  await page.getByLabel('8-digit code').fill('40218000');
  await waitForText(page, "That code doesn't match");
  await captureScreen('sign-in-wrong-code');

  await page.getByLabel('8-digit code').fill(code);
  await page.getByLabel('Public name').fill('Dana Reyes');
  await captureScreen('sign-in-name');
});

test('sign-in link', async ({ page, signIn, captureScreen }) => {
  await signIn({ email: testLogins.pro });
  await page.goto('/sign-in/verify#token=EXPIRED');
  await waitForText(page, 'Switch accounts?');
  await captureScreen('sign-in-switch');

  await setOffline(page, true);
  await pressButton(page, 'Switch accounts');
  await waitForText(page, "We couldn't sign you in");
  await captureScreen('sign-in-link-offline');

  await setOffline(page, false);
  await pressButton(page, 'Try again');
  await waitForText(page, 'This link no longer works');
  await captureScreen('sign-in-link-expired');
});

test('sign-in link pending', async ({ page, captureScreen }) => {
  await page.route('**/auth/verify', () => undefined);
  await page.goto('/sign-in/verify#token=PENDING');
  await waitForText(page, 'Signing you in');
  await captureScreen('sign-in-link-pending');
});

test('ended session', async ({ page, signIn, captureScreen }) => {
  const { api } = await signIn();
  await api.DELETE('/auth/session');
  await page.goto('/');
  await waitForText(page, 'Your session has ended');
  await captureScreen('sign-in-session-ended');
});

test('mail and web pages', async ({ page, api, captureScreen }) => {
  const email = createEmail();
  await api.POST('/auth/link', { body: { email } });
  const { html, link } = await readSignInMail(email);
  await page.setContent(html);
  await captureScreen('mail-sign-in');

  const urls = { 'sign-in': link, terms: `${apiUrl}/terms`, privacy: `${apiUrl}/privacy` };
  for (const [name, url] of Object.entries(urls)) {
    await page.goto(url);
    await captureScreen(`web-${name}`);
  }
});

for (const login of ['guest', 'free', 'lapsed'] as const) {
  test(`profile of a ${login} user`, async ({ page, signIn, captureScreen }) => {
    if (login !== 'guest') await signIn({ email: testLogins[login] });
    await page.goto('/profile');
    await waitForText(page, 'Membership');
    await captureScreen(`profile-${login}`);
  });
}

test('profile of a Pro user', async ({ page, signIn, captureScreen }) => {
  await signIn({ email: testLogins.pro });
  await page.goto('/profile');
  await waitForText(page, 'Membership');
  await captureScreen('profile-pro');
  await page.getByText('Restore purchase').evaluate((row) => row.scrollIntoView({ block: 'end' }));
  await captureScreen('profile-pro-membership');

  const sheetButtons = {
    photo: 'Change photo',
    name: 'Edit name',
    'sign-out': 'Sign out',
    delete: 'Delete account',
  };
  for (const [name, button] of Object.entries(sheetButtons)) {
    await pressButton(page, button);
    await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport();
    await captureScreen(`profile-${name}`);
    await pressButton(page, 'Close');
    await expect(page.getByRole('button', { name: 'Close' })).toBeHidden();
  }
});

test('profile offline with a long name', async ({ page, signIn, captureScreen }) => {
  const { api } = await signIn();
  await api.PATCH('/me', { body: { displayName: 'Maximilian Worthington-Mendoza' } });
  await page.goto('/profile');
  await waitForText(page, 'Maximilian');
  await setOffline(page, true);
  await waitForText(page, 'Profile changes need a connection');
  await captureScreen('profile-offline');
});

test('renew banner', async ({ page, signIn, captureScreen }) => {
  await signIn({ email: testLogins.lapsed });
  await page.goto('/logbook');
  await waitForText(page, 'Your Pro has ended');
  await captureScreen('renew-banner');
});

test('sign-out with an unsent write', async ({ page, signIn, captureScreen }) => {
  const { user } = await signIn();
  // The queue keeps an unreadable entry as an unsent write.
  await page.addInitScript((key) => localStorage.setItem(key, '{}'), `writeQueue:v1:${user.id}:1`);
  await page.goto('/profile');
  await pressButton(page, 'Sign out');
  await waitForText(page, 'You will lose 1 unsent change');
  await captureScreen('profile-sign-out-unsent');
});

test('deletion on a small phone', async ({ page, signIn, captureScreen }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn({ email: testLogins.pro });
  await page.goto('/profile');
  await pressButton(page, 'Delete account');
  await expect(page.getByRole('button', { name: 'Keep my account' })).toBeInViewport({ ratio: 1 });
  await captureScreen('profile-delete-small');
});

test('recovery', async ({ page, signIn, captureScreen, pageErrors }) => {
  const { user } = await signIn();
  // An unparsable date makes Profile throw while rendering.
  await page.route('**/me', (route) => route.fulfill({ json: { ...user, createdAt: 'invalid' } }));
  await page.goto('/profile');
  await waitForText(page, 'We hit a snag');
  await captureScreen('recovery');
  // This crash is expected, so it is taken off the list that fails the test.
  expect(pageErrors.splice(0)).toHaveLength(1);

  await pressButton(page, 'Restart Weighpoint');
  await expect(page.getByRole('tab', { name: 'Waters' })).toBeVisible();
});

test('dev control', async ({ page, captureScreen }) => {
  await page.goto('/');
  await pressButton(page, 'Sample data');
  await waitForText(page, 'Test logins');
  await captureScreen('dev-control');
});
