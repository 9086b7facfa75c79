import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { testLogins } from '@/dev/testLogins';
import { uploadPhoto } from '@/services/media/uploadPhoto';
import { createAccount, expect, setOffline, test } from '@/test/browser/fixtures';
import { saveSpot, saveTrip } from '@/test/browser/logbookRecords';
import { createSharingAngler, followAngler } from '@/test/browser/social';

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
  await saveSpot(await signIn({ isPro: true }));
  await page.goto('/feed');
  await expect(page.getByText('On your waters')).toBeVisible();
  await captureScreen('feed-empty');
});

test('a post with a photo', async ({ page, signIn, captureScreen }) => {
  const angler = await createAccount({ isPro: true });
  const file = new Blob([await readFile('assets/icon.png')]);
  const photo = await uploadPhoto(angler.api, { id: randomUUID(), file });
  await saveTrip(angler, [{ photoId: photo.id, lengthIn: 20.5, isPublic: true }]);
  await followAngler(await signIn({ isPro: true }), angler);
  await page.goto('/feed');
  await expect(page.getByRole('img', { name: /^Photo of/ })).toBeVisible();
  await captureScreen('feed-photo');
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
  await expect(page.getByRole('region', { name: /^Catch by/ })).toBeVisible();
  await captureScreen('angler');

  await page.getByRole('button', { name: 'Report or block' }).click();
  await page.getByRole('button', { name: 'Block this angler' }).click();
  await captureScreen('angler-block');

  await page.goto(`/anglers/${randomUUID()}`);
  await expect(page.getByText("This angler isn't available")).toBeVisible();
  await captureScreen('angler-unavailable');
});
