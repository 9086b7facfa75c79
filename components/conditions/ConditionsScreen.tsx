import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';

import { CommunitySpeciesBlock } from '@/components/logbook/CommunitySpeciesBlock';
import { WaterActions } from '@/components/spots/WaterActions';
import { WaterTournamentsBlock } from '@/components/tournaments/WaterTournamentsBlock';
import { OfflineBanner } from '@/components/ui/Banner';
import { StackHeader } from '@/components/ui/Header';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { ReachPicker } from '@/components/waters/ReachPicker';
import { waterTypes } from '@/components/waters/waterTypes';
import { stateNames } from '@/constants/states';
import { joinDetails } from '@/domain/numbers';
import { formatZoneName, getTimeZoneAt } from '@/domain/time';
import { useSession } from '@/hooks/account/useSession';
import { useWeather } from '@/hooks/conditions/useWeather';
import { useNow } from '@/hooks/useNow';
import { useRefetchAll } from '@/hooks/useRefetchAll';
import { useWater } from '@/hooks/waters/useWaters';
import type { Water } from '@/services/api/schema';
import { addRecentWater } from '@/store/recentWaters';

import { BestWindowsBlock } from './BestWindowsBlock';
import { MoonBlock } from './MoonBlock';
import { TidesBlock } from './TidesBlock';
import { WaterBlock } from './WaterBlock';
import { WeatherBlock } from './WeatherBlock';

function WaterConditions({ water }: { water: Water }) {
  const [dayOffset, setDayOffset] = useState(0);
  const now = useNow();
  const { isPro } = useSession();
  const refetchAll = useRefetchAll();
  const weather = useWeather({ waterId: water.id });
  useEffect(() => addRecentWater(water), [water]);

  const timeZone = getTimeZoneAt(water.lat, water.lon);
  const subtitle = joinDetails(
    waterTypes[water.type].label,
    stateNames[water.state] ?? water.state,
    `times in ${formatZoneName(now, timeZone)}`,
  );
  const blockProps = { water, timeZone, now };
  const dayProps = { dayOffset, onDayOffsetChange: setDayOffset };

  return (
    <Screen
      header={<StackHeader title={water.name} subtitle={subtitle} />}
      footer={isPro && <WaterActions water={water} />}
      onRefresh={refetchAll}
    >
      <OfflineBanner subject="conditions" updatedAt={weather.data?.fetchedAt} />
      <ReachPicker water={water} />
      <WeatherBlock {...blockProps} />
      <BestWindowsBlock {...blockProps} {...dayProps} />
      <MoonBlock {...blockProps} dayOffset={dayOffset} />
      <WaterBlock {...blockProps} />
      {water.type !== 'lake' && <TidesBlock {...blockProps} {...dayProps} />}
      <CommunitySpeciesBlock waterId={water.id} />
      <WaterTournamentsBlock water={water} />
    </Screen>
  );
}

export function ConditionsScreen({ waterId }: { waterId: string }) {
  const router = useRouter();
  const query = useWater(waterId);
  return (
    <QueryScreen
      title="Conditions"
      query={query}
      notFound={{
        icon: 'map-search-outline',
        title: "We can't find that water",
        message: 'The link may be out of date.',
        action: { label: 'Search waters', onPress: () => router.replace('/search') },
      }}
    >
      {(water) => <WaterConditions key={waterId} water={water} />}
    </QueryScreen>
  );
}
