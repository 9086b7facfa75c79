import fc from 'fast-check';

import {
  formatWeight,
  formatWeightFigure,
  formatWeightInput,
  parseWeight,
  sumWeights,
  toPounds,
} from './weight';

const PROPERTY_OPTIONS = { seed: 151, numRuns: 1000 };
const anyWeightLb = fc.integer({ min: 100, max: 1_500_000 }).map(toPounds);
const anyUnit = fc.constantFrom('decimalPounds', 'poundsOunces');

describe('parseWeight', () => {
  test.each([
    ['3,5', 3.5],
    [' 3.50 lb', 3.5],
    ['3 lb 8 oz', 3.5],
    ['3-8', 3.5],
    ['3LBS8OZ', 3.5],
    ['3 pounds, 8 ounces', 3.5],
    ['3 8', 3.5],
    ['3-08', 3.5],
    ['12 oz', 0.75],
    ['.75', 0.75],
    ['3.', 3],
    ['1 lb 1 oz', 1.0625],
  ])('reads "%s" as %d lb', (text, expected) => {
    expect(parseWeight(text)).toEqual({ isValid: true, weightLb: expected });
  });

  test.each([
    ['1,234', 'comma'],
    ['3 lb 16 oz', 'under 16'],
    ['', 'Enter a weight'],
    ['-2', 'negative'],
    ['3.5.1', 'like 3.5'],
    ['2 kg', 'like 3.5'],
    ['1e3', 'like 3.5'],
  ])('rejects "%s" and names the cause', (text, expectedCause) => {
    expect(parseWeight(text)).toEqual({
      isValid: false,
      message: expect.stringContaining(expectedCause) as string,
    });
  });

  test('never yields a negative or NaN weight', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[0-9.,\- lboz]{0,12}$/), (text) => {
        const result = parseWeight(text);
        return !result.isValid || result.weightLb >= 0;
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatWeight', () => {
  test.each([
    [0.75, 'decimalPounds', '0.75 lb'],
    [0.75, 'poundsOunces', '12 oz'],
    [3.5, 'poundsOunces', '3 lb 8 oz'],
    [3, 'poundsOunces', '3 lb'],
    [0.01, 'poundsOunces', '0.2 oz'],
    [3.999, 'poundsOunces', '4 lb'],
    [1.005, 'decimalPounds', '1.01 lb'],
  ] as const)('formats %d lb in %s as "%s"', (weightLb, unit, expected) => {
    expect(formatWeight(weightLb, unit)).toBe(expected);
  });

  test('never shows a fish as zero', () => {
    fc.assert(
      fc.property(anyWeightLb, anyUnit, (weightLb, unit) => /[1-9]/.test(formatWeight(weightLb, unit))),
      PROPERTY_OPTIONS,
    );
  });
});

test('formatWeightFigure pads ounces so that a column aligns', () => {
  expect(formatWeightFigure(3.5, 'poundsOunces')).toBe('3-08');
});

test('formatWeightInput parses back to the same weight', () => {
  const anyWholeOunceWeightLb = fc.integer({ min: 1, max: 2400 }).map((ounces) => ounces / 16);
  fc.assert(
    fc.property(fc.oneof(anyWeightLb, anyWholeOunceWeightLb), anyUnit, (weightLb, unit) => {
      expect(parseWeight(formatWeightInput(weightLb, unit))).toEqual({ isValid: true, weightLb });
    }),
    PROPERTY_OPTIONS,
  );
});

describe('sumWeights', () => {
  test('1.10 + 2.20 equals 3.30', () => {
    expect(sumWeights([1.1, 2.2])).toBe(3.3);
  });

  test('does not depend on order', () => {
    fc.assert(
      fc.property(fc.array(anyWeightLb), (weightsLb) => {
        expect(sumWeights([...weightsLb].reverse())).toBe(sumWeights(weightsLb));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
