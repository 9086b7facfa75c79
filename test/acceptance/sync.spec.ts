import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { testLogins } from '@/dev/testLogins';
import { causeRefusedTripEdit } from '@/test/browser/causeRefusedTripEdit';
import { apiUrl } from '@/test/browser/environment';
import { type Account, expect, setOffline, test } from '@/test/browser/fixtures';
import { listTrips, saveSpot } from '@/test/browser/logbookRecords';
import { addCatch, attachPhoto, openCatchesStep, saveLogger } from '@/test/browser/tripLogger';

async function openLoggerAtNewSpot(page: Page, account: Account) {
  await saveSpot(account);
  await page.goto('/logbook');
  await page.getByRole('button', { name: 'Log your first trip' }).click();
  await page.getByRole('button', { name: /North ledge/ }).click();
}

test('11. Offline trip', async ({ page, signIn, openDevice }) => {
  const account = await signIn({ isPro: true });
  await openLoggerAtNewSpot(page, account);

  await setOffline(page, true);
  await openCatchesStep(page);
  await addCatch(page, 'Largemouth bass', '4.25');
  await saveLogger(page);
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  expect(await listTrips(account)).toEqual([]);

  await setOffline(page, false);
  await expect(page.getByText('Waiting to sync')).toBeHidden();
  expect(await listTrips(account)).toMatchObject([
    { spotName: 'North ledge', catches: [{ weightLb: 4.25 }] },
  ]);

  const secondDevice = await openDevice(account);
  await secondDevice.goto('/logbook');
  await expect(secondDevice.getByRole('button', { name: /North ledge/ })).toBeVisible();
});

test('a trip whose response is lost is stored once after a restart, with its photo', async ({
  page,
  signIn,
}) => {
  const account = await signIn({ isPro: true });
  await openLoggerAtNewSpot(page, account);
  await openCatchesStep(page);
  await addCatch(page, 'Largemouth bass', '4.25');
  await attachPhoto(page);

  // The first launch cannot upload; the second uploads and saves, but never hears back.
  await page.route('**/media?*', (route) => route.abort());
  await saveLogger(page);
  await page.unrouteAll();
  await page.route('**/trips', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    const response = await route.fetch({ url: `${apiUrl}/trips` });
    return response.ok() ? route.abort() : route.fulfill({ response });
  });
  await page.reload();
  await expect.poll(() => listTrips(account)).toHaveLength(1);
  await page.unrouteAll({ behavior: 'wait' });
  await page.goto('/sync');

  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await listTrips(account)).toMatchObject([
    { catches: [{ photoUrl: expect.stringMatching(/^\/media\//) }] },
  ]);
});

test('fixing a refused edit restores the trip that another phone deleted', async ({ page, signIn }) => {
  const account = await signIn({ isPro: true });
  await causeRefusedTripEdit(page, account);

  await page.getByRole('button', { name: 'Fix' }).click();
  await openCatchesStep(page);
  await saveLogger(page);

  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await listTrips(account)).toMatchObject([{ catches: [{ weightLb: 5.5 }] }]);
});

test('discarding a refused edit empties the queue for good', async ({ page, signIn }) => {
  await causeRefusedTripEdit(page, await signIn({ isPro: true }));

  await page.getByRole('button', { name: 'Discard North ledge' }).click();
  await page.getByRole('button', { name: 'Discard change' }).click();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await page.reload();

  await expect(page.getByText('Everything is synced')).toBeVisible();
});

test('a lapsed user exports the logbook', async ({ page, signIn }) => {
  await signIn({ email: testLogins.lapsed });
  await page.goto('/profile');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Export/ }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Tampa Bay,Weedon flats,27.84,-82.58',
  );
});
