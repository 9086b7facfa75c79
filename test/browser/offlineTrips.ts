import type { Page } from '@playwright/test';

import type { Trip } from '@/services/api/schema';
import { createTripChange, toTripInput } from '@/services/logbook/tripChanges';
import { createCatch, createSpot, createTrip } from '@/test/logbookRecords';

import { type Account, expect, setOffline, unwrapResponse } from './fixtures';

export function postTrip({ api }: Account, trip: Trip) {
  return unwrapResponse(api.POST('/trips', { body: toTripInput(createTripChange(trip)) }));
}

export function postSpot({ api }: Account, name: string) {
  return unwrapResponse(api.POST('/spots', { body: createSpot({ name }) }));
}

export async function listTrips({ api }: Account) {
  return (await unwrapResponse(api.GET('/trips'))).trips;
}

/** Goes from the logger's first step to its catches. */
export async function openCatchesStep(page: Page) {
  await page.getByRole('button', { name: 'Next' }).click();
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await page.getByRole('button', { name: 'Next' }).click();
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeVisible();
}

export async function saveLogger(page: Page) {
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}

/** Edits a catch offline while another phone deletes its trip, and leaves `page` on the sync screen. */
export async function causeRefusedTripEdit(page: Page, account: Account) {
  const spot = await postSpot(account, 'North ledge');
  const trip = await postTrip(account, createTrip({ spotId: spot.id, catches: [createCatch()] }));
  await page.goto('/logbook');
  await page.getByRole('button', { name: /North ledge/ }).click();
  await page.getByRole('button', { name: /^Edit/ }).click();
  await openCatchesStep(page);

  await setOffline(page, true);
  await page.getByRole('button', { name: /Largemouth bass/ }).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('5.5');
  await saveLogger(page);
  await account.api.DELETE('/trips/{id}', { params: { path: { id: trip.id } } });
  await setOffline(page, false);

  await page.goto('/logbook');
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('This trip was deleted on another device after you changed it.')).toBeVisible();
}
