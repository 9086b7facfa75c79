import { expect, setOffline, test } from '@/test/browser/fixtures';
import { getBlock, openWater, waterIds } from '@/test/browser/waters';

test('1. Guest search: a lake shows its conditions without a sign-in prompt', async ({ page }) => {
  await openWater(page, 'Guntersville Lake');

  await expect(getBlock(page, 'Water')).toContainText(/\d\sft/);
  await expect(getBlock(page, 'Weather')).toContainText(/\d\s°F/);
  await expect(getBlock(page, 'Fish activity now')).toContainText(/Poor|Fair|Good|Excellent/);
  await expect(getBlock(page, 'Moon and solunar')).toContainText(/\d% lit/);
  await expect(getBlock(page, 'Moon and solunar').getByRole('listitem')).toHaveCount(4);
  await expect(getBlock(page, 'Best windows').getByRole('img')).toBeVisible();
  await expect(page.getByText(/sign in/i).filter({ visible: true })).toHaveCount(0);
});

test('2. Missing gauge: the water block says so and the others load', async ({ page }) => {
  await openWater(page, 'Moosehead Lake');

  await expect(getBlock(page, 'Water')).toContainText('No gauge nearby');
  await expect(getBlock(page, 'Weather')).toContainText(/\d\s°F/);
  await expect(getBlock(page, 'Moon and solunar')).toBeVisible();
  await expect(getBlock(page, 'Best windows')).toBeVisible();
});

test('3. Tides by place type: none for a lake, the next highs and lows for a bay', async ({ page }) => {
  await openWater(page, 'Guntersville Lake');
  await expect(getBlock(page, 'Water')).toContainText(/\d\sft/);
  await expect(getBlock(page, 'Tides')).toHaveCount(0);

  await openWater(page, 'Tampa Bay');
  const tides = getBlock(page, 'Tides').getByRole('listitem');
  await expect(tides).toHaveCount(4);
  await expect(tides.filter({ hasText: 'High' })).toHaveCount(2);
  await expect(tides.filter({ hasText: 'Low' })).toHaveCount(2);
});

test('a long river leads to the gauge of a reach', async ({ page }) => {
  await page.goto(`/waters/${waterIds.river}`);
  await page.getByRole('button', { name: /gauged reach/ }).click();
  await page.getByRole('button', { name: /^Near Little Falls/ }).click();

  await expect(page.getByRole('heading', { name: 'Potomac River near Little Falls' })).toBeVisible();
  await expect(getBlock(page, 'Water')).toContainText(/\d\scfs/);
});

test('saved conditions draw while no request has returned', async ({ page }) => {
  await page.goto(`/waters/${waterIds.lake}`);
  await expect(getBlock(page, 'Water')).toContainText(/\d\sft/);
  await expect(getBlock(page, 'Weather')).toContainText(/\d\s°F/);

  await page.route(
    (url) => url.pathname.startsWith('/waters/'),
    (route) => (route.request().isNavigationRequest() ? route.continue() : undefined),
  );
  await page.reload();

  await expect(getBlock(page, 'Water')).toContainText(/\d\sft/);
  await expect(getBlock(page, 'Weather')).toContainText(/\d\s°F/);
});

test('a recent water opens offline with the age of its conditions', async ({ page }) => {
  await openWater(page, 'Guntersville Lake');
  await expect(getBlock(page, 'Water')).toContainText(/\d\sft/);
  await page.goto('/');
  await page.getByRole('heading', { name: 'Recent' }).waitFor();

  await setOffline(page, true);
  await page.getByRole('button', { name: /^Guntersville Lake/ }).click();

  await expect(page.getByText(/^Offline\. Showing conditions from/)).toBeVisible();
  await expect(getBlock(page, 'Water')).toContainText(/\d\sft/);
});
