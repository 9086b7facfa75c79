import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import type { WaterType } from '@/services/api/schema';

export const waterTypes: Record<WaterType, { label: string; icon: IconName; color: ColorName }> = {
  lake: { label: 'Lake', icon: 'waves', color: 'primary' },
  river: { label: 'River', icon: 'wave', color: 'warning' },
  bay: { label: 'Bay', icon: 'sail-boat', color: 'info' },
  inlet: { label: 'Inlet', icon: 'lighthouse', color: 'info' },
  ocean: { label: 'Ocean', icon: 'compass-rose', color: 'info' },
};
