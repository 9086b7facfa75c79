import {
  formatWeight,
  formatWeightFigure,
  parseWeight,
  toWeightUnits,
  type WeightUnit,
} from '@/domain/weight';
import type { Bag } from '@/services/api/schema';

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

interface WeightContext {
  /** 1 for a single fish; more for a bag. */
  fishCount: number;
  /** The heaviest fish of the event so far, or 0. */
  heaviestFishLb: number;
}

/** Refuses a weight out of range, and queries one far above the event's other fish. */
export function checkEntry(entry: string, { fishCount, heaviestFishLb }: WeightContext): WeightCheck {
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
  // The usual slip is a missed decimal point: 385 for 3.85.
  const isMissingPoint = /^\d{2,}$/.test(entry);
  const suggestedLb = isMissingPoint ? weightLb / (entry.length === 2 ? 10 : 100) : null;

  if (weightLb > maxWeightLb) {
    return {
      verdict: 'refused',
      message: `${weightLb} lb is over the ${maxWeightLb} lb limit.`,
      suggestedLb,
    };
  }
  if (weightLb >= plausibleLimitLb) {
    const subject = fishCount === 1 ? 'one fish' : `${fishCount} fish`;
    const message = `${formatWeight(weightLb)} is a lot for ${subject}. Is it right?`;
    return { verdict: 'queried', weightLb, message, suggestedLb };
  }
  return { verdict: 'accepted', weightLb };
}

/** Returns what the display shows: the entry, or else the saved weight that it would replace. */
export function formatEntry(entry: string, savedLb: number | null | undefined, unit: WeightUnit): string {
  return entry || formatWeightFigure(savedLb ?? 0, unit);
}

/** Returns why a bag and its heaviest fish contradict each other, or null. */
export function findBagProblem({ fishCount, weightLb, bigFishLb }: Omit<Bag, 'enteredAt'>): string | null {
  if (bigFishLb === null) return null;
  if (bigFishLb > weightLb) return 'The big fish can’t weigh more than the bag.';
  if (fishCount === 1 && bigFishLb !== weightLb)
    return 'With one fish, the big fish and the bag weigh the same.';
  return null;
}
