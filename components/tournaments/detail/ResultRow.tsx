import { RankRow } from '@/components/tournaments/ranking/RankRow';
import { joinDetails, MISSING_VALUE } from '@/domain/numbers';
import { describeCatch, describeResult, formatPlace } from '@/domain/tournament/labels';
import { formatWeightFigure } from '@/domain/weight';
import { useSession } from '@/hooks/account/useSession';
import type { Result } from '@/services/api/schema';

interface ResultRowProps {
  result: Result;
  isFinal: boolean;
  isOwnTeam: boolean;
  movement: number;
  /** Such as "2.78 lb behind 3rd". */
  gapText?: string;
  onSelect: (entrantId: string) => void;
}

export function ResultRow({ result, isFinal, gapText, ...rowProps }: ResultRowProps) {
  const { weightUnit } = useSession();
  const { entrantId, teamName, status, totalLb, points, isGuest } = result;
  const isWaiting = status === 'pending' && !isFinal;

  return (
    <RankRow
      {...rowProps}
      id={entrantId}
      aria-label={isWaiting ? `${teamName}, not weighed` : describeResult(result, weightUnit)}
      place={isWaiting ? MISSING_VALUE : formatPlace(result)}
      teamName={teamName}
      isGuest={isGuest}
      details={joinDetails(describeCatch(result, weightUnit), gapText)}
      weight={totalLb > 0 ? formatWeightFigure(totalLb, weightUnit) : MISSING_VALUE}
      points={isWaiting || isGuest ? MISSING_VALUE : String(points)}
    />
  );
}
