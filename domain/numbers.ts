/** Shown in place of a value that is unknown. */
export const MISSING_VALUE = '–';

const KILOMETERS_PER_MILE = 1.609344;

/** Formats with thousands separators and exactly `decimalCount` decimals: "5,400", "3.20". */
export function formatNumber(value: number | null | undefined, decimalCount = 0): string {
  if (value === null || value === undefined) return MISSING_VALUE;
  // Adding 0 turns the -0 that rounding can produce into 0.
  const rounded = Number(value.toFixed(decimalCount)) + 0;
  return rounded.toLocaleString('en-US', { minimumFractionDigits: decimalCount });
}

/** "1 trip", "18 trips", "2 catches". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "6.2 mi"; whole miles from 10 up. */
export function formatMiles(distanceKm: number): string {
  const miles = distanceKm / KILOMETERS_PER_MILE;
  return `${formatNumber(miles, miles < 10 ? 1 : 0)} mi`;
}

/** Joins the parts that are present: "Lake · TX · Wood County". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
