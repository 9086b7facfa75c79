import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';
import Papa from 'papaparse';

import { DEFAULT_CLUB_RULES } from '@/domain/tournament/clubRulesForm';
import type { ClubRules } from '@/services/api/schema';
import { expect, setOffline, test, unwrapResponse, type Account } from '@/test/browser/fixtures';
import {
  addTeams,
  closeSheet,
  createTournament,
  getButton,
  getRankRow,
  openTeam,
  typeWeight,
} from '@/test/browser/tournaments';

const MAX_FISH = 5;
const CLUB_RULES: ClubRules = {
  ...DEFAULT_CLUB_RULES,
  allowsBags: true,
  allowsPenalties: true,
  deadFishPenaltyLb: 0.5,
  tieBreaks: ['liveFish', 'totalFish', 'bigFish'],
  pointsTable: [100, 96, 93, 91],
  noCatchMode: 'belowLast',
  noCatchPoints: 25,
};

interface Slip {
  teamName: string;
  fishCount: number;
  weight?: string;
  bigFish?: string;
  deadFishCount?: number;
}

function createSeries({ api }: Account) {
  return unwrapResponse(
    api.POST('/series', { body: { name: 'Creek Club', year: 2027, clubRules: CLUB_RULES } }),
  );
}

/** Leaves the team's sheet open. */
async function weighBag(page: Page, { teamName, fishCount, weight = '', bigFish, deadFishCount }: Slip) {
  await openTeam(page, teamName);
  for (let count = MAX_FISH; count > fishCount; count--)
    await getButton(page, 'Decrease Fish in the bag').click();
  await typeWeight(page, weight);
  if (bigFish) {
    await page.getByRole('radio', { name: 'Big fish' }).click();
    await typeWeight(page, bigFish);
  }
  await getButton(page, /^Save (bag|no fish)$/).click();
  if (deadFishCount) {
    await page.getByRole('tab', { name: 'Penalties' }).click();
    await getButton(page, 'Increase Dead fish').click({ clickCount: deadFishCount, delay: 100 });
  }
}

/** Checks the place, net weight and points of a team on the public page. */
async function expectPublicRow(publicPage: Page, teamName: string, expectedCells: (string | RegExp)[]) {
  await expect(publicPage.getByRole('row', { name: teamName }).getByRole('cell')).toHaveText(expectedCells);
}

test('a director sets up a club, scores its bags, and the public page follows', async ({
  page,
  signIn,
  openDevice,
}) => {
  test.slow();
  const host = await signIn();

  await test.step('create the series with club rules', async () => {
    await page.goto('/series/new');
    await page.getByRole('textbox', { name: 'Name' }).fill('Creek Club');
    await getButton(page, /^Club rules/).click();
    await page.getByRole('switch', { name: 'Weigh by the bag' }).click();
    await page.getByRole('switch', { name: 'Penalties' }).click();
    await page.getByLabel('Penalty for each dead fish').fill('0.5');
    await page.getByRole('checkbox', { name: 'Live fish' }).click();
    await page.getByLabel('Points from 1st place down').fill('100, 96, 93, 91');
    await page.getByRole('tab', { name: 'Below last' }).click();
    await page.getByLabel('Points below the last team with fish').fill('25');
    await getButton(page, 'Create series').click();
  });

  await test.step('paste the roster', async () => {
    await page.getByRole('tab', { name: 'Roster' }).click();
    await getButton(page, 'Add teams').click();
    await page
      .getByLabel('Team names')
      .fill('Boat\tTeam\n1\tAda Ruiz\n2\tBo Clark\n\n3\tCy Young\n4\tDi Marsh\n5\tEd Stone');
    await getButton(page, 'Preview').click();
    await getButton(page, 'Add 5 teams').click();
    await expect(getButton(page, /Ed Stone/)).toBeVisible();
  });

  const seriesId = new URL(page.url()).pathname.split('/')[2];
  const tournament = await createTournament(host, { seriesId, bigFishBonus: 0 });
  const publicPage = await openDevice();
  await publicPage.goto(tournament.shareUrl);

  await test.step('enter the roster in one step', async () => {
    await page.goto(`/tournaments/${tournament.id}?tab=entrants`);
    await getButton(page, 'Add from roster').click();
    await getButton(page, 'Add 5 teams').click();
    await getButton(page, 'Enter weights').click();
  });

  await test.step('weigh a bag with signal', async () => {
    await weighBag(page, {
      teamName: 'Ada Ruiz',
      fishCount: 5,
      weight: '10.5',
      bigFish: '3.1',
      deadFishCount: 1,
    });
    await closeSheet(page);
    await expectPublicRow(publicPage, 'Ada Ruiz', ['1', '10.00', '100']);
  });

  await test.step('weigh the rest without signal', async () => {
    await setOffline(page, true);
    await weighBag(page, { teamName: 'Bo Clark', fishCount: 5, weight: '10' });
    await closeSheet(page);

    await weighBag(page, { teamName: 'Cy Young', fishCount: 4, weight: '12' });
    await page.getByRole('tab', { name: 'Penalties' }).click();
    await getButton(page, 'Add a deduction').click();
    await page.getByLabel('Reason').fill('Three minutes late');
    await page.getByLabel('Deduction', { exact: true }).fill('3');
    await getButton(page, 'Save deduction').click();
    await closeSheet(page);

    await weighBag(page, { teamName: 'Di Marsh', fishCount: 0 });
    await getButton(page, 'Next team').click();
    await page.getByRole('tab', { name: 'Penalties' }).click();
    await page.getByRole('switch', { name: 'Disqualified' }).click();
    await closeSheet(page);
    await setOffline(page, false);
  });

  // Bo Clark wins the tie at 10.00 lb on live fish.
  await expectPublicRow(publicPage, 'Bo Clark', ['1', '10.00', '100']);
  await expectPublicRow(publicPage, 'Ada Ruiz', ['2', '10.00', '96']);
  await expectPublicRow(publicPage, 'Cy Young', ['3', '9.00', '93']);
  await expectPublicRow(publicPage, 'Di Marsh', ['4', /.*/, '68']);
  await expect(publicPage.getByRole('row', { name: 'Ed Stone' })).toContainText('Disqualified');
});

