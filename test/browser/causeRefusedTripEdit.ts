import type { Page } from '@playwright/test';

import { type Account, expect, setOffline } from './fixtures';
import { saveSpot, saveTrip } from './logbookRecords';
import { getButton, saveLogger } from './tripLogger';

/** Edits a catch offline while another phone deletes its trip, and leaves `page` on the sync screen. */
export async function causeRefusedTripEdit(page: Page, account: Account) {
  const spot = await saveSpot(account);
  const trip = await saveTrip(account, [4.25], { spotId: spot.id });
  await page.goto(`/trips/${trip.id}`);
  await getButton(page, 'Add or edit catches').click();
  await page.getByRole('button', { name: /Largemouth bass/ }).click();
  await setOffline(page, true);
  await page.getByRole('textbox', { name: 'Weight' }).fill('5.5');
  await saveLogger(page);
  await account.api.DELETE('/trips/{id}', { params: { path: { id: trip.id } } });
  await setOffline(page, false);

  await page.goto('/logbook');
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('This trip was deleted on another device after you changed it.')).toBeVisible();
}
