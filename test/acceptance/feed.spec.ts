import type { Page } from '@playwright/test';

import { expect, setOffline, test } from '@/test/browser/fixtures';
import { createSharingAngler, followAngler } from '@/test/browser/social';
import { getBlock } from '@/test/browser/waters';

const getPost = (page: Page, anglerName: string) => getBlock(page, `Catch by ${anglerName}`);

test('following an angler found by name fills the feed', async ({ page, signIn }) => {
  await createSharingAngler('Marisol Quintero', 'Spotted bass');
  await signIn({ isPro: true });
  await page.goto('/feed');

  await page.getByRole('button', { name: 'Find anglers' }).click();
  await page.getByRole('searchbox').fill('quint');
  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getPost(page, 'Marisol Quintero')).toContainText('Spotted bass');
  await expect(page.getByText('Following 1 angler')).toBeVisible();
});

test.describe('with a followed angler', () => {
  test.beforeEach(async ({ page, signIn }) => {
    await followAngler(await signIn({ isPro: true }), await createSharingAngler('Ledge Runner', 'Walleye'));
    await page.goto('/feed');
    await expect(getPost(page, 'Ledge Runner')).toBeVisible();
  });

  test('a reaction shows before the server answers', async ({ page }) => {
    await page.route('**/reaction', () => undefined);

    await page.getByRole('checkbox', { name: 'Fire, 0' }).click();

    await expect(page.getByRole('checkbox', { name: 'Fire, 1' })).toBeChecked();
  });

  test('a second reaction replaces the first', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Fire, 0' }).click();
    await page.getByRole('checkbox', { name: 'Wow, 0' }).click();

    await expect(page.getByRole('checkbox', { name: 'Wow, 1' })).toBeChecked();
    await expect(page.getByRole('checkbox', { name: 'Fire, 0' })).not.toBeChecked();
  });

  test('a reaction that cannot be sent is taken back with a message', async ({ page }) => {
    await setOffline(page, true);

    await page.getByRole('checkbox', { name: 'Like, 0' }).click();

    await expect(page.getByText('No connection')).toBeVisible();
    await expect(page.getByRole('checkbox', { name: 'Like, 0' })).not.toBeChecked();
  });

  test('blocking the angler empties the feed', async ({ page }) => {
    await page.getByRole('button', { name: /^Options for/ }).click();
    await page.getByRole('button', { name: 'Block this angler' }).click();
    await page.getByRole('button', { name: 'Block', exact: true }).click();

    await expect(page.getByText('No catches yet')).toBeVisible();
  });

  test('a report is confirmed', async ({ page }) => {
    await page.getByRole('button', { name: /^Options for/ }).click();
    await page.getByRole('button', { name: 'Report this catch' }).click();
    await page.getByRole('checkbox', { name: 'Spam' }).click();
    await page.getByRole('button', { name: 'Send report' }).click();

    await expect(page.getByText('Report sent')).toBeVisible();
  });
});
