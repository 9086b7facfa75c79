import type { Page } from '@playwright/test';

import { testLogins } from '@/dev/testLogins';
import { createAccount, expect, setOffline, test } from '@/test/browser/fixtures';
import {
  addTeams,
  closeSheet,
  createDraft,
  createTournament,
  getButton,
  getRankRow,
  LONG_EVENT_NAME,
  LONG_TEAM_NAME,
} from '@/test/browser/tournaments';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();
const isTournamentRequest = (url: URL) => url.port === '8080' && url.pathname.startsWith('/tournaments');

test('hub', async ({ page, signIn, captureScreen }) => {
  await signIn({ email: testLogins.pro });
  await page.goto('/tournaments');
  for (const [tab, expectedName] of [
    ['Upcoming', /Lake Fork Shootout/],
    ['Live', /Guntersville Open/],
    ['Past', /River Trail/],
    ['Series', /Piney Woods/],
  ] as const) {
    await openTab(page, tab);
    await expect(getButton(page, expectedName)).toBeVisible();
    await captureScreen(`tournaments-${tab.toLowerCase()}`);
  }

  await openTab(page, 'Upcoming');
  await setOffline(page, true);
  await expect(page.getByText(/^Offline/).last()).toBeVisible();
  await captureScreen('tournaments-offline');

  await setOffline(page, false);
  await page.getByRole('checkbox', { name: 'Search' }).click();
  await page.getByRole('searchbox', { name: 'Search by name' }).fill('marlin');
  await expect(page.getByText('No tournaments match')).toBeVisible();
  await captureScreen('tournaments-empty');
});

test('hub while loading and after a failure', async ({ page, captureScreen }) => {
  await page.route(isTournamentRequest, () => undefined);
  await page.goto('/tournaments');
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureScreen('tournaments-loading');

  await page.route(isTournamentRequest, (route) => route.abort());
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen('tournaments-error');
});

test('live scoreboard', async ({ page, signIn, captureScreen }) => {
  await signIn({ email: testLogins.pro });
  await page.goto('/tournaments?tab=live');
  await getButton(page, /Guntersville Open/).click();
  await expect(getRankRow(page, '1st')).toBeVisible();
  await captureScreen('tournament-scoreboard');

  await getRankRow(page, '1st').click();
  await expect(page.getByText('Fish 1')).toBeVisible();
  await captureScreen('tournament-team-fish');
  await closeSheet(page);

  await getButton(page, 'Share').click();
  await captureScreen('tournament-share');
  await closeSheet(page);

  await openTab(page, 'Entrants');
  await captureScreen('tournament-entrants');
  await openTab(page, 'Rules');
  await captureScreen('tournament-rules');

  await openTab(page, 'Scoreboard');
  await setOffline(page, true);
  await expect(page.getByText('Not live').last()).toBeVisible();
  await captureScreen('tournament-offline');
});

test('movement, long names and the final result', async ({ page, captureScreen }) => {
  const host = await createAccount();
  const tournament = await createTournament(host, {
    name: LONG_EVENT_NAME,
  });
  await addTeams(host, tournament, {
    [LONG_TEAM_NAME]: [24.5, 88.25],
    'Reel Deal': [15.2],
    'Grass Rats': [14.1],
    'Montgomery-Wellington Father and Daughter Angling Associates': [12],
    'Slack Line': [9.5],
    'Jig Heads': [],
  });
  await page.goto(`/tournaments/${tournament.id}`);
  await expect(getRankRow(page, '1st')).toBeVisible();
  await captureScreen('tournament-long-names');
  await addTeams(host, tournament, { 'Dock Knockers': [3, 10] });
  await getRankRow(page, '5th, Montgomery').scrollIntoViewIfNeeded();
  await captureScreen('tournament-movement');

  await host.api.POST('/tournaments/{id}/finalise', { params: { path: { id: tournament.id } } });
  await expect(page.getByText('Final', { exact: true })).toBeVisible();
  await captureScreen('tournament-final');
});

test('scoreboard while loading, after a failure and without teams', async ({ page, captureScreen }) => {
  const { id } = await createTournament(await createAccount());
  const isScoreboardRequest = (url: URL) => url.pathname.endsWith('/scoreboard');
  await page.routeWebSocket(/realtime/, () => undefined);
  await page.route(isScoreboardRequest, () => undefined);
  await page.goto(`/tournaments/${id}`);
  await expect(page.getByRole('tab', { name: 'Scoreboard' })).toBeVisible();
  await captureScreen('tournament-loading');

  await page.route(isScoreboardRequest, (route) => route.abort());
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen('tournament-error');

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(page.getByText('No teams yet')).toBeVisible();
  await captureScreen('tournament-empty');
});

test('upcoming event', async ({ page, signIn, captureScreen }) => {
  await signIn();
  await page.goto('/tournaments');
  await getButton(page, /Lake Fork Shootout/).click();
  await expect(page.getByText('Starts in')).toBeVisible();
  await captureScreen('tournament-upcoming');

  await getButton(page, 'Join tournament').click();
  await captureScreen('tournament-join');
});

test('missing event and signed-out host', async ({ page, captureScreen }) => {
  const draft = await createDraft(await createAccount());
  await page.goto(`/tournaments/${draft.id}`);
  await expect(page.getByText('Nothing at this link')).toBeVisible();
  await captureScreen('tournament-missing');

  await page.goto('/tournaments/new');
  await expect(page.getByText('Sign in to host')).toBeVisible();
  await captureScreen('tournament-new-signed-out');
});

test('editor and draft', async ({ page, signIn, captureScreen }) => {
  const host = await signIn();
  await page.goto('/tournaments/new');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
  await captureScreen('tournament-new');

  await getButton(page, 'Save draft').click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await captureScreen('tournament-new-invalid');

  await getButton(page, /^Club rules/).click();
  await page.getByRole('switch', { name: 'Penalties' }).click();
  await page.getByRole('checkbox', { name: 'Live fish' }).click();
  await page.getByLabel('Points without a catch').scrollIntoViewIfNeeded();
  await captureScreen('tournament-club-rules');

  const draft = await createDraft(host, {}, 120);
  await page.goto(`/tournaments/${draft.id}`);
  await expect(getButton(page, 'Publish')).toBeVisible();
  await captureScreen('tournament-draft');

  await openTab(page, 'Entrants');
  await expect(page.getByText('No teams yet')).toBeVisible();
  await captureScreen('tournament-entrants-empty');

  await getButton(page, 'Edit tournament').click();
  await getButton(page, 'Delete tournament').click();
  await expect(page.getByRole('dialog', { name: 'Delete tournament?' })).toBeVisible();
  await captureScreen('tournament-delete');
});
