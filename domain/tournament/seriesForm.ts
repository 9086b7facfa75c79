import * as z from 'zod/mini';

import type { RosterTeam, Series } from '@/services/api/schema';

import { clubRulesSchema, DEFAULT_CLUB_RULES, toClubRulesValues } from './clubRulesForm';
import { createIntegerSchema, nameSchema } from './fieldSchemas';

const MAX_ADJUSTMENT_POINTS = 10_000;

export const seriesFormSchema = z.object({
  name: nameSchema,
  year: createIntegerSchema(2000, 2100),
  bestEventCount: z.nullable(z.number()),
  clubRules: clubRulesSchema,
});

export type SeriesFormValues = z.input<typeof seriesFormSchema>;

export function toSeriesValues(series: Series | undefined, currentYear: number): SeriesFormValues {
  return {
    name: series?.name ?? '',
    year: String(series?.year ?? currentYear),
    bestEventCount: series?.bestEventCount ?? null,
    clubRules: toClubRulesValues(series?.clubRules ?? DEFAULT_CLUB_RULES),
  };
}

// Blank points mean no adjustment.
const adjustmentSchema = z.pipe(
  z
    .object({
      points: z.pipe(
        z.pipe(
          z.string(),
          z.transform((text) => text.trim() || '0'),
        ),
        createIntegerSchema(-MAX_ADJUSTMENT_POINTS, MAX_ADJUSTMENT_POINTS),
      ),
      reason: z.string().check(z.trim()),
    })
    .check(
      z.refine(({ points, reason }) => points === 0 || reason !== '', {
        path: ['reason'],
        error: 'Say what the points are for.',
      }),
    ),
  z.transform((adjustment) => (adjustment.points === 0 ? null : adjustment)),
);

export const rosterTeamFormSchema = z.object({
  name: nameSchema,
  isGuest: z.boolean(),
  adjustment: adjustmentSchema,
});

export function toRosterTeamValues({
  name,
  isGuest,
  adjustment,
}: RosterTeam): z.input<typeof rosterTeamFormSchema> {
  return {
    name,
    isGuest,
    adjustment: { points: adjustment ? String(adjustment.points) : '', reason: adjustment?.reason ?? '' },
  };
}
