import type { ColorName } from '@/constants/theme';

const ANGLER_COLORS = ['primary', 'info', 'warning', 'bronze'] as const;

/** Gives each angler one colour on every screen. */
export function getAnglerColor(anglerId: string): ColorName {
  return ANGLER_COLORS[parseInt(anglerId.slice(-2), 16) % ANGLER_COLORS.length] ?? 'primary';
}
