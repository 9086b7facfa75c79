import { Figure } from '@/components/ui/Figure';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { BASE_SCORE, type Activity, type Factor } from '@/domain/activityScore';

import { activityColors } from './ActivityFigure';

const rules: Record<Factor, string> = {
  pressure: 'Falling +15, steady +5, rising −10',
  wind: '5 to 15 mph +10, over 20 mph −15',
  solunar: 'Major window +15, minor window +8',
  moon: 'Within 2 days of new or full +10',
};

export function formatPoints(points: number): string {
  if (points === 0) return '0';
  return points > 0 ? `+${points}` : `−${-points}`;
}

function getPointsColor(points: number | null): ColorName {
  if (!points) return 'textMuted';
  return points > 0 ? 'primary' : 'danger';
}

interface ScoreSheetProps {
  activity: Activity;
  isOpen: boolean;
  onClose: () => void;
}

export function ScoreSheet({ activity, ...sheetProps }: ScoreSheetProps) {
  return (
    <Sheet {...sheetProps} title="How the score adds up">
      <ListGroup>
        <ListRow title="Starting score" trailing={<Figure value={BASE_SCORE} variant="heading" />} />
        {activity.contributions.map(({ factor, description, points }) => (
          <ListRow
            key={factor}
            title={description}
            subtitle={rules[factor]}
            trailing={
              <Figure
                value={points === null ? null : formatPoints(points)}
                variant="heading"
                color={getPointsColor(points)}
              />
            }
          />
        ))}
        <ListRow
          title={activity.label}
          isHighlighted
          trailing={<Figure value={activity.score} color={activityColors[activity.label]} />}
        />
      </ListGroup>
      <Text variant="caption">
        Under 30 is Poor, 30 to 54 Fair, 55 to 74 Good, and 75 or more Excellent. It is a rule of thumb, so
        trust your own log too.
      </Text>
    </Sheet>
  );
}
