import { expect, setOffline, test } from '@/test/browser/fixtures';
import { closeSheet, getButton, getRankRow, openTeam, weighFish } from '@/test/browser/tournaments';

const TEAMS_WEIGHED_ONLINE = {
  'Reel Deal': ['4.1', '3.2', '2.85', '2.4', '2.1'],
  'Ledge Runners': ['3.5', '3'],
  'Grass Rats': ['2.2'],
  'Dock Knockers': ['4'],
  'Slack Line': ['4'],
};
const TEAMS_WEIGHED_OFFLINE = {
  // The sixth fish culls the first.
  'Dawn Patrol': ['1', '3', '3', '3', '3', '4'],
  'Topwater Two': ['1.5'],
  'Jig Heads': ['1.4'],
  'Wake Makers': ['1.3'],
};
const TEAMS_NOT_WEIGHED = ['Bank Beaters', 'Short Strike'];

test('a host runs a 12-team event from draft to final, offline for part of it', async ({
  page,
  signIn,
  openDevice,
}) => {
  test.slow();
  await signIn();

  await test.step('create a draft that began yesterday', async () => {
    const yesterday = new Date(Date.now() - 86_400_000).toLocaleDateString('en-CA', {
      timeZone: 'America/Chicago',
    });
    await page.goto('/tournaments');
    await getButton(page, '+ Create').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Twelve Boat Open');
    await getButton(page, /^Water, /).click();
    await page.getByRole('searchbox', { name: 'Search any water' }).fill('guntersville');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /Guntersville Lake/ })
      .first()
      .click();
    await getButton(page, /^Date, /).click();
    await page.getByLabel('Picker').fill(yesterday);
    await getButton(page, 'Done').click();
    await getButton(page, 'Save draft').click();
    await expect(page.getByText('This is a draft.')).toBeVisible();
  });

  await test.step('enter 11 teams and publish', async () => {
    await page.getByRole('tab', { name: 'Entrants' }).click();
    for (const teamName of [
      ...Object.keys({ ...TEAMS_WEIGHED_ONLINE, ...TEAMS_WEIGHED_OFFLINE }),
      ...TEAMS_NOT_WEIGHED,
    ]) {
      await getButton(page, 'Add team').click();
      await page.getByLabel('Team name').fill(teamName);
      await page.getByLabel('Team name').press('Enter');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }
    await getButton(page, 'Publish').click();
    await expect(getButton(page, 'Enter weights')).toBeVisible();
  });

  const viewer = await openDevice();
  await viewer.goto(page.url());

  async function weighTeams(weightsByTeam: Record<string, string[]>) {
    for (const [teamName, weights] of Object.entries(weightsByTeam)) {
      await openTeam(page, teamName);
      await weighFish(page, ...weights);
      await closeSheet(page);
    }
  }

  await test.step('weigh five teams with signal', async () => {
    await getButton(page, 'Enter weights').click();
    await weighTeams(TEAMS_WEIGHED_ONLINE);
    await expect(getRankRow(viewer, '1st, Reel Deal, 14.65 lb')).toBeVisible();
  });

  await test.step('weigh four teams and a walk-up without signal', async () => {
    await setOffline(page, true);
    await weighTeams(TEAMS_WEIGHED_OFFLINE);
    await getButton(page, 'Add a walk-up team').click();
    await page.getByLabel('Team name').fill('Late Launch');
    await getButton(page, 'Save team').click();
    await page.getByRole('checkbox', { name: 'Big fish' }).click();
    await weighFish(page, '6.25');
    await closeSheet(page);

    await page.getByRole('checkbox', { name: 'Unofficial order' }).click();
    const leaderBox = await getButton(page, /Dawn Patrol.*16\.00/).boundingBox();
    const runnerUpBox = await getButton(page, /Reel Deal.*14\.65/).boundingBox();
    expect(leaderBox?.y).toBeLessThan(runnerUpBox?.y ?? 0);
  });

  await test.step('finalise once the queue is empty', async () => {
    await getButton(page, 'Review and finalise').click();
    await expect(page.getByText('2 teams not weighed')).toBeVisible();
    await expect(getButton(page, 'Finalise')).toBeDisabled();
    await setOffline(page, false);
    await getButton(page, 'No fish for Bank Beaters').click();
    await expect(page.getByText('1 team not weighed')).toBeVisible();
    await getButton(page, 'Finalise').click();
    await expect(getButton(page, 'Weigh-in record')).toBeVisible();
  });

  await expect(viewer.getByText('Final', { exact: true })).toBeVisible();
  for (const expectedRow of [
    '1st, Dawn Patrol, 16.00 lb, 151 points',
    '2nd, Reel Deal, 14.65 lb, 149 points',
    '4th, Late Launch, 6.25 lb, 152 points',
    'Tied 5th, Slack Line, 4.00 lb, 146 points',
    'Tied 11th, Short Strike, 0.00 lb, 0 points',
  ]) {
    await expect(getRankRow(viewer, expectedRow)).toBeVisible();
  }
});
