import { useRouter } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateTile } from '@/components/ui/DateTile';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { formatCount, joinDetails } from '@/domain/numbers';
import { formatHours } from '@/domain/tournament/schedule';
import { useRequireSignIn } from '@/hooks/account/useRequireSignIn';
import { useTournamentList } from '@/hooks/tournaments/useTournaments';
import type { WaterSummary } from '@/services/api/schema';

import { LiveBadge } from './ranking/LiveBadge';

const MAX_ROW_COUNT = 3;

/** The live and upcoming tournaments at one water, for the Conditions screen. */
export function WaterTournamentsBlock({ water }: { water: Pick<WaterSummary, 'id' | 'name'> }) {
  const router = useRouter();
  const requireSignIn = useRequireSignIn();
  const query = useTournamentList({ status: 'active', waterId: water.id, limit: MAX_ROW_COUNT });

  if (query.data?.tournaments.length === 0) {
    const openEditor = () => router.push({ pathname: '/tournaments/new', params: { waterId: water.id } });
    return (
      <EmptyState
        icon="trophy-outline"
        title="No tournaments here yet"
        message={`Running one on ${water.name}?`}
        action={{ label: 'Create tournament', onPress: () => requireSignIn(openEditor) }}
      />
    );
  }

  const openHub = (tab: string) =>
    router.dismissTo({ pathname: '/tournaments', params: { tab, waterId: water.id, waterName: water.name } });

  return (
    <Card title="Tournaments here">
      <QueryView query={query} variant="block" subject="tournaments">
        {({ tournaments }) => (
          <>
            {tournaments.map((tournament) => (
              <ListRow
                key={tournament.id}
                isFlush
                title={tournament.name}
                subtitle={joinDetails(formatHours(tournament), formatCount(tournament.entrantCount, 'team'))}
                leading={<DateTile date={tournament.date} timeZone="UTC" />}
                trailing={tournament.status === 'live' ? <LiveBadge /> : undefined}
                onPress={() => router.push(`/tournaments/${tournament.id}`)}
              />
            ))}
            <Button
              label="All tournaments here"
              variant="secondary"
              size="small"
              onPress={() =>
                openHub(tournaments.every(({ status }) => status === 'live') ? 'live' : 'upcoming')
              }
            />
          </>
        )}
      </QueryView>
    </Card>
  );
}
