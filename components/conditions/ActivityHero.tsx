import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { HeroCard } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import type { Activity } from '@/domain/activityScore';
import type { Position } from '@/domain/astronomy';
import { getActiveWindow, getNextWindow } from '@/domain/solunar';
import { formatDuration } from '@/domain/time';

import { activityColors } from './ActivityFigure';
import { solunarKindNames } from './MoonBlock';
import { ScoreMeter } from './ScoreMeter';
import { formatPoints, ScoreSheet } from './ScoreSheet';

function getCountdown(position: Position, now: number): string | undefined {
  const activeWindow = getActiveWindow(position, now);
  if (activeWindow)
    return `${solunarKindNames[activeWindow.kind]}, ${formatDuration(activeWindow.end - now)} left`;
  const nextWindow = getNextWindow(position, now);
  return nextWindow && `${solunarKindNames[nextWindow.kind]} in ${formatDuration(nextWindow.start - now)}`;
}

interface ActivityHeroProps {
  activity: Activity;
  position: Position;
  now: number;
}

export function ActivityHero({ activity, position, now }: ActivityHeroProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const color = activityColors[activity.label];
  const countdown = getCountdown(position, now);
  const contributions = activity.contributions.filter(({ points }) => points !== 0);

  return (
    <HeroCard
      color={color}
      title="Fish activity now"
      accessory={countdown && <Badge label={countdown} color={color} />}
    >
      <Row accessible justify="space-between" align="baseline" isWrapping style={styles.score}>
        <Figure value={activity.score} unit="/100" variant="display" color={color} />
        <Text variant="figure" color={color}>
          {activity.label}
        </Text>
      </Row>
      <ScoreMeter score={activity.score} color={color} />
      <Touchable
        accessibilityHint="Shows how the score adds up"
        onPress={() => setIsSheetOpen(true)}
        style={styles.contributions}
      >
        <Row gap="xs" isWrapping isFlexible>
          {contributions.map(({ factor, description, points }) => (
            <Badge
              key={factor}
              label={points === null ? description : `${formatPoints(points)} ${description}`}
            />
          ))}
        </Row>
        <Icon name="information-outline" color="textMuted" />
      </Touchable>
      <ScoreSheet activity={activity} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  score: { marginTop: -spacing.md, marginBottom: -spacing.sm },
  contributions: {
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
