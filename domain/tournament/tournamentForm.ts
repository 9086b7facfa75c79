import { TZDate } from '@date-fns/tz';
import * as z from 'zod/mini';

import { DAY_MS, formatDate, formatInTimeZone, getTimeZoneAt } from '@/domain/time';
import type { Series, Tournament, TournamentInput, WaterSummary } from '@/services/api/schema';

import { clubRulesSchema, DEFAULT_CLUB_RULES, toClubRulesValues } from './clubRulesForm';
import { nameSchema } from './fieldSchemas';

export const MAX_RULES_TEXT_LENGTH = 5000;
const SATURDAY = 6;

// Dates ("2027-05-08") and times ("06:00") are wall-clock values, so that choosing another water keeps them.
export const tournamentFormSchema = z
  .object({
    name: nameSchema,
    water: z.custom<WaterSummary | null>().check(z.refine((water) => water !== null, 'Choose the water.')),
    series: z.nullable(z.object({ id: z.string(), name: z.string() })),
    date: z.string(),
    startTime: z.string(),
    /** Null for an event that ends on its first day. */
    endDate: z.nullable(z.string()),
    endTime: z.string(),
    format: z.enum(['totalWeight', 'bigFishOnly']),
    maxFish: z.number(),
    bigFishBonus: z.number(),
    rulesText: z.string(),
    usesSeriesRules: z.boolean(),
    clubRules: clubRulesSchema,
  })
  .check(
    z.refine(
      ({ date, startTime, endDate, endTime }) => `${endDate ?? date} ${endTime}` > `${date} ${startTime}`,
      {
        path: ['endTime'],
        error: 'The end must be after the start.',
      },
    ),
  );

export type TournamentFormValues = z.input<typeof tournamentFormSchema>;
export type TournamentFormOutput = z.output<typeof tournamentFormSchema>;

export function addDays(date: string, dayCount: number): string {
  return formatDate(Date.parse(date) + dayCount * DAY_MS, 'UTC', 'iso');
}

/** The values of a new event, on the first Saturday after `today`. */
export function createTournamentValues(
  today: string,
  water?: WaterSummary,
  series?: Series,
): TournamentFormValues {
  const daysUntilSaturday = SATURDAY - new Date(today).getUTCDay();
  return {
    name: '',
    water: water ?? null,
    series: series ? { id: series.id, name: series.name } : null,
    date: addDays(today, daysUntilSaturday || 7),
    startTime: '06:00',
    endDate: null,
    endTime: '15:00',
    format: 'totalWeight',
    maxFish: 5,
    bigFishBonus: 5,
    rulesText: '',
    usesSeriesRules: true,
    clubRules: toClubRulesValues(series?.clubRules ?? DEFAULT_CLUB_RULES),
  };
}

export function toTournamentValues(tournament: Tournament): TournamentFormValues {
  const { name, water, seriesId, seriesName, startAt, endAt, format, maxFish, bigFishBonus, rulesText } =
    tournament;
  const timeZone = getTimeZoneAt(water.lat, water.lon);
  const date = formatDate(startAt, timeZone, 'iso');
  const endDate = formatDate(endAt, timeZone, 'iso');
  return {
    name,
    water,
    series: seriesId === null ? null : { id: seriesId, name: seriesName ?? '' },
    date,
    startTime: formatInTimeZone(startAt, timeZone, 'HH:mm'),
    endDate: endDate === date ? null : endDate,
    endTime: formatInTimeZone(endAt, timeZone, 'HH:mm'),
    format,
    maxFish,
    bigFishBonus,
    rulesText,
    usesSeriesRules: tournament.inheritsClubRules,
    clubRules: toClubRulesValues(tournament.clubRules),
  };
}

export function toTournamentInput(values: TournamentFormOutput): TournamentInput {
  const { name, water, series, date, format, maxFish, bigFishBonus, rulesText } = values;
  if (!water) throw new Error('values.water is null; values must pass tournamentFormSchema first');
  const timeZone = getTimeZoneAt(water.lat, water.lon);
  return {
    name,
    waterId: water.id,
    seriesId: series?.id ?? null,
    date,
    startAt: toInstant(date, values.startTime, timeZone),
    endAt: toInstant(values.endDate ?? date, values.endTime, timeZone),
    format,
    maxFish,
    bigFishBonus,
    rulesText: rulesText.trim(),
    clubRules: series && values.usesSeriesRules ? null : values.clubRules,
  };
}

function toInstant(date: string, time: string, timeZone: string): string {
  const wallClock = new Date(`${date}T${time}:00Z`);
  const local = new TZDate(
    wallClock.getUTCFullYear(),
    wallClock.getUTCMonth(),
    wallClock.getUTCDate(),
    wallClock.getUTCHours(),
    wallClock.getUTCMinutes(),
    timeZone,
  );
  return new Date(local.getTime()).toISOString();
}
