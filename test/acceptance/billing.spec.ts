import { expect, test, unwrapResponse } from '@/test/browser/fixtures';
import { pressDevControl } from '@/test/browser/pressDevControl';

test('Buying Pro opens the screen that asked for it', async ({ page, signIn }) => {
  const { api } = await signIn();
  await page.goto('/logbook');

  await page.getByRole('button', { name: 'Start Pro · $29.99 a year' }).click();

  await expect(page.getByText(/No trips yet/)).toBeVisible();
  expect((await unwrapResponse(api.GET('/me'))).isPro).toBe(true);
});

test('A bought subscription lapses, and is restored after renewal elsewhere', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/logbook');
  await page.getByRole('button', { name: /Start Pro/ }).click();
  await expect(page.getByText(/No trips yet/)).toBeVisible();

  await pressDevControl(page, 'End Pro now');
  await expect(page.getByText(/Your Pro has ended/)).toBeVisible();

  await pressDevControl(page, 'Buy elsewhere');
  await page.getByRole('button', { name: 'Renew', exact: true }).click();
  await page.getByRole('button', { name: 'Restore purchase' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText(/No trips yet/)).toBeVisible();
  await expect(page.getByText(/Your Pro has ended/)).toBeHidden();
});

test('A pending payment grants no Pro', async ({ page, signIn }) => {
  const { api } = await signIn();
  await page.goto('/upgrade');
  await pressDevControl(page, 'Pending');

  await page.getByRole('button', { name: /Start Pro/ }).click();

  await expect(page.getByText(/waiting for approval/)).toBeVisible();
  expect((await unwrapResponse(api.GET('/me'))).isPro).toBe(false);
});
