import type { Page } from '@playwright/test';

import { testLogins } from '@/dev/testLogins';
import { expect, setOffline, test } from '@/test/browser/fixtures';
import { saveTrip } from '@/test/browser/logbookRecords';

const INSIGHTS_PATH = '/logbook?view=insights';

function scrollToRegion(page: Page, name: string) {
  return page.getByRole('region', { name }).evaluate((region) => region.scrollIntoView());
}

test('insights', async ({ page, signIn, captureScreen }) => {
  await signIn({ email: testLogins.pro });
  await page.goto(INSIGHTS_PATH);
  await expect(page.getByText('Your best time')).toBeVisible();
  await captureScreen('insights');

  await scrollToRegion(page, 'Totals');
  await captureScreen('insights-patterns');
  await scrollToRegion(page, 'Catches by species');
  await captureScreen('insights-charts');

  await page.getByRole('button', { name: /^Best moon/ }).click();
  await captureScreen('insights-moon');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Species: All species' }).click();
  await captureScreen('insights-filter');
  await page.getByRole('checkbox', { name: 'Crappie' }).click();
  await expect(page.getByRole('img', { name: /^Catches by species: Crappie \d+$/ })).toBeAttached();
  await setOffline(page, true);
  await captureScreen('insights-offline');
});

test('insights with few trips', async ({ page, signIn, captureScreen }) => {
  const account = await signIn({ isPro: true });
  const species = 'Northern largemouth bass, stocked by the state hatchery 2019';
  const logTrip = () => saveTrip(account, []);
  await Promise.all([logTrip(), logTrip(), logTrip()]);
  await page.goto(INSIGHTS_PATH);
  await expect(page.getByText('Log 5 trips to unlock insights')).toBeVisible();
  await captureScreen('insights-locked');

  await Promise.all([logTrip(), saveTrip(account, [{ species }])]);
  await page.reload();
  await expect(page.getByText('Too early to say')).toBeVisible();
  await captureScreen('insights-sparse');
  await scrollToRegion(page, 'Catches by species');
  await captureScreen('insights-long-name');
});

test('insights while loading and failing', async ({ page, signIn, captureScreen }) => {
  await signIn({ isPro: true });
  // Never answered, so the request times out.
  await page.route('**/insights', () => undefined);
  await page.goto(INSIGHTS_PATH);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen('insights-loading');

  await expect(page.getByText('The server took too long to answer.')).toBeVisible();
  await captureScreen('insights-error');
});
