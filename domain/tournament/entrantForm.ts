import * as z from 'zod/mini';

import type { LocalEntrant } from './entrantChanges';
import { createIntegerSchema, createWeightSchema, nameSchema } from './fieldSchemas';
import { MAX_FISH_WEIGHT_LB, MIN_FISH_WEIGHT_LB } from './keypad';
import { normalizeTeamName } from './teamSearch';

const MAX_BOAT_NUMBER = 9999;

/** Checks for duplicates on the phone, because the server may not answer until after the weigh-in. */
export function createEntrantSchema(otherEntrants: readonly LocalEntrant[]) {
  const teamNames = new Set(otherEntrants.map(({ teamName }) => normalizeTeamName(teamName)));
  const boatNumbers = new Set(otherEntrants.map(({ boatNumber }) => boatNumber));
  return z.object({
    teamName: nameSchema.check(
      z.refine((teamName) => !teamNames.has(normalizeTeamName(teamName)), 'That team is already entered.'),
    ),
    boatNumber: createIntegerSchema(1, MAX_BOAT_NUMBER).check(
      z.refine((boatNumber) => !boatNumbers.has(boatNumber), 'Another team has that boat number.'),
    ),
    isGuest: z.boolean(),
  });
}

export const entrySchema = z.object({ teamName: nameSchema });

export const deductionSchema = z.object({
  weightLb: createWeightSchema(MIN_FISH_WEIGHT_LB, MAX_FISH_WEIGHT_LB),
  reason: z.string().check(z.trim(), z.minLength(1, 'Give a reason.')),
});
