import { router } from 'expo-router';

import { SyncStatusBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { DateTile } from '@/components/ui/DateTile';
import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { formatNumber, joinDetails } from '@/domain/numbers';
import { formatDuration, formatTime } from '@/domain/time';
import { getBestWeight, getLocationName } from '@/domain/tripSummary';
import { getTripDuration } from '@/domain/tripTimes';
import { formatWeight } from '@/domain/weight';
import { useSession } from '@/hooks/account/useSession';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import type { Trip } from '@/services/api/schema';

import { ActivityBadge } from './ActivityBadge';

export function TripCard({ trip }: { trip: Trip }) {
  const { weightUnit } = useSession();
  const syncStatus = useSyncStatus(trip.id);
  const catchCount = trip.catches.length;
  const bestWeightLb = getBestWeight(trip.catches);
  const { waterTempF = null, activityScore = null } = trip.conditions ?? {};
  const hasBadges = (bestWeightLb ?? waterTempF ?? activityScore) !== null || syncStatus !== 'synced';

  return (
    <Card onPress={() => router.push(`/trips/${trip.id}`)}>
      <ListRow
        isFlush
        title={getLocationName(trip)}
        subtitle={joinDetails(
          (trip.spotName && trip.waterName) ?? formatTime(trip.start, trip.timeZone),
          formatDuration(getTripDuration(trip)),
        )}
        leading={<DateTile date={trip.start} timeZone={trip.timeZone} heading="weekday" />}
        trailing={
          <Figure
            value={catchCount}
            caption="fish"
            color={catchCount > 0 ? 'primary' : 'textMuted'}
            align="right"
          />
        }
      />
      {hasBadges && (
        <Row gap="xs" isWrapping>
          {bestWeightLb !== null && (
            <Badge icon="fish" label={`Best ${formatWeight(bestWeightLb, weightUnit)}`} />
          )}
          {waterTempF !== null && <Badge icon="thermometer" label={`${formatNumber(waterTempF)}°F`} />}
          {activityScore !== null && <ActivityBadge score={activityScore} />}
          <SyncStatusBadge status={syncStatus} />
        </Row>
      )}
    </Card>
  );
}
