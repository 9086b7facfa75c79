import { ActivityFigure } from '@/components/conditions/ActivityFigure';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { formatNumber } from '@/domain/numbers';
import { formatSpotTotals, formatSpotLocation } from '@/domain/spots';
import { formatAge, HOUR_MS, toMilliseconds } from '@/domain/time';
import { useActivityScore } from '@/hooks/conditions/useActivityScore';
import { useWeather } from '@/hooks/conditions/useWeather';
import { useNow } from '@/hooks/useNow';
import type { Spot, WeatherConditions } from '@/services/api/schema';

export function SpotCard({ spot, onPress }: { spot: Spot; onPress: () => void }) {
  const position = { lat: spot.lat, lon: spot.lon };
  const { data: weather, isPending } = useWeather(position);
  const activity = useActivityScore(weather, position);
  const totals = formatSpotTotals(spot);

  return (
    <Card onPress={onPress}>
      <ListRow
        isFlush
        title={spot.name}
        subtitle={formatSpotLocation(spot)}
        leading={<IconTile icon="map-marker" />}
        trailing={<ActivityFigure activity={activity} />}
      />
      <Row gap="xs" isWrapping>
        {weather && <WeatherBadges weather={weather} />}
        {isPending && <Skeleton width="60%" height={24} />}
        {!weather && !isPending && <Badge icon="cloud-off-outline" label="Weather unavailable" />}
        {totals && <Badge icon="fish" color="primary" label={totals} />}
        <SyncBadge recordId={spot.id} />
      </Row>
    </Card>
  );
}

function WeatherBadges({ weather }: { weather: WeatherConditions }) {
  const { airTempF, sky, windMph, windDirection, alerts, fetchedAt } = weather;
  const now = useNow();
  const alert = alerts?.[0];
  return (
    <>
      <Badge icon="thermometer" label={[`${formatNumber(airTempF)}°F`, sky].filter(Boolean).join(', ')} />
      <Badge icon="weather-windy" label={`${formatNumber(windMph)} mph ${windDirection ?? ''}`.trim()} />
      {alert && <Badge icon="alert-outline" color="danger" label={alert.event} />}
      {now - toMilliseconds(fetchedAt) > HOUR_MS && (
        <Badge icon="clock-outline" color="warning" label={formatAge(fetchedAt, now)} />
      )}
    </>
  );
}
