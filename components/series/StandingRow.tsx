import { Fragment, memo } from 'react';
import { StyleSheet } from 'react-native';

import { RankRow } from '@/components/tournaments/ranking/RankRow';
import { Text } from '@/components/ui/Text';
import { formatCount, MISSING_VALUE } from '@/domain/numbers';
import { describePlace, formatPlace, formatSignedPoints } from '@/domain/tournament/labels';
import { formatWeight, formatWeightFigure } from '@/domain/weight';
import { useSession } from '@/hooks/account/useSession';
import type { Standing } from '@/services/api/schema';

interface StandingRowProps {
  standing: Standing;
  isOwnTeam: boolean;
  onSelect: (teamId: string) => void;
}

export const StandingRow = memo(function StandingRow({ standing, isOwnTeam, onSelect }: StandingRowProps) {
  const { weightUnit } = useSession();
  const { teamId, teamName, place, previousPlace, points, totalLb, scores, adjustment } = standing;

  return (
    <RankRow
      id={teamId}
      aria-label={[
        describePlace(standing),
        teamName,
        formatCount(points, 'point'),
        formatWeight(totalLb, weightUnit),
      ].join(', ')}
      place={formatPlace(standing)}
      teamName={teamName}
      weight={formatWeightFigure(totalLb, weightUnit)}
      points={String(points)}
      movement={(previousPlace ?? place) - place}
      isOwnTeam={isOwnTeam}
      onSelect={onSelect}
      details={
        <>
          {scores.map((score, index) => (
            <Fragment key={index}>
              {index > 0 && ' · '}
              {score.isDropped && score.points !== null ? (
                <Text variant="caption" style={styles.dropped}>
                  {score.points}
                </Text>
              ) : (
                (score.points ?? MISSING_VALUE)
              )}
            </Fragment>
          ))}
          {adjustment && (
            <Text variant="caption" color="info">
              {scores.length > 0 && ' · '}
              {formatSignedPoints(adjustment.points)}
            </Text>
          )}
        </>
      }
    />
  );
});

const styles = StyleSheet.create({ dropped: { textDecorationLine: 'line-through' } });
