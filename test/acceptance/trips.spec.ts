import type { Locator } from '@playwright/test';

import { DAY_MS, formatDate } from '@/domain/time';
import { expect, setOffline, test, unwrapResponse } from '@/test/browser/fixtures';
import { listTrips, saveSpot, saveTrip } from '@/test/browser/logbookRecords';
import {
  addCatch,
  attachPhoto,
  chooseWater,
  getButton,
  getTextField,
  openCatchesStep,
  openNextStep,
  pickDateTime,
} from '@/test/browser/tripLogger';
import { getBlock, waterIds } from '@/test/browser/waters';

/** Returns the number that precedes `unit` in `block`, as it would be typed. */
async function readFigure(block: Locator, unit: string): Promise<string> {
  const pattern = new RegExp(String.raw`(-?[\d,.]+)\s+${unit}`);
  await expect(block).toContainText(pattern, { useInnerText: true });
  return String(Number(pattern.exec(await block.innerText())?.[1]?.replaceAll(',', '')));
}

test('4. Auto-fill: the fields equal the values on Conditions', async ({ page, signIn }) => {
  await signIn({ isPro: true });
  await page.goto(`/waters/${waterIds.reach}`);
  const [water, weather] = [getBlock(page, 'Water'), getBlock(page, 'Weather')];
  const expectedValues = {
    Level: await readFigure(water, 'ft'),
    Flow: await readFigure(water, 'cfs'),
    'Water temp': await readFigure(water, '°F'),
    'Air temp': await readFigure(weather, '°F'),
    Wind: await readFigure(weather, 'mph'),
    Pressure: await readFigure(weather, 'hPa'),
  };

  await getButton(page, 'Log trip here').click();
  await openNextStep(page, 'Conditions');
  await getButton(page, 'Auto-fill').click();

  for (const [label, expected] of Object.entries(expectedValues)) {
    await expect(getTextField(page, label)).toHaveValue(expected);
  }
});

test('5. Empty trips: the first trip replaces the empty state', async ({ page, signIn }) => {
  const account = await signIn({ isPro: true });
  await page.goto('/logbook');
  await expect(page.getByText('No trips yet, log your first')).toBeVisible();

  await getButton(page, 'Log your first trip').click();
  await chooseWater(page, 'Guntersville Lake');
  await openCatchesStep(page);
  await addCatch(page, 'Largemouth bass', '4.25');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: /Guntersville Lake.*Best 4\.25 lb/ })).toHaveCount(1);
  await expect(page.getByText('No trips yet, log your first')).toHaveCount(0);
  await expect.poll(() => listTrips(account)).toHaveLength(1);
});

test('6. Delete trip: its catches go and the analytics counts drop', async ({ page, signIn }) => {
  const account = await signIn({ isPro: true });
  for (let index = 0; index < 5; index++) await saveTrip(account, [2]);
  const trip = await saveTrip(account, [3, 7.5]);
  await page.goto('/logbook?view=insights');
  await expect(getBlock(page, 'Totals')).toContainText(/6Trips.*7Fish/);

  await page.getByRole('tab', { name: 'Trips' }).click();
  await page.getByRole('button', { name: /Best 7\.50 lb/ }).click();
  await getButton(page, 'Delete trip').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('button', { name: /Guntersville Lake/ })).toHaveCount(5);
  await page.getByRole('tab', { name: 'Insights' }).click();
  await expect(getBlock(page, 'Totals')).toContainText(/5Trips.*5Fish/);
  await expect(account.api.GET('/trips/{id}', { params: { path: { id: trip.id } } })).rejects.toThrow();
});

test('a draft with a photo survives a restart and is saved whole', async ({ page, signIn }) => {
  const account = await signIn({ isPro: true });
  await page.goto(`/trips/new?waterId=${waterIds.lake}`);
  await openCatchesStep(page);
  await addCatch(page, 'Largemouth bass', '3 lb 8 oz');
  await attachPhoto(page);

  await page.reload();
  await getButton(page, 'Save').click();

  const expectedCatch = { weightLb: 3.5, photoUrl: expect.stringContaining('/media/') };
  await expect.poll(() => listTrips(account)).toMatchObject([{ catches: [expectedCatch] }]);
});

test('an older trip is filled with the conditions at its own time', async ({ page, signIn }) => {
  const account = await signIn({ isPro: true });
  await page.goto(`/trips/new?waterId=${waterIds.reach}`);
  await pickDateTime(page, 'Start date', formatDate(Date.now() - 3 * DAY_MS, 'America/New_York', 'iso'));
  await openNextStep(page, 'Conditions');

  await getButton(page, 'Use conditions at trip time').click();
  await expect(getTextField(page, 'Flow')).toHaveValue(/\d/);
  await openNextStep(page, 'Catches');
  await getButton(page, 'Save').click();

  await expect.poll(() => listTrips(account)).toHaveLength(1);
  const [trip] = await listTrips(account);
  expect(trip?.conditions?.observedAt).toBe(trip?.start);
});

