import type { Page } from '@playwright/test';

import {
  createAccount,
  expect,
  setOffline,
  test,
  unwrapResponse,
  type Account,
} from '@/test/browser/fixtures';
import {
  addTeams,
  closeSheet,
  createDraft,
  createTournament,
  getButton,
  getRankRow,
  GUNTERSVILLE_ID,
  openTeam,
  typeWeight,
  weighFish,
} from '@/test/browser/tournaments';

/** Opens the keypad of Reel Deal, the only team of a new live event. */
async function openKeypad(page: Page, host: Account, weightsLb: number[] = []) {
  const tournament = await createTournament(host);
  await addTeams(host, tournament, { 'Reel Deal': weightsLb });
  await page.goto(`/tournaments/${tournament.id}/weigh-in`);
  await openTeam(page, 'Reel Deal');
  return tournament;
}

test('7. Points: 12.4, 10.1 and 9.8 lb with the big fish score 151, 149 and 153', async ({
  page,
  signIn,
}) => {
  const host = await signIn();
  const tournament = await createTournament(host);
  await addTeams(host, tournament, { 'Reel Deal': [], 'Ledge Runners': [], 'Grass Rats': [] });
  await page.goto(`/tournaments/${tournament.id}`);

  await getButton(page, 'Enter weights').click();
  await openTeam(page, 'Reel Deal');
  await weighFish(page, '12.4');
  await getButton(page, 'Next team').click();
  await weighFish(page, '10.1');
  await getButton(page, 'Next team').click();
  await page.getByRole('checkbox', { name: 'Big fish' }).click();
  await weighFish(page, '9.8');
  await closeSheet(page);
  await getButton(page, 'Back').click();

  await expect(getRankRow(page, '1st, Reel Deal, 12.40 lb, 151 points')).toBeVisible();
  await expect(getRankRow(page, '2nd, Ledge Runners, 10.10 lb, 149 points')).toBeVisible();
  await expect(getRankRow(page, '3rd, Grass Rats, 9.80 lb, 153 points')).toBeVisible();
});

test('8. Tie: both teams in 2nd score 149, and the next is 4th with 147', async ({ page }) => {
  const host = await createAccount();
  const tournament = await createTournament(host);
  await addTeams(host, tournament, {
    'Reel Deal': [5],
    'Grass Rats': [1.1, 2.2],
    'Slack Line': [3.3],
    'Dawn Patrol': [2],
  });

  await page.goto(`/tournaments/${tournament.id}`);

  await expect(getRankRow(page, 'Tied 2nd, Grass Rats')).toContainText('149 pts');
  await expect(getRankRow(page, 'Tied 2nd, Slack Line')).toContainText('149 pts');
  await expect(getRankRow(page, '4th, Dawn Patrol')).toContainText('147');
});

test('9. Live standings: a second device changes within 3 s of a saved weigh', async ({
  page,
  signIn,
  openDevice,
}) => {
  const host = await signIn();
  const series = await unwrapResponse(host.api.POST('/series', { body: { name: 'Lake Trail', year: 2027 } }));
  const tournament = await createTournament(host, { seriesId: series.id });
  await addTeams(host, tournament, { 'Reel Deal': [3], 'Grass Rats': [] });
  const viewer = await openDevice();
  await viewer.goto(`/series/${series.id}`);
  await expect(getRankRow(viewer, '1st, Reel Deal, 151 points')).toBeVisible();

  await page.goto(`/tournaments/${tournament.id}/weigh-in`);
  await openTeam(page, 'Grass Rats');
  await weighFish(page, '4.5');

  await expect(getRankRow(viewer, '1st, Grass Rats, 151 points')).toBeVisible({ timeout: 3000 });
});

test('12. Final lock: the scoring panel of a final tournament has its weight fields disabled', async ({
  page,
  signIn,
}) => {
  const host = await signIn();
  const tournament = await createTournament(host);
  await addTeams(host, tournament, { 'Reel Deal': [3.42] });
  await host.api.POST('/tournaments/{id}/finalise', { params: { path: { id: tournament.id } } });
  await page.goto(`/tournaments/${tournament.id}`);

  await getButton(page, 'Weigh-in record').click();
  await openTeam(page, 'Reel Deal');

  const keypad = page.getByRole('group', { name: 'Keypad' });
  await expect(keypad.getByRole('button', { disabled: true })).toHaveCount(12);
  await expect(getButton(page, 'Fish 1, 3.42 lb')).toBeDisabled();
  await expect(getButton(page, 'Save fish')).toBeDisabled();
});

test('an angler joins with a team name and withdraws', async ({ page, signIn }) => {
  const tournament = await createTournament(await createAccount(), {}, 48);
  await signIn();
  await page.goto(`/tournaments/${tournament.id}?tab=entrants`);

  await getButton(page, 'Join tournament').click();
  await page.getByLabel('Team name').fill('Dawn Patrol');
  await getButton(page, 'Join').click();
  await expect(page.getByText('Dawn Patrol')).toBeVisible();

  await getButton(page, 'Withdraw').click();
  await getButton(page, 'Withdraw team').click();
  await expect(page.getByText('No teams yet')).toBeVisible();
});

