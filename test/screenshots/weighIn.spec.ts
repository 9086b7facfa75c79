import { DEFAULT_CLUB_RULES } from '@/domain/tournament/clubRulesForm';
import { expect, setOffline, test } from '@/test/browser/fixtures';
import {
  addTeams,
  closeSheet,
  createTournament,
  getButton,
  LONG_EVENT_NAME,
  LONG_TEAM_NAME,
  openTeam,
  typeWeight,
} from '@/test/browser/tournaments';

const TEAMS = {
  'Grass Rats': [4.31, 3.9, 3.45, 3.26, 3.1],
  'Dawn Patrol': [3.42, 2.96, 2.71, 2.3],
  'Reel Deal': [5.12, 4.4, 4.05, 1.6, 3.97, 3.9],
  'Ledge Runners': [],
  'Slack Line': [],
};

test('weighing fish by fish', async ({ page, signIn, captureScreen }) => {
  const host = await signIn();
  const tournament = await createTournament(host);
  await addTeams(host, tournament, TEAMS);
  await page.goto(`/tournaments/${tournament.id}/weigh-in`);
  await expect(getButton(page, /Grass Rats/)).toBeVisible();
  await captureScreen('weigh-in-teams');

  await openTeam(page, 'Dawn Patrol');
  await typeWeight(page, '3.85');
  await captureScreen('weigh-in-keypad');

  await setOffline(page, true);
  await getButton(page, 'Save fish').click();
  await getButton(page, 'Next team').click();
  await captureScreen('weigh-in-first-fish');

  await typeWeight(page, '38');
  await getButton(page, 'Save fish').click();
  await captureScreen('weigh-in-queried');
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Discard')).toBeVisible();
  await captureScreen('weigh-in-discard');
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await captureScreen('weigh-in-offline');

  await openTeam(page, 'Reel Deal');
  await getButton(page, /5.12 lb/).click();
  await page.getByRole('checkbox', { name: 'Big fish' }).click();
  await captureScreen('weigh-in-edit-fish');
  await getButton(page, 'Save fish').click();
  await closeSheet(page);

  await getButton(page, 'Add a walk-up team').click();
  await captureScreen('weigh-in-walk-up');
  await closeSheet(page);

  await getButton(page, 'Review and finalise').click();
  await captureScreen('finalise-offline');
  await setOffline(page, false);
  await expect(getButton(page, 'Finalise')).toBeEnabled();
  await captureScreen('finalise-review');

  await getButton(page, 'Finalise').click();
  await getButton(page, 'Weigh-in record').click();
  await openTeam(page, 'Reel Deal');
  await captureScreen('weigh-in-locked');
});

test('long names in pounds and ounces', async ({ page, signIn, captureScreen }) => {
  const host = await signIn();
  const tournament = await createTournament(host, { name: LONG_EVENT_NAME });
  await addTeams(host, tournament, {
    [LONG_TEAM_NAME]: [12.75, 10.5],
    'Montgomery-Wellington Angling Associates': [],
  });
  await page.goto(`/tournaments/${tournament.id}/weigh-in`);
  await page.getByRole('checkbox', { name: 'lb-oz' }).click();
  await captureScreen('weigh-in-long-names');

  await openTeam(page, LONG_TEAM_NAME);
  await captureScreen('weigh-in-long-name-keypad');
  await closeSheet(page);

  await getButton(page, 'Review and finalise').click();
  await expect(page.getByText('1 team not weighed')).toBeVisible();
  await captureScreen('finalise-long-names');
});

test('the panel while loading and after a failure', async ({ page, signIn, captureScreen }) => {
  const { id } = await createTournament(await signIn());
  const isEntrantsRequest = (url: URL) => url.pathname.endsWith('/entrants');
  await page.route(isEntrantsRequest, () => undefined);
  await page.goto(`/tournaments/${id}/weigh-in`);
  await expect(page.getByRole('heading', { name: 'Weigh-in' })).toBeVisible();
  await captureScreen('weigh-in-loading');

  await page.route(isEntrantsRequest, (route) => route.abort());
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen('weigh-in-error');
});

test('weighing bags with penalties', async ({ page, signIn, captureScreen }) => {
  const host = await signIn();
  const clubRules = {
    ...DEFAULT_CLUB_RULES,
    allowsBags: true,
    allowsPenalties: true,
    deadFishPenaltyLb: 0.25,
  };
  const tournament = await createTournament(host, { clubRules });
  await page.goto(`/tournaments/${tournament.id}/weigh-in`);
  await expect(page.getByText('No teams yet')).toBeVisible();
  await captureScreen('weigh-in-empty');

  await addTeams(host, tournament, TEAMS);
  await expect(getButton(page, /Slack Line/)).toBeVisible();
  await openTeam(page, 'Ledge Runners');
  await typeWeight(page, '14.62');
  await page.getByRole('radio', { name: 'Big fish' }).click();
  await typeWeight(page, '4.18');
  await captureScreen('weigh-in-bag');

  await getButton(page, 'Save bag').click();
  await page.getByRole('tab', { name: 'Penalties' }).click();
  await getButton(page, 'Increase Dead fish').click();
  await getButton(page, 'Add a deduction').click();
  await page.getByLabel('Reason').fill('Short fish');
  await page.getByLabel('Deduction', { exact: true }).fill('1');
  await captureScreen('weigh-in-deduction');

  await getButton(page, 'Save deduction').click();
  await captureScreen('weigh-in-penalties');
});
