import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { WeightFigure } from '@/components/account/WeightFigure';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getTint, radius, spacing, type ColorName } from '@/constants/theme';
import { joinDetails } from '@/domain/numbers';
import { describeResult, formatPlace } from '@/domain/tournament/labels';
import { useSession } from '@/hooks/account/useSession';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { Result } from '@/services/api/schema';

export const PODIUM_SIZE = 3;
// Second, first, third: the winner stands in the middle.
const DISPLAY_ORDER = [1, 0, 2];
const PLACE_COLORS: ColorName[] = ['warning', 'silver', 'bronze'];

interface PodiumProps {
  results: readonly Result[];
  ownEntrantId: string | null;
  onSelect: (entrantId: string) => void;
}

export function Podium({ results, ownEntrantId, onSelect }: PodiumProps) {
  return (
    <Row align="stretch">
      {DISPLAY_ORDER.map((index) => results[index]).map(
        (result) =>
          result && (
            <PodiumStep
              key={result.entrantId}
              result={result}
              isOwnTeam={result.entrantId === ownEntrantId}
              onSelect={onSelect}
            />
          ),
      )}
    </Row>
  );
}

interface PodiumStepProps extends Pick<PodiumProps, 'onSelect'> {
  result: Result;
  isOwnTeam: boolean;
}

const PodiumStep = memo(function PodiumStep({ result, isOwnTeam, onSelect }: PodiumStepProps) {
  const { weightUnit } = useSession();
  const isCompact = useIsCompact() || weightUnit === 'poundsOunces';
  const isFirst = result.place === 1;
  const color = PLACE_COLORS[result.place - 1] ?? 'bronze';

  return (
    <Animated.View layout={LinearTransition} style={[styles.slot, !isFirst && styles.lowerSlot]}>
      <Touchable
        aria-label={describeResult(result, weightUnit) + (isOwnTeam ? ', your team' : '')}
        onPress={() => onSelect(result.entrantId)}
        style={[styles.step, { borderColor: getTint(color, 0.5) }]}
      >
        <LinearGradient colors={[getTint(color, 0.16), getTint(color, 0)]} style={StyleSheet.absoluteFill} />
        {isOwnTeam && <Badge label="You" color="primary" />}
        <Row gap="xs">
          <Icon name={isFirst ? 'crown' : 'medal-outline'} color={color} />
          <Text variant="figure" color={color} isTabular>
            {formatPlace(result)}
          </Text>
        </Row>
        <Text variant="secondary" weight="semibold" color="textPrimary" align="center" numberOfLines={3}>
          {result.teamName}
        </Text>
        <WeightFigure weightLb={result.totalLb} variant={isCompact ? 'heading' : 'figure'} align="center" />
        <Text variant="caption" color="textSecondary" align="center">
          {joinDetails(result.isGuest ? 'Guest' : `${result.points} pts`, result.penaltyLb > 0 && 'penalty')}
        </Text>
      </Touchable>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  slot: { flex: 1 },
  lowerSlot: { paddingTop: spacing.lg },
  step: {
    flexGrow: 1,
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});
