import { causeRefusedTripEdit } from '@/test/browser/causeRefusedTripEdit';
import { expect, setOffline, test } from '@/test/browser/fixtures';
import { openCatchesStep, saveLogger } from '@/test/browser/tripLogger';

test('sync screen', async ({ page, signIn, captureScreen }) => {
  const account = await signIn({ isPro: true });
  await page.goto('/sync');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await captureScreen('sync-empty');

  await causeRefusedTripEdit(page, account);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Log a trip' }).click();
  await page.getByRole('button', { name: /North ledge/ }).click();
  await setOffline(page, true);
  await openCatchesStep(page);
  await saveLogger(page);
  await expect(page.getByText('Trip saved')).not.toBeInViewport();
  await captureScreen('trips-unsynced');

  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreen('sync');

  await page.getByRole('button', { name: 'Discard North ledge' }).first().click();
  await captureScreen('sync-discard');
});
