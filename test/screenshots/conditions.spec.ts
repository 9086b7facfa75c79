import type { Page } from '@playwright/test';

import { testLogins } from '@/dev/testLogins';
import type { Conditions, ConditionsBlock } from '@/services/api/schema';
import { expect, setOffline, test } from '@/test/browser/fixtures';
import { getBlock, searchWaters, waterIds } from '@/test/browser/waters';
import {
  createConditions,
  createWaterConditions,
  createWeather,
  createWeatherAlert,
  getTimeFromNow,
} from '@/test/fixtures/conditionsFixtures';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

const matchBlock = (block: ConditionsBlock) => (url: URL) => url.searchParams.get('block') === block;

async function replaceBlock(page: Page, block: ConditionsBlock, conditions: Partial<Conditions>) {
  await page.route(matchBlock(block), (route) =>
    route.fulfill({ headers: CORS_HEADERS, json: createConditions(conditions) }),
  );
}

async function waitUntilLoaded(page: Page) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

async function showConditions(page: Page, waterId: string) {
  await page.goto(`/waters/${waterId}`);
  await getBlock(page, 'Best windows').waitFor();
  await waitUntilLoaded(page);
}

async function scrollToBlock(page: Page, name: string) {
  await getBlock(page, name).evaluate((block) => block.scrollIntoView());
}

test('home of a new guest', async ({ page, captureScreen }) => {
  await page.goto('/');
  await expect(page.getByText(/^(Poor|Fair|Good|Excellent)$/)).toHaveCount(5);
  await captureScreen('home-guest');
  await setOffline(page, true);
  await page.getByText(/^Offline/).waitFor();
  await captureScreen('home-offline');
});

test('home of a Pro angler', async ({ page, signIn, captureScreen }) => {
  await signIn({ email: testLogins.pro });
  for (const waterId of [waterIds.reach, waterIds.lake, waterIds.bay]) await showConditions(page, waterId);
  await page.goto('/');
  await expect(page.getByText(/^(Poor|Fair|Good|Excellent)$/)).toHaveCount(3);
  await captureScreen('home');
});

test('search', async ({ page, captureScreen }) => {
  await searchWaters(page, '');
  await waitUntilLoaded(page);
  await captureScreen('search-suggestions');

  await page.getByRole('searchbox').fill('lake f');
  await page.getByRole('button', { name: /^Lake Fork Reservoir/ }).waitFor();
  await captureScreen('search-results');

  await page.getByRole('searchbox').fill('loch lomond scotland');
  await page.getByText('No US waters match').waitFor();
  await captureScreen('search-empty');

  await setOffline(page, true);
  await page.getByRole('searchbox').fill('okeechobee');
  await page.getByText("You're offline").waitFor();
  await captureScreen('search-offline');
});

test('near me', async ({ page, context, captureScreen }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 34.36, longitude: -86.29 });
  await page.goto('/search?near=me');
  await page.getByRole('heading', { name: 'Near you' }).waitFor();
  await captureScreen('search-nearby');
});

test('near me without permission', async ({ page, context, captureScreen }) => {
  await context.grantPermissions([]);
  await page.goto('/search?near=me');
  await page.getByText('Location is off').waitFor();
  await captureScreen('search-location-denied');
});

test('a lake', async ({ page, signIn, captureScreen }) => {
  await signIn({ email: testLogins.pro });
  await showConditions(page, waterIds.lake);
  await captureScreen('conditions-lake');
  await scrollToBlock(page, 'Moon and solunar');
  await captureScreen('conditions-lake-water');
  await scrollToBlock(page, 'Community species');
  await captureScreen('conditions-lake-community');

  await getBlock(page, 'Fish activity now').getByRole('button').click();
  await page.getByText('Starting score').waitFor();
  await captureScreen('conditions-score');
});

test('a bay', async ({ page, captureScreen }) => {
  await showConditions(page, waterIds.bay);
  await scrollToBlock(page, 'Water');
  await captureScreen('conditions-bay-tides');
});

test('a river', async ({ page, captureScreen }) => {
  await showConditions(page, waterIds.river);
  await captureScreen('conditions-river');
  await page.getByRole('button', { name: /gauged reach/ }).click();
  await page.getByText('Upstream to downstream').waitFor();
  await captureScreen('conditions-reaches');
});

test('a lake without a gauge', async ({ page, captureScreen }) => {
  await showConditions(page, waterIds.ungaugedLake);
  await scrollToBlock(page, 'Water');
  await captureScreen('conditions-no-gauge');
});

test('a weather alert', async ({ page, captureScreen }) => {
  await replaceBlock(page, 'weather', {
    weather: createWeather({ windMph: 24, pressureTrend: 'rising', alerts: [createWeatherAlert()] }),
  });
  await showConditions(page, waterIds.lake);
  await captureScreen('conditions-alert');
  await page.getByRole('button', { name: 'Details' }).click();
  await page.getByText('Issued by').waitFor();
  await captureScreen('conditions-alert-details');
});

test('a stale gauge after a provider failure', async ({ page, captureScreen }) => {
  await replaceBlock(page, 'water', {
    water: createWaterConditions({
      isFallback: true,
      fetchedAt: getTimeFromNow(-3),
      readingAt: getTimeFromNow(-3.2),
      flowCfs: null,
    }),
  });
  await showConditions(page, waterIds.lake);
  await scrollToBlock(page, 'Water');
  await captureScreen('conditions-stale');
});

test('loading', async ({ page, captureScreen }) => {
  await page.route(matchBlock('weather'), () => undefined);
  await page.goto(`/waters/${waterIds.lake}`);
  await getBlock(page, 'Best windows').waitFor();
  await captureScreen('conditions-loading');
});

test('a failed block', async ({ page, captureScreen }) => {
  await page.route(matchBlock('weather'), (route) => route.abort());
  await showConditions(page, waterIds.lake);
  await captureScreen('conditions-unavailable');
});

test('offline', async ({ page, captureScreen }) => {
  await replaceBlock(page, 'weather', { weather: createWeather({ fetchedAt: getTimeFromNow(-3.2) }) });
  await showConditions(page, waterIds.lake);
  await setOffline(page, true);
  await page.getByText(/^Offline\. Showing/).waitFor();
  await captureScreen('conditions-offline');
});

test('an unknown water', async ({ page, captureScreen }) => {
  await page.goto('/waters/gnis-0');
  await page.getByText("We can't find that water").waitFor();
  await captureScreen('conditions-not-found');
});
