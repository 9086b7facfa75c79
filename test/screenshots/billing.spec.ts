import type { Page } from '@playwright/test';

import { testLogins } from '@/dev/testLogins';
import { expect, setOffline, test } from '@/test/browser/fixtures';
import { pressDevControl } from '@/test/browser/pressDevControl';

const getStartButton = (page: Page) => page.getByRole('button', { name: /Pro · \$29.99/ });

test('upgrade as a guest, in a tab', async ({ page, captureScreen }) => {
  await page.goto('/logbook');
  await expect(page.getByText('$29.99')).toBeVisible();
  await captureScreen('upgrade-guest');
});

test('upgrade, offline and active', async ({ page, signIn, captureScreen }) => {
  await signIn();
  await page.goto('/upgrade');
  await expect(getStartButton(page)).toBeVisible();
  await captureScreen('upgrade');
  await page.getByRole('button', { name: 'Privacy' }).scrollIntoViewIfNeeded();
  await captureScreen('upgrade-plan');

  await setOffline(page, true);
  await expect(getStartButton(page)).toBeDisabled();
  await captureScreen('upgrade-offline');

  await setOffline(page, false);
  await getStartButton(page).click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await captureScreen('upgrade-active');
});

test('upgrade after Pro lapsed', async ({ page, signIn, captureScreen }) => {
  await signIn({ email: testLogins.lapsed });
  await page.goto('/upgrade');
  await expect(getStartButton(page)).toBeVisible();
  await captureScreen('upgrade-lapsed');
});

for (const { outcome, name, message } of [
  { outcome: 'Pending', name: 'upgrade-pending', message: /waiting for approval/ },
  { outcome: 'Fail', name: 'upgrade-failed', message: /couldn't complete/ },
]) {
  test(name, async ({ page, signIn, captureScreen }) => {
    await signIn();
    await page.goto('/upgrade');
    await pressDevControl(page, outcome);
    await getStartButton(page).click();
    await expect(page.getByText(message)).toBeVisible();
    await captureScreen(name);
  });
}

test('upgrade when the receipt cannot be sent', async ({ page, signIn, captureScreen }) => {
  await signIn();
  await page.route('**/billing/receipts', (route) => route.abort());
  await page.goto('/upgrade');
  await getStartButton(page).click();
  await expect(page.getByText(/You've paid/)).toBeVisible();
  await captureScreen('upgrade-unconfirmed');
});
