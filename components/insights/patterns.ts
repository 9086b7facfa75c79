import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import type { InsightReport } from '@/services/api/schema';

import { capitalizeKey, formatMonth, formatSolunarPeriod, formatTemperatureBand } from './labels';

/** How one breakdown of the report is presented. */
export interface Pattern {
  breakdown: Exclude<keyof InsightReport, 'total' | 'personalBests'>;
  title: string;
  sheetTitle: string;
  icon: IconName;
  color: ColorName;
  measure: 'count' | 'rate';
  formatKey: (key: string) => string;
  /** What to log so that the breakdown has data. */
  emptyHint: string;
}

const CONDITIONS_HINT = 'Tap Auto-fill when you log a trip, and this fills in.';

export const patterns: readonly Pattern[] = [
  {
    breakdown: 'baits',
    title: 'Top bait',
    sheetTitle: 'Catches by bait',
    icon: 'hook',
    color: 'info',
    measure: 'count',
    formatKey: capitalizeKey,
    emptyHint: 'Add the bait to your catches, and this fills in.',
  },
  {
    breakdown: 'pressureTrends',
    title: 'Best pressure',
    sheetTitle: 'Catch rate by pressure trend',
    icon: 'gauge',
    color: 'warning',
    measure: 'rate',
    formatKey: capitalizeKey,
    emptyHint: CONDITIONS_HINT,
  },
  {
    breakdown: 'moonPhases',
    title: 'Best moon',
    sheetTitle: 'Catch rate by moon phase',
    icon: 'moon-waning-crescent',
    color: 'silver',
    measure: 'rate',
    formatKey: capitalizeKey,
    emptyHint: CONDITIONS_HINT,
  },
  {
    breakdown: 'solunarPeriods',
    title: 'Solunar',
    sheetTitle: 'Catch rate by solunar window',
    icon: 'clock-star-four-points-outline',
    color: 'primary',
    measure: 'rate',
    formatKey: formatSolunarPeriod,
    emptyHint: CONDITIONS_HINT,
  },
  {
    breakdown: 'waterTemperatures',
    title: 'Best temp',
    sheetTitle: 'Catch rate by water temperature',
    icon: 'thermometer',
    color: 'info',
    measure: 'rate',
    formatKey: formatTemperatureBand,
    emptyHint: 'Add the water temperature to your trips, and this fills in.',
  },
  {
    breakdown: 'months',
    title: 'Best month',
    sheetTitle: 'Catch rate by month',
    icon: 'calendar-month-outline',
    color: 'primary',
    measure: 'rate',
    formatKey: formatMonth,
    emptyHint: 'Log a trip, and this fills in.',
  },
];
