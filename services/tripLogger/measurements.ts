interface Measurement {
  label: string;
  unit: string;
  min: number;
  max: number;
  /** The most decimals of an auto-filled value, as on the Conditions screen. */
  decimalCount: number;
}

/** The numeric conditions of a trip. Ranges are those of `TripConditions` in the API contract. */
export const MEASUREMENTS = {
  waterTempF: { label: 'Water temp', unit: '°F', min: 25, max: 110, decimalCount: 0 },
  airTempF: { label: 'Air temp', unit: '°F', min: -80, max: 140, decimalCount: 0 },
  levelFt: { label: 'Level', unit: 'ft', min: -1000, max: 15_000, decimalCount: 2 },
  flowCfs: { label: 'Flow', unit: 'cfs', min: -5_000_000, max: 5_000_000, decimalCount: 2 },
  windMph: { label: 'Wind', unit: 'mph', min: 0, max: 200, decimalCount: 0 },
  pressureHpa: { label: 'Pressure', unit: 'hPa', min: 500, max: 1100, decimalCount: 0 },
} satisfies Record<string, Measurement>;

export type MeasurementName = keyof typeof MEASUREMENTS;

const MEASUREMENT_NAMES = Object.keys(MEASUREMENTS) as MeasurementName[];

export function mapMeasurements<Value>(getValue: (name: MeasurementName) => Value) {
  const entries = MEASUREMENT_NAMES.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<MeasurementName, Value>;
}

/** Reads "58.7", "58,7" or "5,400". Returns null for blank text and NaN for anything else. */
export function parseMeasurement(text: string): number | null {
  const normalizedText = text
    .trim()
    .replace(/,(?=\d{3}\b)/g, '')
    .replace(',', '.');
  if (normalizedText === '') return null;
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

/** The inverse of `parseMeasurement`. It never rounds, so that saving again changes nothing. */
export const formatMeasurementInput = (value: number | null | undefined) => value?.toString() ?? '';
