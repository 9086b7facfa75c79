import { testLogins } from '@/dev/testLogins';
import { expect, setOffline, test } from '@/test/browser/fixtures';
import { closeSheet, getButton, getRankRow } from '@/test/browser/tournaments';

test('standings', async ({ page, signIn, captureScreen }) => {
  await signIn({ email: testLogins.pro });
  await page.goto('/tournaments?tab=series');
  await getButton(page, /River Trail/).click();
  await expect(getRankRow(page, '1st')).toBeVisible();
  await captureScreen('series-standings');

  await setOffline(page, true);
  await expect(page.getByText('Not live').last()).toBeVisible();
  await captureScreen('series-offline');

  await page.getByText('How points work').scrollIntoViewIfNeeded();
  await captureScreen('series-standings-end');
});

test('a club season as its host', async ({ page, signIn, captureScreen }) => {
  await signIn({ email: testLogins.host });
  await page.goto('/tournaments?tab=series');
  await getButton(page, /Piney Woods/).click();
  await expect(getRankRow(page, '1st')).toBeVisible();
  await captureScreen('series-club-standings');

  await getRankRow(page, '1st').click();
  await captureScreen('series-team-scores');
  await closeSheet(page);

  await page.getByRole('tab', { name: 'Events' }).click();
  await expect(getButton(page, /Final/)).toBeVisible();
  await captureScreen('series-events');

  await page.getByRole('tab', { name: 'Roster' }).click();
  await expect(getButton(page, /\+\d+/)).toBeVisible();
  await captureScreen('series-roster');

  await getButton(page, /\+\d+/).click();
  await expect(page.getByLabel('Reason')).toBeVisible();
  await captureScreen('series-team-editor');

  await getButton(page, 'Merge into another team').click();
  await captureScreen('series-merge');
  await closeSheet(page);
  await getButton(page, 'Back').click();

  await getButton(page, 'Edit series').click();
  await getButton(page, /^Club rules/).click();
  await captureScreen('series-editor');
});

test('a new series', async ({ page, signIn, captureScreen }) => {
  await signIn();
  await page.goto('/series/new');
  await page.getByRole('textbox', { name: 'Name' }).fill('Tuesday Nighters');
  await captureScreen('series-new');

  await getButton(page, 'Create series').click();
  await expect(getButton(page, 'Add event')).toBeVisible();
  await captureScreen('series-events-empty');

  await page.getByRole('tab', { name: 'Standings' }).click();
  await expect(page.getByText('No points yet')).toBeVisible();
  await captureScreen('series-standings-empty');

  await page.getByRole('tab', { name: 'Roster' }).click();
  await getButton(page, 'Add teams').click();
  await page.getByLabel('Team names').fill('Boat,Team\n1,REEL DEAL\n2,Grass Rats\n\n3,dawn patrol');
  await captureScreen('series-roster-paste');

  await getButton(page, 'Preview').click();
  await expect(getButton(page, 'Add 3 teams')).toBeVisible();
  await captureScreen('series-roster-preview');
});
