import type { ReactNode } from 'react';

import { LiveBadge } from '@/components/tournaments/ranking/LiveBadge';
import { RankList } from '@/components/tournaments/ranking/RankList';
import { RankHeadings } from '@/components/tournaments/ranking/RankRow';
import { WeightFigure } from '@/components/account/WeightFigure';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatCount, joinDetails } from '@/domain/numbers';
import { formatAge, formatDate } from '@/domain/time';
import { describeWeighInProgress, formatOrdinal } from '@/domain/tournament/labels';
import { formatWeight, getWeightUnitLabel, sumWeights } from '@/domain/weight';
import { useSession } from '@/hooks/account/useSession';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useMovements } from '@/hooks/tournaments/useMovements';
import { useNow } from '@/hooks/useNow';
import type { BigFish, Result, Scoreboard, Tournament } from '@/services/api/schema';
import type { ConnectionStatus } from '@/services/realtime/RealtimeClient';

import { Podium, PODIUM_SIZE } from './Podium';
import { ResultRow } from './ResultRow';

// The viewer's team is repeated at the top when it is listed after this many others.
const FIRST_SCREEN_RESULT_COUNT = 8;

interface ScoreboardTableProps {
  tournament: Pick<Tournament, 'status' | 'date' | 'myEntrantId'>;
  scoreboard: Scoreboard;
  connectionStatus: ConnectionStatus;
  notices?: ReactNode;
  /** Must keep its identity, or every row re-renders on each update. */
  onSelect: (entrantId: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function ScoreboardTable(props: ScoreboardTableProps) {
  const { tournament, scoreboard, connectionStatus, notices, onSelect, onRefresh } = props;
  const { results, weighedCount, bigFish, updatedAt } = scoreboard;
  const { weightUnit } = useSession();
  const movements = useMovements(results);
  const now = useNow();
  const isLargeText = useIsLargeText();

  const isFinal = tournament.status === 'final';
  const lastOnPodium = results[PODIUM_SIZE - 1];
  const isPodiumFull = lastOnPodium !== undefined && lastOnPodium.totalLb > 0;
  const hasPodium = isPodiumFull && !isLargeText;
  const distantOwnResult = results
    .slice(FIRST_SCREEN_RESULT_COUNT)
    .find(({ entrantId }) => entrantId === tournament.myEntrantId);

  function describeGap({ totalLb }: Result) {
    if (!isPodiumFull || totalLb === 0 || totalLb >= lastOnPodium.totalLb) return undefined;
    const gap = formatWeight(sumWeights([lastOnPodium.totalLb, -totalLb]), weightUnit);
    return `${gap} behind ${formatOrdinal(lastOnPodium.place)}`;
  }

  function renderRow(result: Result) {
    const isOwnTeam = result.entrantId === tournament.myEntrantId;
    return (
      <ResultRow
        result={result}
        isFinal={isFinal}
        isOwnTeam={isOwnTeam}
        movement={isFinal ? 0 : (movements.get(result.entrantId) ?? 0)}
        gapText={isOwnTeam ? describeGap(result) : undefined}
        onSelect={onSelect}
      />
    );
  }

  return (
    <RankList
      items={hasPodium ? results.slice(PODIUM_SIZE) : results}
      getKey={({ entrantId }) => entrantId}
      onRefresh={onRefresh}
      headings={<RankHeadings teamHeading="Team" weightHeading={getWeightUnitLabel(weightUnit)} />}
      header={
        <>
          {notices}
          <Row justify="space-between" isWrapping>
            {isFinal ? (
              <Badge label="Final" icon="flag-checkered" color="primary" />
            ) : (
              <LiveBadge connectionStatus={connectionStatus} />
            )}
            <Text variant="secondary">
              {isFinal
                ? joinDetails(formatCount(results.length, 'team'), formatDate(tournament.date, 'UTC', 'full'))
                : joinDetails(
                    describeWeighInProgress(weighedCount, results.length),
                    formatAge(updatedAt, now),
                  )}
            </Text>
          </Row>
          {results.length === 0 && (
            <EmptyState
              icon="scale"
              title={isFinal ? 'No results' : 'No teams yet'}
              message={
                isFinal ? 'This event closed without entrants.' : 'Teams appear here as the host adds them.'
              }
            />
          )}
          {hasPodium && (
            <Podium results={results} ownEntrantId={tournament.myEntrantId} onSelect={onSelect} />
          )}
          {distantOwnResult && <ListGroup>{renderRow(distantOwnResult)}</ListGroup>}
          {bigFish && <BigFishCard bigFish={bigFish} />}
        </>
      }
      renderRow={renderRow}
    />
  );
}

function BigFishCard({ bigFish: { teamName, weightLb, bonusPoints } }: { bigFish: BigFish }) {
  return (
    <Card outlineColor="warning" aria-label="Big fish">
      <ListRow
        isFlush
        title="Big fish"
        subtitle={joinDetails(teamName, bonusPoints > 0 && `+${formatCount(bonusPoints, 'point')}`)}
        leading={<IconTile icon="fish" color="warning" />}
        trailing={<WeightFigure weightLb={weightLb} color="warning" />}
      />
    </Card>
  );
}