test('merging a misspelled team joins its points, and an adjustment adds to them', async ({
  page,
  signIn,
}) => {
  const host = await signIn();
  const series = await createSeries(host);
  await addTeams(host, await createTournament(host, { seriesId: series.id }), { 'Reel Deal': [3] });
  await addTeams(host, await createTournament(host, { seriesId: series.id }), { 'Real Deal': [4] });
  await page.goto(`/series/${series.id}`);
  await page.getByRole('tab', { name: 'Roster' }).click();

  await getButton(page, /Real Deal/).click();
  await getButton(page, 'Merge into another team').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Reel Deal/ })
    .click();
  await getButton(page, 'Merge teams').click();
  await getButton(page, /Reel Deal.*2 events/).click();
  await page.getByLabel('Team name').fill('The Reel Deal');
  await page.getByLabel('Points').fill('20');
  await page.getByLabel('Reason').fill('Meeting points');
  await getButton(page, 'Save changes').click();

  await page.getByRole('tab', { name: 'Standings' }).click();
  await expect(getRankRow(page, '1st, The Reel Deal, 220 points')).toBeVisible();
});

test('the exported CSV keeps its byte order mark for Excel', async ({ page, signIn }) => {
  const host = await signIn();
  const tournament = await createTournament(host);
  await addTeams(host, tournament, { 'Peña Brothers': [3] });
  await page.goto(`/tournaments/${tournament.id}`);

  await getButton(page, 'Share').click();
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, /^Export/).click()]);

  expect(readFileSync(await download.path(), 'utf8')).toMatch(/^\uFEFF\w[^]*Peña Brothers/);
});

type PublishedRow = Record<
  | 'event_date'
  | 'published_rank'
  | 'entrant'
  | 'is_guest'
  | 'fish_count'
  | 'gross_weight_lb'
  | 'big_fish_lb'
  | 'penalty_lb',
  string
>;

test('a real club event scored through the panel shows its published places', async ({
  page,
  signIn,
  openDevice,
}) => {
  const dataDirectory = process.env.REFERENCE_DATA_DIRECTORY ?? '';
  test.skip(dataDirectory === '', 'REFERENCE_DATA_DIRECTORY is not set');
  test.slow();
  const csv = readFileSync(path.join(dataDirectory, 'tournaments/ccbm_club_2025_results.csv'), 'utf8');
  const rows = Papa.parse<PublishedRow>(csv, { header: true }).data.filter(
    (row) => row.event_date === '2025-04-19' && row.is_guest === 'false',
  );
  const host = await signIn();
  const tournament = await createTournament(host, {
    seriesId: (await createSeries(host)).id,
    bigFishBonus: 0,
  });
  await addTeams(host, tournament, Object.fromEntries(rows.map(({ entrant }) => [entrant, []])));
  const publicPage = await openDevice();
  await publicPage.goto(tournament.shareUrl);
  await page.goto(`/tournaments/${tournament.id}/weigh-in`);

  for (const row of rows) {
    await weighBag(page, {
      teamName: row.entrant,
      fishCount: Number(row.fish_count),
      weight: row.gross_weight_lb,
      bigFish: row.big_fish_lb,
      deadFishCount: Number(row.penalty_lb) / CLUB_RULES.deadFishPenaltyLb,
    });
    await closeSheet(page);
  }

  for (const { entrant, published_rank: publishedPlace } of rows) {
    await expectPublicRow(publicPage, entrant, [new RegExp(`^T?${publishedPlace}$`), /.*/, /\d+/]);
  }
});
