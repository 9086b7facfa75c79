import type { WeightUnit } from '@/domain/weight';

import { applyKey, checkEntry, type KeypadKey } from './keypad';

const FIRST_FISH = { unit: 'decimalPounds', heaviestFishLb: 0 } as const;

function typeKeys(keys: KeypadKey[], unit: WeightUnit = 'decimalPounds'): string {
  return keys.reduce((entry, key) => applyKey(entry, key, unit), '');
}

describe('applyKey', () => {
  test.each<[string, KeypadKey[], string]>([
    ['builds a decimal weight', ['3', 'separator', '8', '5'], '3.85'],
    ['ignores a third decimal', ['3', 'separator', '8', '5', '1'], '3.85'],
    ['ignores a second separator', ['3', 'separator', 'separator', '5'], '3.5'],
    ['puts a zero before a leading separator', ['separator', '7'], '0.7'],
    ['drops a leading zero', ['0', '4'], '4'],
    ['deletes the last character', ['4', '2', 'backspace'], '4'],
  ])('%s', (_title, keys, expected) => {
    expect(typeKeys(keys)).toBe(expected);
  });

  test('separates pounds from ounces', () => {
    expect(typeKeys(['3', 'separator', '8'], 'poundsOunces')).toBe('3-8');
  });
});

describe('checkEntry', () => {
  test.each([
    ['3.85', 3.85],
    ['3-8', 3.5],
    ['3-', 3],
    ['0.01', 0.01],
  ])('accepts %s', (entry, weightLb) => {
    expect(checkEntry(entry, 1, FIRST_FISH)).toEqual({ verdict: 'accepted', weightLb });
  });

  test('refuses 385 and suggests 3.85', () => {
    expect(checkEntry('385', 1, FIRST_FISH)).toMatchObject({ verdict: 'refused', suggestedLb: 3.85 });
  });

  test.each([
    ['38', 3.5],
    ['308', 3.5],
    ['312', 3.75],
    ['128', 12.5],
    ['9999', null],
  ])('in lb-oz, takes %s for %s lb', (entry, suggestedLb) => {
    expect(checkEntry(entry, 1, { ...FIRST_FISH, unit: 'poundsOunces' })).toMatchObject({ suggestedLb });
  });

  test.each(['0', '3-16', '150.01'])('refuses %s', (entry) => {
    expect(checkEntry(entry, 1, FIRST_FISH).verdict).toBe('refused');
  });

  test('queries a fish far heavier than the others', () => {
    expect(checkEntry('38.5', 1, { ...FIRST_FISH, heaviestFishLb: 6 }).verdict).toBe('queried');
  });

  test('accepts a heavy fish in an event of heavy fish', () => {
    expect(checkEntry('38.5', 1, { ...FIRST_FISH, heaviestFishLb: 31 }).verdict).toBe('accepted');
  });

  test('judges a bag by its fish count', () => {
    expect(checkEntry('21.44', 5, FIRST_FISH).verdict).toBe('accepted');
  });
});
