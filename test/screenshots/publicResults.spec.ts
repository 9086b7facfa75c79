import type { ApiClient } from '@/services/api/client';
import { apiUrl } from '@/test/browser/environment';
import { expect, test, unwrapResponse } from '@/test/browser/fixtures';

const TV_VIEWPORT = { width: 1920, height: 1080 };

async function getSampleLinks(api: ApiClient) {
  const [{ tournaments }, { series }] = await Promise.all([
    unwrapResponse(api.GET('/tournaments', { params: { query: { q: 'Guntersville Open' } } })),
    unwrapResponse(api.GET('/series', { params: { query: { q: 'Piney Woods' } } })),
  ]);
  if (!tournaments[0] || !series[0]) throw new Error('The sample tournament or series is missing.');
  return { scoreboard: tournaments[0].shareUrl, standings: series[0].shareUrl };
}

for (const pageName of ['scoreboard', 'standings'] as const) {
  test(`public ${pageName} on a phone, a TV and paper`, async ({ page, api, captureScreen }) => {
    const url = (await getSampleLinks(api))[pageName];
    await page.goto(url);
    await captureScreen(`public-${pageName}`);

    await page.setViewportSize(TV_VIEWPORT);
    await page.getByRole('link', { name: 'TV view' }).click();
    await expect(page.getByRole('link', { name: 'Download CSV' })).toBeHidden();
    await page.screenshot({ path: `screenshots/public-${pageName}-tv.png` });

    await page.goto(url);
    await page.pdf({ path: `screenshots/public-${pageName}.pdf`, format: 'Letter' });
  });
}

test('public scoreboard says when it is not live, until it reconnects', async ({
  page,
  api,
  captureScreen,
}) => {
  let isSocketReachable = false;
  await page.routeWebSocket('**/realtime', async (socket) => {
    if (isSocketReachable) socket.connectToServer();
    else await socket.close();
  });
  await page.goto((await getSampleLinks(api)).scoreboard);
  await expect(page.getByText('Not live')).toBeVisible();
  await captureScreen('public-scoreboard-disconnected');

  isSocketReachable = true;

  await expect(page.getByText('Not live')).toBeHidden({ timeout: 30_000 });
});

test('public page of an incomplete link', async ({ page, captureScreen }) => {
  await page.goto(`${apiUrl}/scoreboards/3844d610`);
  await captureScreen('public-unavailable');
});
