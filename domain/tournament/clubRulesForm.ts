import * as z from 'zod/mini';

import { formatWeightInput } from '@/domain/weight';
import type { ClubRules } from '@/services/api/schema';

import { createIntegerSchema, createWeightSchema } from './fieldSchemas';

const MAX_POINTS = 10_000;
const MAX_POINTS_TABLE_LENGTH = 200;
const MAX_DEAD_FISH_PENALTY_LB = 10;

export const DEFAULT_CLUB_RULES: ClubRules = {
  allowsBags: false,
  allowsPenalties: false,
  deadFishPenaltyLb: 0,
  tieBreaks: [],
  pointsTable: [151, 149],
  noCatchMode: 'fixed',
  noCatchPoints: 0,
};

const pointsTableSchema = z.pipe(
  z.pipe(
    z.string().check(z.regex(/^[\s,;]*\d[\d\s,;]*$/, 'Enter whole numbers, like 100, 96, 93.')),
    z.transform((text) => (text.match(/\d+/g) ?? []).map(Number)),
  ),
  z.array(z.number()).check(
    z.maxLength(MAX_POINTS_TABLE_LENGTH, `List at most ${MAX_POINTS_TABLE_LENGTH} places.`),
    z.refine(
      (table) => table.every((points) => points >= 1 && points <= MAX_POINTS),
      `Each place earns 1 to ${MAX_POINTS} points.`,
    ),
    z.refine(
      (table) => table.every((points, index) => points <= (table[index - 1] ?? points)),
      'A place can’t earn more than the place above it.',
    ),
  ),
);

export const clubRulesSchema = z.object({
  allowsBags: z.boolean(),
  allowsPenalties: z.boolean(),
  deadFishPenaltyLb: createWeightSchema(0, MAX_DEAD_FISH_PENALTY_LB),
  tieBreaks: z.array(z.enum(['liveFish', 'totalFish', 'bigFish'])),
  pointsTable: pointsTableSchema,
  noCatchMode: z.enum(['fixed', 'belowLast']),
  noCatchPoints: createIntegerSchema(0, MAX_POINTS),
});

export type ClubRulesValues = z.input<typeof clubRulesSchema>;

export function toClubRulesValues(rules: ClubRules): ClubRulesValues {
  return {
    ...rules,
    deadFishPenaltyLb: formatWeightInput(rules.deadFishPenaltyLb),
    pointsTable: rules.pointsTable.join(', '),
    noCatchPoints: String(rules.noCatchPoints),
  };
}

/** Names the options in use: "Bags, penalties, tie-breaks". */
export function summarizeClubRules(values: ClubRulesValues, hasBestEventCount = false): string {
  const defaults = toClubRulesValues(DEFAULT_CLUB_RULES);
  const summary = [
    values.allowsBags && 'bags',
    values.allowsPenalties && 'penalties',
    values.tieBreaks.length > 0 && 'tie-breaks',
    (values.pointsTable !== defaults.pointsTable || values.noCatchPoints !== defaults.noCatchPoints) &&
      'own points',
    hasBestEventCount && 'dropped scores',
  ]
    .filter(Boolean)
    .join(', ');
  return summary ? `Uses ${summary}` : 'Optional: bags, penalties, tie-breaks, points';
}
