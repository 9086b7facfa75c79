import { useRouter } from 'expo-router';

import { WeightFigure } from '@/components/account/WeightFigure';
import { HeroCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { formatCount, joinDetails } from '@/domain/numbers';
import { formatTime, getTimeZoneAt } from '@/domain/time';
import { useSession } from '@/hooks/account/useSession';
import { useLiveScoreboard, useTournamentList } from '@/hooks/tournaments/useTournaments';
import type { Tournament } from '@/services/api/schema';

import { LiveBadge } from './ranking/LiveBadge';

/** Home's "Live now" section: the viewer's own live event, or else any. Renders nothing when none is live. */
export function LiveTournamentCard() {
  const router = useRouter();
  const { isSignedIn } = useSession();
  const ownTournament = useTournamentList({ status: 'live', mine: true }, isSignedIn).data?.tournaments[0];
  const anyTournament = useTournamentList({ status: 'live' }).data?.tournaments[0];
  const tournament = ownTournament ?? anyTournament;
  if (!tournament) return null;

  return (
    <>
      <SectionHeader
        title="Live now"
        action={{ label: 'All tournaments', onPress: () => router.navigate('/tournaments?tab=live') }}
      />
      <LiveSummary tournament={tournament} />
    </>
  );
}

function LiveSummary({ tournament }: { tournament: Tournament }) {
  const router = useRouter();
  const { query, connectionStatus } = useLiveScoreboard(tournament);
  const { id, name, water, endAt, entrantCount } = tournament;
  const leader = query.data?.results.find(({ totalLb }) => totalLb > 0);

  return (
    <HeroCard color="warning" onPress={() => router.push(`/tournaments/${id}`)}>
      <Row justify="space-between" isWrapping>
        <LiveBadge connectionStatus={connectionStatus} />
        <Text variant="secondary">Weigh-in {formatTime(endAt, getTimeZoneAt(water.lat, water.lon))}</Text>
      </Row>
      <Column gap="none">
        <Text variant="heading">{name}</Text>
        <Text variant="secondary">
          {joinDetails(`${water.name}, ${water.state}`, formatCount(entrantCount, 'team'))}
        </Text>
      </Column>
      {leader && (
        <Row>
          <Icon name="crown" color="warning" />
          <Column isFlexible>
            <Text weight="semibold">{leader.teamName}</Text>
          </Column>
          <WeightFigure weightLb={leader.totalLb} />
        </Row>
      )}
    </HeroCard>
  );
}
