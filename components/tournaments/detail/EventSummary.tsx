import { useRouter } from 'expo-router';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { HeroCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/numbers';
import { DAY_MS, formatDate, formatDuration, formatZoneName, getTimeZoneAt } from '@/domain/time';
import { describeFormat } from '@/domain/tournament/labels';
import { formatHours, hasStarted } from '@/domain/tournament/schedule';
import { useNow } from '@/hooks/useNow';
import type { Tournament } from '@/services/api/schema';

function formatLocalHours(tournament: Tournament): string {
  const timeZone = getTimeZoneAt(tournament.water.lat, tournament.water.lon);
  return `${formatHours(tournament)} ${formatZoneName(tournament.startAt, timeZone)}`;
}

/** Takes the scoreboard's place until the event starts. */
export function EventCountdown({ tournament }: { tournament: Tournament }) {
  const { status, date, startAt, entrantCount, myEntrantId } = tournament;
  const remainingMs = Date.parse(startAt) - useNow();
  const remainingTime =
    remainingMs < 2 * DAY_MS ? formatDuration(remainingMs) : `${Math.round(remainingMs / DAY_MS)} days`;

  return (
    <>
      {status === 'draft' && (
        <Banner icon="pencil-outline" message="This is a draft. Only you can see it until you publish." />
      )}
      <HeroCard title={remainingMs > 0 ? 'Starts in' : 'Starts'}>
        <Column gap="xs">
          <Text variant="hero" color="primary">
            {remainingMs > 0 ? remainingTime : 'When published'}
          </Text>
          <Text weight="semibold">{formatDate(date, 'UTC', 'long')}</Text>
          <Text variant="secondary">{formatLocalHours(tournament)}</Text>
        </Column>
        <Row isWrapping>
          <Badge label={describeFormat(tournament)} icon="scale" />
          <Badge label={formatCount(entrantCount, 'team')} icon="account-group-outline" />
          {myEntrantId !== null && <Badge label="You’re in" icon="check" color="primary" />}
        </Row>
      </HeroCard>
    </>
  );
}

export function EventDetails({ tournament }: { tournament: Tournament }) {
  const router = useRouter();
  const { date, water, hostName, seriesId, seriesName } = tournament;

  return (
    <ListGroup>
      {hasStarted(tournament) && (
        <ListRow
          title={formatDate(date, 'UTC', 'full')}
          subtitle={formatLocalHours(tournament)}
          leading={<IconTile icon="calendar-outline" />}
        />
      )}
      <ListRow
        title={`${water.name}, ${water.state}`}
        subtitle="Conditions and best windows"
        leading={<IconTile icon="waves" />}
        onPress={() => router.push(`/waters/${water.id}`)}
      />
      {seriesId !== null && (
        <ListRow
          title={seriesName ?? 'Series'}
          subtitle="Season standings"
          leading={<IconTile icon="flag-outline" color="info" />}
          onPress={() => router.push(`/series/${seriesId}`)}
        />
      )}
      <ListRow
        title={hostName}
        subtitle="Host"
        leading={<IconTile icon="bullhorn-outline" color="warning" />}
      />
    </ListGroup>
  );
}
