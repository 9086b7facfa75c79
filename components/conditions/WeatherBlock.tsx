import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { QueryFallback, QueryNotice } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { calculateActivityScore } from '@/domain/activityScore';
import { getMoon } from '@/domain/astronomy';
import { useWeather } from '@/hooks/conditions/useWeather';

import { ActivityHero } from './ActivityHero';
import { getBlockState, type BlockProps } from './BlockView';
import { WeatherAlerts } from './WeatherAlerts';
import { WeatherStrip } from './WeatherStrip';

function WeatherSkeleton() {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="lg">
      <Skeleton width="40%" height={64} />
      <Skeleton height={10} />
      <Skeleton width="70%" height={24} />
      <Skeleton height={76} />
    </Column>
  );
}

/** Alerts, the activity score and the weather behind it. */
export function WeatherBlock({ water, timeZone, now }: BlockProps) {
  const query = getBlockState(useWeather({ waterId: water.id }));
  const weather = query.data;

  if (!weather) {
    return (
      <Card title="Weather">
        <QueryFallback query={query} variant="block" skeleton={<WeatherSkeleton />} />
      </Card>
    );
  }

  const activity = calculateActivityScore(weather, water, now);
  return (
    <>
      <WeatherAlerts alerts={weather.alerts} timeZone={timeZone} now={now} />
      <QueryNotice query={query} variant="block" />
      {activity ? (
        <>
          <ActivityHero activity={activity} position={water} now={now} />
          <WeatherStrip weather={weather} position={water} moon={getMoon(now)} />
        </>
      ) : (
        <Card title="Weather">
          <Text color="textSecondary">
            The National Weather Service has no forecast here, so there is no activity score.
          </Text>
        </Card>
      )}
    </>
  );
}
