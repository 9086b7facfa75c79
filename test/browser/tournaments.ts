import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Tournament, TournamentInput } from '@/services/api/schema';

import { expect, unwrapResponse, type Account } from './fixtures';

export const GUNTERSVILLE_ID = 'gnis-1286448';
/** As long as a name can be. */
export const LONG_TEAM_NAME = 'Featherstonehaugh Brothers Marine & Tackle Professional Team';
export const LONG_EVENT_NAME = 'Tennessee River Valley Volunteer Firefighters Benefit Open 2';
const HOUR_MS = 3_600_000;

/** Creates a draft that starts `startOffsetHours` from now. */
export function createDraft({ api }: Account, fields: Partial<TournamentInput> = {}, startOffsetHours = -6) {
  const startAt = new Date(Date.now() + startOffsetHours * HOUR_MS);
  const body: TournamentInput = {
    name: 'Spring Open',
    waterId: GUNTERSVILLE_ID,
    date: startAt.toLocaleDateString('en-CA', { timeZone: 'America/Chicago' }),
    startAt: startAt.toISOString(),
    endAt: new Date(startAt.getTime() + 8 * HOUR_MS).toISOString(),
    format: 'totalWeight',
    maxFish: 5,
    ...fields,
  };
  return unwrapResponse(api.POST('/tournaments', { body }));
}

/** Creates a published tournament, which is live unless `startOffsetHours` is positive. */
export async function createTournament(
  host: Account,
  fields?: Partial<TournamentInput>,
  startOffsetHours?: number,
) {
  const { id } = await createDraft(host, fields, startOffsetHours);
  return unwrapResponse(host.api.POST('/tournaments/{id}/publish', { params: { path: { id } } }));
}

/** Enters each team in order, with the given fish. */
export async function addTeams(
  { api }: Account,
  { id }: Tournament,
  weightsByTeam: Record<string, number[]>,
) {
  for (const [teamName, weightsLb] of Object.entries(weightsByTeam)) {
    const now = new Date().toISOString();
    const entrantId = randomUUID();
    await api.POST('/tournaments/{id}/entrants', {
      params: { path: { id } },
      body: { id: entrantId, teamName, updatedAt: now },
    });
    for (const weightLb of weightsLb) {
      const enteredAt = new Date().toISOString();
      await api.POST('/weighs', {
        body: { id: randomUUID(), entrantId, weightLb, isBigFish: false, enteredAt, updatedAt: enteredAt },
      });
    }
  }
}

/** Finds the topmost button of that exact name, which is the sheet's when one is open. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

/** Finds a scoreboard or standings row by the start of its spoken label: "1st, Reel Deal, 12.40 lb". */
export function getRankRow(page: Page, labelStart: string) {
  return page.getByRole('button', { name: new RegExp(`^${labelStart}`) });
}

export async function openTeam(page: Page, teamName: string): Promise<void> {
  const searchField = page.getByRole('searchbox', { name: 'Team or boat number' });
  await searchField.fill(teamName);
  await searchField.press('Enter');
  await expect(page.getByRole('dialog', { name: teamName })).toBeVisible();
}

export async function typeWeight(page: Page, text: string): Promise<void> {
  const keypad = page.getByRole('group', { name: 'Keypad' });
  for (const character of text) {
    await keypad.getByRole('button', { name: character === '.' ? 'Decimal point' : character }).click();
  }
}

export async function weighFish(page: Page, ...weights: string[]): Promise<void> {
  for (const weight of weights) {
    await typeWeight(page, weight);
    await getButton(page, 'Save fish').click();
  }
}

export async function closeSheet(page: Page): Promise<void> {
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