test('Auto-fill works without signal from the conditions seen earlier', async ({ page, signIn }) => {
  await signIn({ isPro: true });
  await page.goto(`/waters/${waterIds.lake}`);
  const expectedAirTemperature = await readFigure(getBlock(page, 'Weather'), '°F');
  await setOffline(page, true);

  await getButton(page, 'Log trip here').click();
  await openNextStep(page, 'Conditions');
  await getButton(page, 'Auto-fill').click();

  await expect(getTextField(page, 'Air temp')).toHaveValue(expectedAirTemperature);
});

test('a catch after the end extends the trip on request', async ({ page, signIn }) => {
  const account = await signIn({ isPro: true });
  const trip = await saveTrip(account, [2], { start: '2026-05-05T11:00:00Z', end: '2026-05-05T14:00:00Z' });
  await page.goto(`/trips/new?tripId=${trip.id}&step=catches`);
  await addCatch(page, 'Largemouth bass', '5');
  await pickDateTime(page, 'Time', '11:30');

  await getButton(page, 'Extend the trip to 11:30 AM').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => Date.parse((await listTrips(account))[0]?.end ?? ''))
    .toBe(Date.parse('2026-05-05T16:30:00Z'));
});

test('a point picked on the map becomes the place of the trip', async ({ page, signIn }) => {
  await signIn({ isPro: true });
  await page.goto('/trips/new');

  await getButton(page, 'Pick on the map').click();
  await getButton(page, 'Use this point').click();

  await expect(getBlock(page, 'Place')).toContainText(/\d° N, [\d.]+° W/);
});

test('starting over empties the form', async ({ page, signIn }) => {
  await signIn({ isPro: true });
  await page.goto('/trips/new');
  await chooseWater(page, 'Guntersville Lake');
  await openNextStep(page, 'Conditions');
  await page.reload();

  await getButton(page, 'Start over').click();
  await getButton(page, 'Discard draft').click();

  await expect(getButton(page, 'Search for a water')).toBeVisible();
});

test('a removed catch leaves the others as they were', async ({ page, signIn }) => {
  const account = await signIn({ isPro: true });
  const trip = await saveTrip(account, [2, 3, 4]);
  await page.goto(`/trips/new?tripId=${trip.id}&step=catches`);

  await page.getByRole('button', { name: /3\.00/ }).click();
  await getButton(page, 'Remove catch').click();
  await getButton(page, 'Remove').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, 'Save').click();

  const listWeights = async () =>
    (await listTrips(account))[0]?.catches.map(({ weightLb }) => weightLb).sort();
  await expect.poll(listWeights).toEqual([2, 4]);
});

test('an edited weight shows on the trip and reaches the server', async ({ page, signIn }) => {
  const account = await signIn({ isPro: true });
  const trip = await saveTrip(account, [2]);
  await page.goto(`/trips/${trip.id}`);

  await getButton(page, 'Add or edit catches').click();
  await page.getByRole('button', { name: /Largemouth bass/ }).click();
  await getTextField(page, 'Weight').fill('2,75');
  await getButton(page, 'Save').click();

  await expect(getBlock(page, 'Catches')).toContainText('2.75');
  await expect.poll(() => listTrips(account)).toMatchObject([{ catches: [{ weightLb: 2.75 }] }]);
});

test('a spot saved from Conditions is listed with live weather', async ({ page, signIn }) => {
  const account = await signIn({ isPro: true });
  await page.goto(`/waters/${waterIds.lake}`);

  await getButton(page, 'Save spot').click();
  await getTextField(page, 'Spot name').fill('Grass line');
  await getButton(page, 'Save').click();
  await expect
    .poll(() => unwrapResponse(account.api.GET('/spots')))
    .toMatchObject({ spots: [{ name: 'Grass line' }] });
  await page.goto('/logbook?view=spots');

  await expect(page.getByRole('button', { name: /Grass line/ })).toContainText(/\d°F/);
});

test('two spots saved in turn are both kept', async ({ page, signIn }) => {
  const account = await signIn({ isPro: true });
  await page.goto(`/waters/${waterIds.lake}`);

  for (const name of ['Dock', 'Hump']) {
    await getButton(page, 'Save spot').click();
    await getTextField(page, 'Spot name').fill(name);
    await getButton(page, 'Save').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await expect
    .poll(() => unwrapResponse(account.api.GET('/spots')))
    .toMatchObject({ spots: [{ name: 'Dock' }, { name: 'Hump' }] });
});

test('deleting a spot keeps its trips', async ({ page, signIn }) => {
  const account = await signIn({ isPro: true });
  const spot = await saveSpot(account);
  await saveTrip(account, [2], { spotId: spot.id });
  await page.goto('/logbook?view=spots');

  await page.getByRole('button', { name: /North ledge/ }).click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete spot').click();
  await expect(page.getByText('No spots yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Trips' }).click();

  await expect(page.getByRole('button', { name: /Guntersville Lake/ })).toHaveCount(1);
});
