import { useRouter } from 'expo-router';
import { useState } from 'react';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { ShareButton } from '@/components/tournaments/ranking/ShareButton';
import { TabContent } from '@/components/tournaments/TabContent';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback, QueryNotice } from '@/components/ui/QueryView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { joinDetails } from '@/domain/numbers';
import { describeFormat } from '@/domain/tournament/labels';
import { hasStarted } from '@/domain/tournament/schedule';
import { useIsHost, useLiveScoreboard, useRefreshTournament } from '@/hooks/tournaments/useTournaments';
import { useLastValue } from '@/hooks/useLastValue';
import type { Tournament } from '@/services/api/schema';

import { CatchSheet } from './CatchSheet';
import { EntrantsTab } from './EntrantsTab';
import { EntryButton } from './EntryButton';
import { EventCountdown, EventDetails } from './EventSummary';
import { HostActions } from './HostActions';
import { RulesTab } from './RulesTab';
import { ScoreboardTable } from './ScoreboardTable';

export function TournamentDetail({
  tournament,
  initialTab,
}: {
  tournament: Tournament;
  initialTab?: string;
}) {
  const { id, name, status, water, shareUrl } = tournament;
  const router = useRouter();
  const isHost = useIsHost(tournament);
  const refresh = useRefreshTournament(id);
  const { query, connectionStatus } = useLiveScoreboard(tournament);
  const [openEntrantId, setOpenEntrantId] = useState<string | null>(null);
  const shownEntrantId = useLastValue(openEntrantId);

  const tabs = [
    { value: 'scoreboard', label: hasStarted(tournament) ? 'Scoreboard' : 'Overview' },
    { value: 'entrants', label: 'Entrants' },
    { value: 'rules', label: 'Rules' },
  ];
  const [tab, setTab] = useState(tabs.find(({ value }) => value === initialTab)?.value ?? 'scoreboard');

  function renderTab() {
    if (tab === 'rules') return <RulesTab tournament={tournament} onRefresh={refresh} />;
    if (tab === 'entrants') {
      return (
        <EntrantsTab
          tournament={tournament}
          scoreboardVersion={query.data?.version}
          onShowCatch={setOpenEntrantId}
        />
      );
    }
    if (!hasStarted(tournament)) {
      return (
        <TabContent onRefresh={refresh}>
          <QueryNotice query={query} subject="this event" />
          <EventCountdown tournament={tournament} />
          <EventDetails tournament={tournament} />
        </TabContent>
      );
    }
    if (!query.data) {
      return (
        <TabContent onRefresh={refresh}>
          <QueryFallback query={query} />
        </TabContent>
      );
    }
    return (
      <ScoreboardTable
        tournament={tournament}
        scoreboard={query.data}
        connectionStatus={connectionStatus}
        notices={
          <>
            <QueryNotice query={query} subject="results" />
            {isHost && <SyncBanner />}
          </>
        }
        onSelect={setOpenEntrantId}
        onRefresh={refresh}
      />
    );
  }

  const actions = (
    <>
      {isHost && status !== 'final' && (
        <IconButton
          icon="pencil-outline"
          label="Edit tournament"
          onPress={() => router.push(`/tournaments/${id}/edit`)}
        />
      )}
      {status !== 'draft' && (
        <ShareButton csvPath="/tournaments/{id}/results.csv" id={id} name={name} shareUrl={shareUrl} />
      )}
    </>
  );

  return (
    <ScreenFrame
      header={
        <>
          <StackHeader
            title={name}
            subtitle={joinDetails(water.name, describeFormat(tournament).toLowerCase())}
            actions={actions}
          />
          <SegmentedControl label="Tournament" options={tabs} value={tab} onChange={setTab} />
        </>
      }
      footer={
        isHost ? (
          <HostActions tournament={tournament} scoreboardVersion={query.data?.version} />
        ) : (
          status === 'upcoming' && <EntryButton tournament={tournament} />
        )
      }
    >
      {renderTab()}
      <CatchSheet
        tournament={tournament}
        scoreboard={query.data}
        entrantId={shownEntrantId}
        isOpen={openEntrantId !== null}
        onClose={() => setOpenEntrantId(null)}
      />
    </ScreenFrame>
  );
}
