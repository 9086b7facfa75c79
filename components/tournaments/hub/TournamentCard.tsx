import { useRouter } from 'expo-router';

import { LiveBadge } from '@/components/tournaments/ranking/LiveBadge';
import { TrailingIcon } from '@/components/tournaments/TrailingIcon';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { DateTile } from '@/components/ui/DateTile';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount, joinDetails } from '@/domain/numbers';
import { describeFormat } from '@/domain/tournament/labels';
import { formatHours } from '@/domain/tournament/schedule';
import { useIsHost } from '@/hooks/tournaments/useTournaments';
import type { Tournament } from '@/services/api/schema';

interface TournamentCardProps {
  tournament: Tournament;
  /** On a series' own screen, where its name is redundant and statuses are mixed. */
  isInSeries?: boolean;
}

export function TournamentCard({ tournament, isInSeries }: TournamentCardProps) {
  const router = useRouter();
  const isHost = useIsHost(tournament);
  const { id, name, date, water, status, entrantCount, seriesName, myEntrantId } = tournament;
  const isFinal = status === 'final';

  return (
    <Card onPress={() => router.push(`/tournaments/${id}`)}>
      <ListRow
        isFlush
        title={name}
        subtitle={joinDetails(`${water.name}, ${water.state}`, !isFinal && formatHours(tournament))}
        leading={<DateTile date={date} timeZone="UTC" />}
        trailing={<TrailingIcon name="chevron-right" />}
      />
      <Row isWrapping>
        {status === 'live' && <LiveBadge />}
        {status === 'draft' && <Badge label="Draft" icon="pencil-outline" color="warning" />}
        {isFinal && isInSeries && <Badge label="Final" icon="flag-checkered" />}
        <Badge label={describeFormat(tournament)} icon="scale" />
        {entrantCount > 0 && <Badge label={formatCount(entrantCount, 'team')} icon="account-group-outline" />}
        {myEntrantId !== null && (
          <Badge label={isFinal ? 'You fished' : 'You’re in'} icon="check" color="primary" />
        )}
        {isHost && status !== 'draft' && !isInSeries && (
          <Badge label="Your event" icon="bullhorn-outline" color="primary" />
        )}
        {seriesName !== null && !isInSeries && <Badge label={seriesName} icon="flag-outline" color="info" />}
      </Row>
    </Card>
  );
}
