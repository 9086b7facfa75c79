import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, test, unwrapResponse } from '@/test/browser/fixtures';
import { readSignInMail } from '@/test/browser/readSignInMail';

const pressButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const createEmail = () => `${randomUUID()}@example.com`;

async function requestLink(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await pressButton(page, 'Send me a sign-in link');
  return readSignInMail(email);
}

async function requestLinkFromProfile(page: Page) {
  await page.goto('/profile');
  await pressButton(page, 'Sign in');
  return requestLink(page, createEmail());
}

test('10. Pro gate: a free user who taps Map gets Upgrade', async ({ page, signIn }) => {
  await signIn({ isPro: false });
  await page.goto('/');

  await page.getByRole('tab', { name: 'Map' }).click();

  await expect(page.getByRole('button', { name: /Start Pro/ })).toBeVisible();
});

test('a new user signs in with the mailed code, chooses a name and returns', async ({ page }) => {
  const { code } = await requestLinkFromProfile(page);

  await page.getByLabel('8-digit code').fill(code);
  await page.getByLabel('Public name').fill('Jo Angler');
  await pressButton(page, 'Continue');

  await expect(page.getByRole('heading', { name: 'Jo Angler' })).toBeVisible();
  await expect(page).toHaveURL('/profile');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Jo Angler' })).toBeVisible();
});

test('the mailed link signs in after its landing page was opened, and only once', async ({
  page,
  openDevice,
}) => {
  const { link, appPath } = await requestLinkFromProfile(page);
  const otherDevice = await openDevice();
  await otherDevice.goto(link);
  await expect(otherDevice.getByRole('link', { name: 'Open Weighpoint' })).toHaveAttribute(
    'href',
    /^weighpoint:\/\/sign-in\/verify\?token=\w+$/,
  );

  await page.goto(appPath);
  await expect(page.getByText('Choose your name')).toBeVisible();

  await otherDevice.goto(appPath);
  await expect(otherDevice.getByText('This link no longer works')).toBeVisible();
});

test('a link opened while the app is running returns to the screen that asked for it', async ({ page }) => {
  await requestLinkFromProfile(page);

  await pressButton(page, 'Sample data');
  await pressButton(page, 'Open the sign-in link');
  await page.getByLabel('Public name').fill('Jo Angler');
  await pressButton(page, 'Continue');

  await expect(page.getByRole('button', { name: 'Edit name' })).toBeVisible();
});

test('an ended session leads to sign-in and back', async ({ page, signIn }) => {
  const { api, user } = await signIn();
  await api.DELETE('/auth/session');

  await page.goto('/profile');
  const { code } = await requestLink(page, user.email);
  await page.getByLabel('8-digit code').fill(code);

  await expect(page.getByRole('button', { name: 'Edit name' })).toBeVisible();
});

test('a chosen photo becomes the avatar', async ({ page, signIn }) => {
  const { api } = await signIn();
  await page.goto('/profile');
  await pressButton(page, 'Change photo');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles('assets/icon.png');

  await expect(page.getByText('Photo updated')).toBeVisible();
  expect((await unwrapResponse(api.GET('/me'))).avatarUrl).toMatch(/^\/media\//);
});

test('deleting the account leaves nothing on the phone and ends the session', async ({ page, signIn }) => {
  const { api, user } = await signIn({ isPro: true });
  await page.goto('/');
  await pressButton(page, 'Profile');

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');

  await expect(page.getByText("You're fishing as a guest")).toBeVisible();
  await expect(api.GET('/me')).rejects.toMatchObject({ status: 401 });
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.id);
});
