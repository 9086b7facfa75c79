import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTint, spacing } from '@/constants/theme';
import { formatCount } from '@/domain/numbers';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface RankRowProps {
  id: string;
  place: string;
  teamName: string;
  details: ReactNode;
  weight: string;
  points: string;
  /** Places gained; negative when lost. */
  movement: number;
  isOwnTeam: boolean;
  isGuest?: boolean;
  'aria-label': string;
  onSelect: (id: string) => void;
}

const MAX_COLUMN_FONT_SCALE = 1.3;

/** A row of the scoreboard or the standings. It re-renders only when what it shows changes. */
export const RankRow = memo(function RankRow(props: RankRowProps) {
  const { id, place, teamName, details, weight, points, movement, isOwnTeam, isGuest, onSelect } = props;
  const columns = useColumnStyles();
  const isLargeText = useIsLargeText();
  const label = [
    props['aria-label'],
    isOwnTeam && 'your team',
    movement !== 0 && `${movement > 0 ? 'up' : 'down'} ${formatCount(Math.abs(movement), 'place')}`,
  ];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onSelect(id)}
      style={[styles.row, isOwnTeam && styles.ownRow]}
    >
      <Text
        {...figureProps}
        align="center"
        color={isOwnTeam ? 'primary' : 'textSecondary'}
        style={columns.place}
      >
        {place}
      </Text>
      <View style={[styles.body, isLargeText ? styles.stackedBody : styles.inlineBody]}>
        <Column gap="none" isFlexible={!isLargeText}>
          <Row gap="xs" isWrapping>
            <Text weight="semibold" numberOfLines={3} style={styles.teamName}>
              {teamName}
            </Text>
            {isOwnTeam && <Badge label="You" color="primary" />}
            {isGuest && <Badge label="Guest" />}
            <MovementBadge movement={movement} />
          </Row>
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        </Column>
        <Row justify="flex-end">
          <Text {...figureProps}>{weight}</Text>
          <Text {...figureProps} align="right" color="primary" style={columns.points}>
            {points}
          </Text>
        </Row>
      </View>
    </Touchable>
  );
});

function MovementBadge({ movement }: { movement: number }) {
  if (movement === 0) return null;
  const isUp = movement > 0;
  return <Badge label={`${isUp ? '▲' : '▼'} ${Math.abs(movement)}`} color={isUp ? 'primary' : 'danger'} />;
}

export function RankHeadings({ teamHeading, weightHeading }: { teamHeading: string; weightHeading: string }) {
  const columns = useColumnStyles();
  return (
    <Row aria-hidden style={styles.headings}>
      <Text {...headingProps} align="center" style={columns.place}>
        #
      </Text>
      <Column isFlexible>
        <Text {...headingProps}>{teamHeading}</Text>
      </Column>
      <Text {...headingProps}>{weightHeading}</Text>
      <Text {...headingProps} align="right" style={columns.points}>
        Pts
      </Text>
    </Row>
  );
}

function useColumnStyles() {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_COLUMN_FONT_SCALE);
  return { place: { minWidth: 32 * fontScale }, points: { minWidth: 38 * fontScale } };
}

const figureProps = {
  weight: 'bold',
  isTabular: true,
  maxFontSizeMultiplier: MAX_COLUMN_FONT_SCALE,
} as const;

const headingProps = { variant: 'caption', maxFontSizeMultiplier: MAX_COLUMN_FONT_SCALE } as const;

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
  body: { flex: 1 },
  inlineBody: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedBody: { gap: spacing.xs },
  ownRow: { backgroundColor: getTint('primary', 0.09) },
  teamName: { flexShrink: 1 },
  headings: { paddingVertical: spacing.sm, paddingLeft: spacing.sm, paddingRight: spacing.lg },
});