test('undo restores a deleted fish on the server', async ({ page, signIn, openDevice }) => {
  const host = await signIn();
  const tournament = await createTournament(host);
  await addTeams(host, tournament, { 'Reel Deal': [3, 2] });
  const viewer = await openDevice();
  await viewer.goto(`/tournaments/${tournament.id}`);
  await page.goto(`/tournaments/${tournament.id}/weigh-in`);
  await openTeam(page, 'Reel Deal');

  await getButton(page, /^Fish \d, 3.00 lb/).click();
  await getButton(page, 'Delete fish').click();
  await expect(getRankRow(viewer, '1st, Reel Deal, 2.00 lb')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getRankRow(viewer, '1st, Reel Deal, 5.00 lb')).toBeVisible();
});

test('a weigh that arrives after Finalise is refused visibly', async ({ page, signIn }) => {
  const host = await signIn();
  const tournament = await openKeypad(page, host);
  await setOffline(page, true);
  await weighFish(page, '4');
  await closeSheet(page);

  await host.api.POST('/tournaments/{id}/finalise', { params: { path: { id: tournament.id } } });
  await setOffline(page, false);

  await expect(getButton(page, /Reel Deal.*Not weighed.*refused/)).toBeVisible();
  await expect(page.getByText('Results are final. Weights are locked.')).toBeVisible();
});

test('the panel opens with its teams and unsent fish after a restart without the server', async ({
  page,
  signIn,
}) => {
  await openKeypad(page, await signIn(), [3]);
  await page.route(
    (url) => url.origin !== new URL(page.url()).origin,
    (route) => route.abort(),
  );
  await weighFish(page, '4');
  await expect(getButton(page, 'Fish 2, 4.00 lb')).toBeVisible();

  await page.reload();

  await expect(getButton(page, /Reel Deal.*2 fish.*7\.00/)).toBeVisible();
});

test('a viewer who loses signal is told, and catches up afterwards', async ({ page }) => {
  const host = await createAccount();
  const tournament = await createTournament(host);
  await addTeams(host, tournament, { 'Reel Deal': [3] });
  await page.goto(`/tournaments/${tournament.id}`);
  await expect(getRankRow(page, '1st, Reel Deal')).toBeVisible();

  await setOffline(page, true);
  await expect(page.getByText('Not live').last()).toBeVisible();
  await addTeams(host, tournament, { 'Grass Rats': [4] });
  await setOffline(page, false);

  await expect(getRankRow(page, '1st, Grass Rats')).toBeVisible();
});

test('385 is refused, and one tap saves 3.85', async ({ page, signIn }) => {
  await openKeypad(page, await signIn());

  await typeWeight(page, '385');
  await getButton(page, 'Save fish').click();
  await getButton(page, 'Use 3.85 lb').click();

  await expect(getButton(page, 'Fish 1, 3.85 lb')).toBeVisible();
});

test('the keypad stays in pounds and ounces after a restart', async ({ page, signIn }) => {
  await openKeypad(page, await signIn());
  await closeSheet(page);
  await page.getByRole('checkbox', { name: 'lb-oz' }).click();

  await page.reload();
  await openTeam(page, 'Reel Deal');
  await typeWeight(page, '3');
  await getButton(page, 'Pounds').click();
  await weighFish(page, '8');

  await expect(getButton(page, 'Fish 1, 3 lb 8 oz')).toBeVisible();
});

test('closing the keypad asks before it drops a typed weight', async ({ page, signIn }) => {
  await openKeypad(page, await signIn());
  await typeWeight(page, '3.85');

  await getButton(page, 'Close').click();
  await getButton(page, 'Keep weighing').click();
  await getButton(page, 'Save fish').click();

  await expect(getButton(page, 'Fish 1, 3.85 lb')).toBeVisible();
});

test('leaving a changed form asks first', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/tournaments/new');
  await page.getByRole('textbox', { name: 'Name' }).fill('Spring Open');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Spring Open');
});

test('an edit shows on the event', async ({ page, signIn }) => {
  const draft = await createDraft(await signIn(), {}, 48);
  await page.goto(`/tournaments/${draft.id}`);

  await getButton(page, 'Edit tournament').click();
  await page.getByRole('tab', { name: 'Heaviest fish' }).click();
  await getButton(page, 'Save changes').click();

  await expect(page.getByText('Guntersville Lake · heaviest fish')).toBeVisible();
});

test('a deleted draft leaves the hub', async ({ page, signIn }) => {
  await createDraft(await signIn(), { name: 'Mistake Open' }, 48);
  await page.goto('/tournaments');
  await page.getByRole('checkbox', { name: 'Mine' }).click();
  await getButton(page, /Mistake Open/).click();

  await getButton(page, 'Edit tournament').click();
  await getButton(page, 'Delete tournament').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete tournament' }).click();

  await expect(page.getByText('No tournaments match')).toBeVisible();
});

test('Conditions opens the hub filtered by its water', async ({ page }) => {
  await page.goto(`/waters/${GUNTERSVILLE_ID}`);

  await getButton(page, 'All tournaments here').click();

  await expect(page.getByRole('checkbox', { name: 'Guntersville Lake' })).toBeChecked();
});
