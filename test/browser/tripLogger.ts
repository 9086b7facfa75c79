import type { Page } from '@playwright/test';

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const getTextField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Sets a `DateTimeField` to "05:40" or "2027-05-01". */
export async function pickDateTime(page: Page, label: string, value: string): Promise<void> {
  await getButton(page, new RegExp(`^${label},`)).click();
  await page.getByLabel('Picker').fill(value);
  await getButton(page, 'Done').click();
  await page.getByRole('dialog', { name: label }).waitFor({ state: 'hidden' });
}

export async function chooseWater(page: Page, name: string): Promise<void> {
  await getButton(page, 'Search for a water').click();
  await page.getByRole('searchbox', { name: 'Search any water' }).fill(name);
  await page.getByRole('dialog').getByText(name, { exact: true }).first().click();
  await page.getByRole('region', { name: 'Place' }).waitFor();
}

export async function openNextStep(page: Page, title: 'Conditions' | 'Catches'): Promise<void> {
  await getButton(page, 'Next').click();
  await page.getByRole('progressbar', { name: title }).waitFor();
}

export async function openCatchesStep(page: Page): Promise<void> {
  await openNextStep(page, 'Conditions');
  await openNextStep(page, 'Catches');
}

export async function saveLogger(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  await getButton(page, 'Save').waitFor({ state: 'hidden' });
}

/** Adds a catch of a species that is offered as a chip. */
export async function addCatch(page: Page, species: string, weight: string): Promise<void> {
  await getButton(page, /^Add (a|another) catch$/).click();
  await page.getByRole('checkbox', { name: species }).click();
  await getTextField(page, 'Weight').fill(weight);
}

export async function attachPhoto(page: Page): Promise<void> {
  await getButton(page, 'Add photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles('assets/icon.png');
  await getButton(page, 'Change photo').waitFor();
}
