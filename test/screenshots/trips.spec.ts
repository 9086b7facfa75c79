import { randomUUID } from 'node:crypto';

import { testLogins } from '@/dev/testLogins';
import { DAY_MS, formatDate } from '@/domain/time';
import { expect, setOffline, test } from '@/test/browser/fixtures';
import { listTrips, saveSpot, saveTrip } from '@/test/browser/logbookRecords';
import {
  addCatch,
  attachPhoto,
  getButton,
  getTextField,
  openNextStep,
  pickDateTime,
} from '@/test/browser/tripLogger';
import { getBlock, waterIds } from '@/test/browser/waters';

const isListRequest = (url: URL) => url.pathname === '/trips' || url.pathname === '/spots';

test('trips', async ({ page, signIn, captureScreen }) => {
  await signIn({ email: testLogins.pro });
  await page.goto('/logbook');
  await getBlock(page, 'Totals').waitFor();
  await captureScreen('trips');
  await setOffline(page, true);
  await page.getByText(/^Offline/).waitFor();
  await captureScreen('trips-offline');
});

test('trips of a lapsed angler', async ({ page, signIn, captureScreen }) => {
  await signIn({ email: testLogins.lapsed });
  await page.goto('/logbook');
  await getBlock(page, 'Totals').waitFor();
  await captureScreen('trips-lapsed');
});

for (const view of ['trips', 'spots']) {
  test(`${view} while loading, after a failure and empty`, async ({ page, signIn, captureScreen }) => {
    await signIn({ isPro: true });
    await page.route(isListRequest, () => undefined);
    await page.goto(`/logbook?view=${view}`);
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    await captureScreen(`${view}-loading`);
    await page.route(isListRequest, (route) => route.abort());
    await page.reload();
    await getButton(page, 'Try again').waitFor();
    await captureScreen(`${view}-error`);
    await page.unrouteAll();
    await getButton(page, 'Try again').click();
    await page.getByText(`No ${view} yet`).waitFor();
    await captureScreen(`${view}-empty`);
  });
}

test('trip detail', async ({ page, signIn, captureScreen }) => {
  const account = await signIn({ email: testLogins.pro });
  const trip = (await listTrips(account)).find(({ catches }) => catches.length >= 3);
  await page.goto(`/trips/${trip?.id ?? ''}`);
  await getBlock(page, 'Catches').waitFor();
  await captureScreen('trip');
  await getBlock(page, 'Place').scrollIntoViewIfNeeded();
  await captureScreen('trip-scrolled');
  await getButton(page, 'Delete trip').click();
  await captureScreen('trip-delete');
  await page.goto(`/trips/${randomUUID()}`);
  await getButton(page, 'Open logbook').waitFor();
  await captureScreen('trip-missing');
});

test('a long spot name and a trip without fish', async ({ page, signIn, captureScreen }) => {
  const account = await signIn({ isPro: true });
  const spot = await saveSpot(account, { name: 'Submerged roadbed west of Waterfront Bay' });
  await saveTrip(account, [], { spotId: spot.id });
  await page.goto('/logbook');
  await getBlock(page, 'Totals').waitFor();
  await captureScreen('trips-long-name');
  await page.getByRole('button', { name: /Submerged/ }).click();
  await getBlock(page, 'Catches').waitFor();
  await captureScreen('trip-no-fish');
});

test('spots', async ({ page, signIn, captureScreen }) => {
  await signIn({ email: testLogins.pro });
  await page.goto('/logbook?view=spots');
  const spot = page.getByRole('button', { name: /mph/ }).first();
  await spot.waitFor();
  await captureScreen('spots');
  await spot.click();
  await captureScreen('spot-sheet');
  await getButton(page, 'Delete').click();
  await captureScreen('spot-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Rename').click();
  await captureScreen('spot-rename');
  await page.goto(`/waters/${waterIds.lake}`);
  await getButton(page, 'Save spot').click();
  await captureScreen('spot-save');
});

