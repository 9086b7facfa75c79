import type { Page } from '@playwright/test';

/** Catalogue ids of waters in the dev seed. */
export const waterIds = {
  lake: 'gnis-1286448',
  ungaugedLake: 'gnis-571641',
  river: 'gnis-597915',
  reach: 'usgs-01646500',
  bay: 'gnis-294169',
};

export const GUNTERSVILLE = { waterId: waterIds.lake, lat: 34.54, lon: -86.12 };

export async function searchWaters(page: Page, text: string): Promise<void> {
  await page.goto('/');
  await page.getByRole('button', { name: 'Search any water' }).click();
  await page.getByRole('searchbox').fill(text);
}

/** Searches for `name` from Home and opens the result with exactly that name. */
export async function openWater(page: Page, name: string): Promise<void> {
  const response = page.waitForResponse((candidate) => candidate.url().includes('/waters?q='));
  await searchWaters(page, name);
  await response;
  await page
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }) })
    .first()
    .click();
  await page.getByRole('heading', { name }).waitFor();
}

export function getBlock(page: Page, name: string) {
  return page.getByRole('region', { name, exact: true });
}
