import { expect, type Page } from '@playwright/test';

/** Opens the dev control, presses one of its tabs or buttons, and closes it. */
export async function pressDevControl(page: Page, label: string): Promise<void> {
  await page.getByRole('button', { name: 'Sample data' }).click();
  const sheet = page.getByRole('dialog', { name: 'Sample data' });
  await sheet.getByText(label, { exact: true }).click();
  await sheet.getByRole('button', { name: 'Close' }).click();
  await expect(sheet).toBeHidden();
}
