import { formatWeight, parseWeight, toWeightUnits, type WeightUnit } from '@/domain/weight';

export type KeypadKey = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | 'separator' | 'backspace';

export const MIN_FISH_WEIGHT_LB = 0.01;
export const MAX_FISH_WEIGHT_LB = 150;
// A fish below this is never queried, however light the others are.
const ALWAYS_PLAUSIBLE_WEIGHT_LB = 15;
const PLAUSIBLE_MULTIPLE_OF_HEAVIEST = 2;

const SEPARATORS: Record<WeightUnit, string> = { decimalPounds: '.', poundsOunces: '-' };
const ENTRY_PATTERN = /^(0|[1-9]\d{0,3})([.-]\d{0,2})?$/;

/** Returns the entry ("3.85", or "3-8" for 3 lb 8 oz) after a key press. A key that cannot follow is ignored. */
export function applyKey(entry: string, key: KeypadKey, unit: WeightUnit): string {
  if (key === 'backspace') return entry.slice(0, -1);
  const nextEntry = key === 'separator' ? (entry || '0') + SEPARATORS[unit] : entry.replace(/^0$/, '') + key;
  return ENTRY_PATTERN.test(nextEntry) ? nextEntry : entry;
}

export type WeightCheck =
  | { verdict: 'accepted'; weightLb: number }
  | { verdict: 'queried'; weightLb: number; message: string; suggestedLb: number | null }
  | { verdict: 'refused'; message: string; suggestedLb: number | null };

export type FailedCheck = Exclude<WeightCheck, { verdict: 'accepted' }>;

export interface EntryContext {
  unit: WeightUnit;
  /** The heaviest fish of the event so far, or 0. */
  heaviestFishLb: number;
}

/** Refuses a weight out of range, and queries one far above the event's other fish. A bag has a `fishCount` over 1. */
export function checkEntry(
  entry: string,
  fishCount: number,
  { unit, heaviestFishLb }: EntryContext,
): WeightCheck {
  const parsed = parseWeight(entry.replace(/[.-]$/, ''));
  if (!parsed.isValid) return { verdict: 'refused', message: parsed.message, suggestedLb: null };

  const { weightLb } = parsed;
  if (toWeightUnits(weightLb) < toWeightUnits(MIN_FISH_WEIGHT_LB)) {
    return {
      verdict: 'refused',
      message: `The lightest weight is ${MIN_FISH_WEIGHT_LB} lb.`,
      suggestedLb: null,
    };
  }

  const maxWeightLb = MAX_FISH_WEIGHT_LB * fishCount;
  const plausibleLimitLb =
    Math.max(ALWAYS_PLAUSIBLE_WEIGHT_LB, heaviestFishLb * PLAUSIBLE_MULTIPLE_OF_HEAVIEST) * fishCount;
  const suggestedLb = suggestWeight(entry, unit, maxWeightLb);

  if (weightLb > maxWeightLb) {
    return {
      verdict: 'refused',
      message: `${weightLb} lb is over the ${maxWeightLb} lb limit.`,
      suggestedLb,
    };
  }
  if (weightLb >= plausibleLimitLb) {
    const subject = fishCount === 1 ? 'one fish' : `${fishCount} fish`;
    const message = `${formatWeight(weightLb, unit)} is a lot for ${subject}. Is it right?`;
    return { verdict: 'queried', weightLb, message, suggestedLb };
  }
  return { verdict: 'accepted', weightLb };
}

/** Assumes a missed separator key: 385 for 3.85 lb, or 38 for 3 lb 8 oz. */
function suggestWeight(entry: string, unit: WeightUnit, maxWeightLb: number): number | null {
  if (!/^\d+$/.test(entry)) return null;
  for (const digitCount of [2, 1].filter((count) => count < entry.length)) {
    const parsed = parseWeight(entry.slice(0, -digitCount) + SEPARATORS[unit] + entry.slice(-digitCount));
    if (parsed.isValid && parsed.weightLb <= maxWeightLb) return parsed.weightLb;
  }
  return null;
}
