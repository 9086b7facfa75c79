import { activityColors } from '@/components/conditions/ActivityFigure';
import { Badge } from '@/components/ui/Badge';
import { getActivityLabel } from '@/domain/activityScore';

export function ActivityBadge({ score }: { score: number }) {
  const label = getActivityLabel(score);
  return <Badge label={`${label} ${score}`} color={activityColors[label]} />;
}
