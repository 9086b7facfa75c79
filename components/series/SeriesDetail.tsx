import { useRouter } from 'expo-router';
import { useState } from 'react';

import { ShareButton } from '@/components/tournaments/ranking/ShareButton';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { describeSeriesProgress } from '@/domain/tournament/labels';
import { useIsHost } from '@/hooks/tournaments/useTournaments';
import type { Series } from '@/services/api/schema';

import { EventsTab } from './EventsTab';
import { RosterTab } from './RosterTab';
import { StandingsTab } from './StandingsTab';

const TABS = [
  { value: 'standings', label: 'Standings' },
  { value: 'events', label: 'Events' },
  { value: 'roster', label: 'Roster' },
] as const;
const TAB_COMPONENTS = { standings: StandingsTab, events: EventsTab, roster: RosterTab };

export function SeriesDetail({ series }: { series: Series }) {
  const { id, name, eventCount, shareUrl } = series;
  const router = useRouter();
  const isHost = useIsHost(series);
  const [tab, setTab] = useState<keyof typeof TAB_COMPONENTS>(
    isHost && eventCount === 0 ? 'events' : 'standings',
  );
  const Tab = TAB_COMPONENTS[tab];

  const hostButtons = {
    standings: null,
    events: (
      <Button label="Add event" icon="plus" onPress={() => router.push(`/tournaments/new?seriesId=${id}`)} />
    ),
    roster: (
      <Button
        label="Add teams"
        icon="account-multiple-plus-outline"
        onPress={() => router.push(`/series/${id}/teams/new`)}
      />
    ),
  };

  return (
    <ScreenFrame
      header={
        <>
          <StackHeader
            title={name}
            subtitle={describeSeriesProgress(series)}
            actions={
              <>
                {isHost && (
                  <IconButton
                    icon="pencil-outline"
                    label="Edit series"
                    onPress={() => router.push(`/series/${id}/edit`)}
                  />
                )}
                <ShareButton csvPath="/series/{id}/standings.csv" id={id} name={name} shareUrl={shareUrl} />
              </>
            }
          />
          <SegmentedControl label="Series" options={TABS} value={tab} onChange={setTab} />
        </>
      }
      footer={isHost && hostButtons[tab]}
    >
      <Tab series={series} />
    </ScreenFrame>
  );
}
