import type { Page } from '@playwright/test';

import { testLogins } from '@/dev/testLogins';
import { expect, setOffline, test } from '@/test/browser/fixtures';

const getPins = (page: Page, name: RegExp) => page.getByRole('button', { name });

async function openMap(page: Page) {
  await page.goto('/map');
  await expect(getPins(page, /^Ramp: /).first()).toBeVisible();
  await expect(page.getByTestId('drawn-map')).toBeVisible();
}

/** The pin nearest the centre is clear of the controls at the edges. */
async function pressCentralPin(page: Page, name: RegExp) {
  const pins = getPins(page, name);
  const distances = await pins.evaluateAll((elements) =>
    elements
      .map((element) => element.getBoundingClientRect())
      .map(({ x, y }) => Math.hypot(x - innerWidth / 2, y - innerHeight / 2)),
  );
  await pins.nth(distances.indexOf(Math.min(...distances))).dispatchEvent('click');
}

test('map and its sheets', async ({ page, signIn, captureScreen }) => {
  await signIn({ email: testLogins.pro });
  await openMap(page);
  await captureScreen('map');

  for (const [name, pinName, content] of [
    ['map-spot', /^Spot: /, 'mph'],
    ['map-ramp', /^Ramp: /, 'Directions'],
    ['map-temperature', /^Water \d+°F/, 'Median'],
  ] as const) {
    await pressCentralPin(page, pinName);
    await expect(page.getByRole('dialog').getByText(content).first()).toBeVisible();
    await captureScreen(name);
    await page.mouse.click(20, 30);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await page.getByRole('button', { name: 'Save spot' }).click();
  await expect(page.getByRole('dialog', { name: 'Save spot' })).toBeVisible();
  await captureScreen('map-save-spot');
});

test('map offline and failing', async ({ page, signIn, captureScreen }) => {
  await signIn({ email: testLogins.pro });
  await openMap(page);

  await page.route('**/map/*?*', (route) => route.fulfill({ status: 503 }));
  await page.getByRole('button', { name: 'Zoom out' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('map-error');

  await setOffline(page, true);
  await expect(page.getByText(/^Offline\. Showing your spots/)).toBeVisible();
  await captureScreen('map-offline');
});

test('map of a new account', async ({ page, signIn, captureScreen }) => {
  await signIn({ isPro: true });
  await page.goto('/map');
  await expect(getPins(page, /ramps, zoom in$/).first()).toBeVisible();
  await expect(page.getByTestId('drawn-map')).toBeVisible();
  await captureScreen('map-empty');
});

test('map of a lapsed account', async ({ page, signIn, captureScreen }) => {
  await signIn({ email: testLogins.lapsed });
  await page.goto('/map');
  await expect(page.getByRole('button', { name: 'Renew' })).toBeVisible();
  await expect(getPins(page, /ramp/i).first()).toBeVisible();
  await expect(page.getByTestId('drawn-map')).toBeVisible();
  await captureScreen('map-lapsed');
});

test('map point picker', async ({ page, signIn, captureScreen }) => {
  await signIn({ email: testLogins.pro });
  await page.goto('/trips/new');
  await page.getByRole('button', { name: 'Pick on the map' }).click();
  await expect(page.getByTestId('drawn-map')).toBeVisible();
  await captureScreen('map-point-picker');
});
