import type { Page } from '@playwright/test';

import { expect, test, unwrapResponse } from '@/test/browser/fixtures';

async function openGuntersville(page: Page) {
  await page.goto('/map');
  await page.getByRole('button', { name: 'Go to a water' }).click();
  await page.getByRole('searchbox', { name: 'Search any water' }).fill('lake guntersville');
  await page.getByRole('button', { name: /^Guntersville Lake/ }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Ramp: South Sauty Creek' })).toBeVisible();
}

test('Map: a long press saves a spot whose pin shows the weather', async ({ page, signIn }) => {
  const me = await signIn({ isPro: true });
  await openGuntersville(page);

  await page.mouse.click(60, 200, { delay: 900 });
  const sheet = page.getByRole('dialog', { name: 'Save spot' });
  await sheet.getByRole('textbox').fill('Grass line');
  await sheet.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(sheet).toBeHidden();
  await page.getByRole('button', { name: 'Spot: Grass line' }).click();

  await expect(page.getByRole('dialog', { name: 'Grass line' }).getByText('mph')).toBeVisible();
  await expect
    .poll(async () => (await unwrapResponse(me.api.GET('/spots'))).spots)
    .toMatchObject([{ name: 'Grass line', lat: expect.closeTo(34.65, 1), lon: expect.closeTo(-86.21, 1) }]);
});

test('Map: the view and the toggles survive a restart', async ({ page, signIn }) => {
  await signIn({ isPro: true });
  await openGuntersville(page);
  await page.getByRole('checkbox', { name: 'Temps' }).click();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Ramp: South Sauty Creek' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Temps' })).not.toBeChecked();
});
