import type { Bag, TournamentFormat } from '@/services/api/schema';

import { checkEntry, type EntryContext, type FailedCheck, type WeightCheck } from './keypad';

export type BagField = 'weightLb' | 'bigFishLb';

/** A number is a weight already saved or accepted; a string holds typed keys that are not checked yet. */
export type BagValues = Record<BagField, number | string> & { fishCount: number };

type BagCheck =
  { isValid: true; bag: Omit<Bag, 'enteredAt'> } | { isValid: false; field: BagField; check: FailedCheck };

export function toBagValues(bag: Bag | null | undefined, maxFish: number): BagValues {
  if (!bag) return { fishCount: maxFish, weightLb: '', bigFishLb: '' };
  // `checkBag` derives the big fish of a one-fish bag, so it follows a corrected weight.
  const bigFishLb = bag.fishCount === 1 ? null : bag.bigFishLb;
  return { fishCount: bag.fishCount, weightLb: bag.weightLb, bigFishLb: bigFishLb ?? '' };
}

/** Includes the server's rules, because without signal its refusal would come after the boat has left. */
export function checkBag(values: BagValues, format: TournamentFormat, context: EntryContext): BagCheck {
  const { fishCount } = values;
  const checkValue = (value: number | string, count: number): WeightCheck =>
    typeof value === 'number' ? { verdict: 'accepted', weightLb: value } : checkEntry(value, count, context);

  const bagCheck = checkValue(values.weightLb, fishCount);
  if (bagCheck.verdict !== 'accepted') return { isValid: false, field: 'weightLb', check: bagCheck };
  const { weightLb } = bagCheck;

  const bigFishCheck = values.bigFishLb === '' ? null : checkValue(values.bigFishLb, 1);
  if (bigFishCheck && bigFishCheck.verdict !== 'accepted') {
    return { isValid: false, field: 'bigFishLb', check: bigFishCheck };
  }
  const bag = {
    fishCount,
    weightLb,
    bigFishLb: bigFishCheck?.weightLb ?? (fishCount === 1 ? weightLb : null),
  };

  const message = findBigFishProblem(bag, format);
  if (message === null) return { isValid: true, bag };
  return { isValid: false, field: 'bigFishLb', check: { verdict: 'refused', message, suggestedLb: null } };
}

function findBigFishProblem(
  { fishCount, weightLb, bigFishLb }: Omit<Bag, 'enteredAt'>,
  format: TournamentFormat,
): string | null {
  if (bigFishLb === null) {
    return format === 'bigFishOnly' ? 'The heaviest fish decides this event. Enter its weight.' : null;
  }
  if (bigFishLb > weightLb) return 'The big fish can’t weigh more than the bag.';
  if (fishCount === 1 && bigFishLb !== weightLb)
    return 'With one fish, the big fish and the bag weigh the same.';
  return null;
}
