/** How an angler types and reads weights: "3.50 lb" or "3 lb 8 oz". */
export type WeightUnit = 'decimalPounds' | 'poundsOunces';

export type WeightParseResult = { isValid: true; weightLb: number } | { isValid: false; message: string };

// Ten-thousandths of a pound represent hundredths and whole ounces exactly.
const UNITS_PER_POUND = 10_000;
const UNITS_PER_HUNDREDTH = 100;
const OUNCES_PER_POUND = 16;
const UNITS_PER_OUNCE = UNITS_PER_POUND / OUNCES_PER_POUND;

const NUMBER = String.raw`(\d+\.?\d*|\.\d+)`;
const POUND_SUFFIX = String.raw`(?:lbs?\.?|pounds?|#)`;
const OUNCE_SUFFIX = String.raw`(?:oz\.?|ounces?)`;
const POUNDS_PATTERN = new RegExp(`^${NUMBER} ?${POUND_SUFFIX}?$`);
const OUNCES_PATTERN = new RegExp(`^${NUMBER} ?${OUNCE_SUFFIX}$`);
const POUNDS_OUNCES_PATTERN = new RegExp(
  `^(\\d+)(?: ?${POUND_SUFFIX},? ?| ?- ?| )${NUMBER} ?${OUNCE_SUFFIX}?$`,
);

/** Converts pounds to integer ten-thousandths, in which sums and comparisons are exact. */
export function toWeightUnits(weightLb: number): number {
  return Math.round(weightLb * UNITS_PER_POUND);
}

export function toPounds(weightUnits: number): number {
  return weightUnits / UNITS_PER_POUND;
}

/** Adds weights without floating-point error: 1.1 + 2.2 equals 3.3. */
export function sumWeights(weightsLb: readonly number[]): number {
  return toPounds(weightsLb.reduce((total, weightLb) => total + toWeightUnits(weightLb), 0));
}

/** Reads decimal pounds ("3.5", "3,5 lb") or pounds and ounces ("3 lb 8 oz", "3-8", "12 oz"). Checks no range. */
export function parseWeight(text: string): WeightParseResult {
  const trimmedText = text.trim().toLowerCase().replace(/\s+/g, ' ');
  if (trimmedText === '') return rejectWeight('Enter a weight.');
  if (trimmedText.startsWith('-')) return rejectWeight('A weight can’t be negative.');
  if (/\d,\d{3}/.test(trimmedText)) {
    return rejectWeight('That comma could mean thousands or a decimal. Use a point, like 1.23.');
  }
  const normalizedText = trimmedText.replace(/(^|\d),(?=\d)/, '$1.');

  const poundsMatch = POUNDS_PATTERN.exec(normalizedText);
  if (poundsMatch) return acceptWeight(Number(poundsMatch[1]), 0);

  const ouncesMatch = OUNCES_PATTERN.exec(normalizedText);
  if (ouncesMatch) return acceptWeight(0, Number(ouncesMatch[1]));

  const combinedMatch = POUNDS_OUNCES_PATTERN.exec(normalizedText);
  if (!combinedMatch) return rejectWeight('Enter a weight like 3.5 or 3 lb 8 oz.');
  const ounces = Number(combinedMatch[2]);
  if (ounces >= OUNCES_PER_POUND) return rejectWeight('Ounces must be under 16, because 16 oz is 1 lb.');
  return acceptWeight(Number(combinedMatch[1]), ounces);
}

function acceptWeight(pounds: number, ounces: number): WeightParseResult {
  return { isValid: true, weightLb: toPounds(toWeightUnits(pounds + ounces / OUNCES_PER_POUND)) };
}

function rejectWeight(message: string): WeightParseResult {
  return { isValid: false, message };
}

/** Formats a weight with its unit: "3.50 lb", "3 lb 8 oz", "12 oz". */
export function formatWeight(weightLb: number, unit: WeightUnit = 'decimalPounds'): string {
  if (unit === 'decimalPounds') return `${formatHundredths(weightLb)} lb`;
  const { pounds, ounces } = splitWeight(weightLb);
  if (ounces === 0) return `${pounds} lb`;
  return pounds === 0 ? `${ounces} oz` : `${pounds} lb ${ounces} oz`;
}

/** Formats the number alone, for a column or figure that shows `getWeightUnitLabel`: "3.50" or "3-08". */
export function formatWeightFigure(weightLb: number, unit: WeightUnit = 'decimalPounds'): string {
  if (unit === 'decimalPounds') return formatHundredths(weightLb);
  const { pounds, ounces } = splitWeight(weightLb);
  return `${pounds}-${ounces < 10 ? '0' : ''}${ounces}`;
}

export function getWeightUnitLabel(unit: WeightUnit): string {
  return unit === 'decimalPounds' ? 'lb' : 'lb-oz';
}

/** Formats the initial text of a weight field. `parseWeight` reads it back unchanged, so re-saving never rounds. */
export function formatWeightInput(weightLb: number, unit: WeightUnit = 'decimalPounds'): string {
  const weightUnits = toWeightUnits(weightLb);
  if (unit === 'poundsOunces' && weightUnits % UNITS_PER_OUNCE === 0) return formatWeight(weightLb, unit);
  return weightUnits % UNITS_PER_HUNDREDTH === 0 ? formatHundredths(weightLb) : String(toPounds(weightUnits));
}

// Rounds the integer form, because toFixed alone rounds 1.005 down.
function formatHundredths(weightLb: number): string {
  return (Math.round(toWeightUnits(weightLb) / UNITS_PER_HUNDREDTH) / 100).toFixed(2);
}

// Keeps tenths of an ounce, so that weights 0.01 lb apart never read as equal.
function splitWeight(weightLb: number): { pounds: number; ounces: number } {
  const tenthsPerPound = OUNCES_PER_POUND * 10;
  const tenthsOfOunce = Math.round((toWeightUnits(weightLb) * 10) / UNITS_PER_OUNCE);
  return {
    pounds: Math.floor(tenthsOfOunce / tenthsPerPound),
    ounces: (tenthsOfOunce % tenthsPerPound) / 10,
  };
}
