import * as z from 'zod/mini';

import { parseWeight } from '@/domain/weight';

export const nameSchema = z
  .string()
  .check(z.trim(), z.minLength(1, 'Enter a name.'), z.maxLength(60, 'Use 60 characters or fewer.'));

/** Parses the text of a field into a whole number from `min` to `max`. */
export function createIntegerSchema(min: number, max: number) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.pipe(
    z.pipe(z.string().check(z.trim(), z.regex(/^[-+]?\d+$/, message)), z.transform(Number)),
    z.number().check(z.gte(min, message), z.lte(max, message)),
  );
}

/** Parses the text of a field into pounds from `minLb` to `maxLb`. */
export function createWeightSchema(minLb: number, maxLb: number) {
  return z.pipe(
    z.string(),
    z.transform((text, context) => {
      const result = parseWeight(text);
      if (result.isValid && result.weightLb >= minLb && result.weightLb <= maxLb) return result.weightLb;
      const message = result.isValid ? `Enter a weight from ${minLb} to ${maxLb} lb.` : result.message;
      context.issues.push({ code: 'custom', input: text, message });
      return NaN;
    }),
  );
}
