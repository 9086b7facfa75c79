import { HeaderButtons } from '@/components/account/HeaderButtons';
import { FeedPreview } from '@/components/social/FeedPreview';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { LiveTournamentCard } from '@/components/tournaments/LiveTournamentCard';
import { OfflineBanner } from '@/components/ui/Banner';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { formatDate, getDeviceTimeZone } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { useRefetchAll } from '@/hooks/useRefetchAll';

import { HomeWaters } from './HomeWaters';
import { MoonCard } from './MoonCard';
import { SearchBar } from './SearchBar';

function getGreeting(now: number): string {
  const hour = new Date(now).getHours();
  if (hour < 12) return 'Good morning';
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function HomeScreen() {
  const now = useNow();
  const refetchAll = useRefetchAll();
  return (
    <Screen
      onRefresh={refetchAll}
      header={
        <>
          <TabHeader
            title={getGreeting(now)}
            subtitle={formatDate(now, getDeviceTimeZone(), 'long')}
            actions={<HeaderButtons />}
          />
          <SearchBar />
        </>
      }
    >
      <OfflineBanner message="Offline. Waters you've opened still show their last conditions." />
      <SyncBanner />
      <HomeWaters now={now} />
      <LiveTournamentCard />
      <FeedPreview />
      <MoonCard now={now} />
    </Screen>
  );
}
