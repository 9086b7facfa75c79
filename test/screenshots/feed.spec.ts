import { randomUUID } from 'node:crypto';

import { testLogins } from '@/dev/testLogins';
import { expect, setOffline, test } from '@/test/browser/fixtures';
import { createSharingAngler, followAngler, GUNTERSVILLE } from '@/test/browser/social';

test('feed and moderation', async ({ page, signIn, captureScreen }) => {
  await signIn({ email: testLogins.pro });
  await page.goto('/feed');
  await page.getByRole('checkbox', { name: /^Fire/ }).first().click();
  await captureScreen('feed');

  await page
    .getByRole('button', { name: /^Options for/ })
    .first()
    .click();
  await captureScreen('feed-options');
  await page.getByRole('button', { name: 'Report this catch' }).click();
  await page.getByRole('checkbox', { name: 'Spam' }).click();
  await captureScreen('feed-report');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog', { name: 'Report this catch' })).toBeHidden();

  await setOffline(page, true);
  await captureScreen('feed-offline');
});

test('feed while loading and failing', async ({ page, signIn, captureScreen }) => {
  await signIn({ isPro: true });
  await page.route('**/feed', (route) => route.request().isNavigationRequest() && route.continue());
  await page.goto('/feed');
  await expect(page.getByText('Following 0 anglers')).toBeVisible();
  await captureScreen('feed-loading');

  await expect(page.getByText(/retry|try again/i).first()).toBeVisible();
  await captureScreen('feed-error');
});

test('empty feed with suggestions', async ({ page, signIn, captureScreen }) => {
  const { api } = await signIn({ isPro: true });
  const spot = {
    ...GUNTERSVILLE,
    id: randomUUID(),
    name: 'North ledge',
    updatedAt: new Date().toISOString(),
  };
  await api.POST('/spots', { body: spot });
  await page.goto('/feed');
  await expect(page.getByText('On your waters')).toBeVisible();
  await captureScreen('feed-empty');
});

test('angler lists', async ({ page, signIn, captureScreen }) => {
  await signIn({ email: testLogins.pro });
  await page.goto('/anglers');
  await page.getByRole('tab', { name: 'Following' }).click();
  await expect(page.getByRole('button', { name: 'Unfollow' }).first()).toBeVisible();
  await captureScreen('anglers-following');

  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText('No anglers match')).toBeVisible();
  await captureScreen('anglers-no-match');
});

test('angler page and block', async ({ page, signIn, captureScreen }) => {
  const angler = await createSharingAngler('Bartholomew Featherstonehaugh', 'Largemouth bass');
  await followAngler(await signIn({ isPro: true }), angler);
  await page.goto(`/anglers/${angler.user.id}`);
  await expect(page.getByText('Largemouth bass')).toBeVisible();
  await captureScreen('angler');

  await page.getByRole('button', { name: 'Report or block' }).click();
  await page.getByRole('button', { name: 'Block this angler' }).click();
  await captureScreen('angler-block');

  await page.goto(`/anglers/${randomUUID()}`);
  await expect(page.getByText("This angler isn't available")).toBeVisible();
  await captureScreen('angler-unavailable');
});
