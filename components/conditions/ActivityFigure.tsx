import { Figure } from '@/components/ui/Figure';
import type { ColorName } from '@/constants/theme';
import type { Activity, ActivityLabel } from '@/domain/activityScore';

export const activityColors: Record<ActivityLabel, ColorName> = {
  Poor: 'danger',
  Fair: 'warning',
  Good: 'info',
  Excellent: 'primary',
};

/** The score over its label, for the end of a row. Renders nothing without a score. */
export function ActivityFigure({ activity }: { activity: Activity | null }) {
  if (!activity) return null;
  return (
    <Figure
      value={activity.score}
      caption={activity.label}
      color={activityColors[activity.label]}
      align="right"
    />
  );
}
