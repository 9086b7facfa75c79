import { useState } from 'react';

import { LiveBadge } from '@/components/tournaments/ranking/LiveBadge';
import { RankList } from '@/components/tournaments/ranking/RankList';
import { RankHeadings } from '@/components/tournaments/ranking/RankRow';
import { RuleList } from '@/components/tournaments/ranking/RuleList';
import { HeroCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Figure } from '@/components/ui/Figure';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback, QueryNotice } from '@/components/ui/QueryView';
import { formatCount, joinDetails } from '@/domain/numbers';
import { getWeightUnitLabel } from '@/domain/weight';
import { useSession } from '@/hooks/account/useSession';
import { useLiveStandings, useRefreshSeries } from '@/hooks/tournaments/useSeries';
import { useLastValue } from '@/hooks/useLastValue';
import type { Series, Standings } from '@/services/api/schema';
import type { ConnectionStatus } from '@/services/realtime/RealtimeClient';

import { StandingRow } from './StandingRow';
import { StandingSheet } from './StandingSheet';

export function StandingsTab({ series }: { series: Series }) {
  const { weightUnit } = useSession();
  const { query, connectionStatus } = useLiveStandings(series.id);
  const [openTeamId, setOpenTeamId] = useState<string | null>(null);
  const shownTeamId = useLastValue(openTeamId);
  const { results = [], events = [] } = query.data ?? {};
  const selectedStanding = results.find(({ teamId }) => teamId === shownTeamId);

  return (
    <>
      <RankList
        items={results}
        getKey={({ teamId }) => teamId}
        onRefresh={useRefreshSeries(series.id)}
        headings={
          <RankHeadings teamHeading="Team, points by event" weightHeading={getWeightUnitLabel(weightUnit)} />
        }
        header={
          <>
            <QueryNotice query={query} subject="standings" />
            {query.data ? (
              <SeasonLeader standings={query.data} connectionStatus={connectionStatus} />
            ) : (
              <QueryFallback query={query} />
            )}
          </>
        }
        footer={<RuleList title="How points work" sentences={series.ruleSentences} />}
        renderRow={(standing) => (
          <StandingRow
            standing={standing}
            isOwnTeam={standing.teamId === series.myTeamId}
            onSelect={setOpenTeamId}
          />
        )}
      />
      {selectedStanding && (
        <StandingSheet
          standing={selectedStanding}
          events={events}
          isOpen={openTeamId !== null}
          onClose={() => setOpenTeamId(null)}
        />
      )}
    </>
  );
}

function SeasonLeader({
  standings,
  connectionStatus,
}: {
  standings: Standings;
  connectionStatus: ConnectionStatus;
}) {
  const [leader, runnerUp] = standings.results;
  if (!leader || leader.points === 0) {
    return (
      <EmptyState
        icon="podium"
        title="No points yet"
        message="Standings start with the first fish weighed."
      />
    );
  }

  const isLive = standings.events.some(({ status }) => status === 'live');
  const margin = leader.points - (runnerUp?.points ?? leader.points);
  return (
    <HeroCard
      color="warning"
      title="Season leader"
      accessory={isLive && <LiveBadge connectionStatus={connectionStatus} />}
    >
      <ListRow
        isFlush
        title={leader.teamName}
        subtitle={joinDetails(
          leader.winCount > 0 && formatCount(leader.winCount, 'win'),
          leader.isTied && 'tied for the lead',
          margin > 0 && `leads by ${margin}`,
        )}
        leading={<IconTile icon="crown" color="warning" />}
        trailing={<Figure variant="hero" color="warning" value={leader.points} />}
      />
    </HeroCard>
  );
}