test('logger, place and time', async ({ page, context, signIn, captureScreen }) => {
  await signIn({ email: testLogins.pro });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 34.5, longitude: -86.17 });
  await page.goto('/trips/new');
  await page.getByText('Your spots').waitFor();
  await captureScreen('logger-place');
  await getButton(page, 'Next').click();
  await captureScreen('logger-place-error');
  await getButton(page, 'All spots').click();
  await captureScreen('logger-spots');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await getButton(page, 'Current location').click();
  await page.getByRole('checkbox').first().click();
  await captureScreen('logger-point');
  await getButton(page, /^Start time/).click();
  await captureScreen('logger-time-picker');
  await getButton(page, 'Done').click();
  await pickDateTime(page, 'End date', formatDate(Date.now() - 3 * DAY_MS, 'America/Chicago', 'iso'));
  await getButton(page, 'Next').click();
  await captureScreen('logger-time-error');
  await getButton(page, 'Close').click();
  await captureScreen('logger-leave');
});

test('logger, conditions and catches', async ({ page, signIn, captureScreen }) => {
  await signIn({ email: testLogins.pro });
  await page.goto(`/trips/new?waterId=${waterIds.reach}`);
  await pickDateTime(page, 'Start date', formatDate(Date.now() - 2 * DAY_MS, 'America/New_York', 'iso'));
  await openNextStep(page, 'Conditions');
  await captureScreen('logger-conditions-past');
  await getButton(page, 'Use conditions at trip time').click();
  await page.getByText(/^Conditions from/).waitFor();
  await captureScreen('logger-conditions-filled');
  await openNextStep(page, 'Catches');
  await captureScreen('logger-catches-empty');
  await getButton(page, 'Add a catch').click();
  await getButton(page, 'More species').click();
  await captureScreen('logger-species');
  await page.getByRole('searchbox').fill('speck');
  await captureScreen('logger-species-search');
  await page.getByRole('dialog').getByText('Crappie', { exact: true }).click();
  await getTextField(page, 'Weight').fill('3 lb 16 oz');
  await getButton(page, 'Save').click();
  await captureScreen('logger-catch-error');
  await getTextField(page, 'Weight').fill('1.85');
  await getTextField(page, 'Bait').fill('Jig');
  await attachPhoto(page);
  await captureScreen('logger-catch-photo');
  await addCatch(page, 'Crappie', '1.10');
  await getTextField(page, 'Length').fill('12.5');
  await captureScreen('logger-catches');
  await page.reload();
  await getButton(page, 'Start over').waitFor();
  await captureScreen('logger-restored');
});

test('a trip logged without signal', async ({ page, signIn, captureScreen }) => {
  const account = await signIn({ isPro: true });
  await saveSpot(account);
  await page.goto('/logbook?view=spots');
  await page.getByRole('button', { name: /North ledge.*mph/ }).click();
  await setOffline(page, true);
  await getButton(page, 'Log trip here').click();
  await openNextStep(page, 'Conditions');
  await getButton(page, 'Auto-fill').click();
  await expect(getTextField(page, 'Air temp')).toHaveValue(/\d/);
  await captureScreen('logger-conditions-offline');
  await openNextStep(page, 'Catches');
  await addCatch(page, 'Largemouth bass', '4.25');
  await attachPhoto(page);
  await getButton(page, 'Save').click();
  const trip = page.getByRole('button', { name: /Waiting to sync/ });
  await trip.waitFor();
  await captureScreen('trips-pending');
  await trip.click();
  await getBlock(page, 'Catches').waitFor();
  await captureScreen('trip-pending');
  await expect(getBlock(page, 'Place').getByRole('img').first()).toBeVisible();
});

test('unknown link', async ({ page, captureScreen }) => {
  await page.goto('/no-such-screen');
  await getButton(page, 'Find a water').waitFor();
  await captureScreen('not-found');
});
