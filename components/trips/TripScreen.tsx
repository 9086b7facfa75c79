import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { createWeightStat } from '@/components/account/createWeightStat';
import { LocationPreview } from '@/components/map/LocationPreview';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { Card, HeroCard } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Divider } from '@/components/ui/Layout';
import { QueryNotice } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatStrip } from '@/components/ui/StatStrip';
import { Text } from '@/components/ui/Text';
import { formatPosition } from '@/domain/mapCamera';
import { joinDetails } from '@/domain/numbers';
import { formatDate, formatDuration, formatZoneName } from '@/domain/time';
import { getBestWeight, getCatchWeights, getLocationDetail, getLocationName } from '@/domain/tripSummary';
import { formatTripHours, getTripDuration } from '@/domain/tripTimes';
import { sumWeights } from '@/domain/weight';
import { useSession } from '@/hooks/account/useSession';
import { useTrip } from '@/hooks/logbook/useTrips';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import type { Trip } from '@/services/api/schema';

import { CatchTimeline } from './CatchTimeline';
import { DeleteTripButton } from './DeleteTripButton';
import { DraftBanner } from './DraftBanner';
import { TripConditionsCard } from './TripConditionsCard';
import { TripQueryScreen } from './TripQueryScreen';

export function TripScreen({ tripId }: { tripId: string }) {
  const { trip, query } = useTrip(tripId);
  return (
    <TripQueryScreen trip={trip} query={query}>
      {(loadedTrip) => <TripDetail trip={loadedTrip} query={query} />}
    </TripQueryScreen>
  );
}

function TripDetail({ trip, query }: { trip: Trip; query: UseQueryResult }) {
  const { isPro } = useSession();
  const isRefused = useSyncStatus(trip.id) === 'refused';

  const editTrip = (step?: 'catches') =>
    router.push({ pathname: '/trips/new', params: { tripId: trip.id, step } });
  const actions = (
    <>
      <IconButton icon="pencil-outline" label="Edit trip" onPress={() => editTrip()} />
      <DeleteTripButton trip={trip} />
    </>
  );

  return (
    <Screen
      header={
        <StackHeader
          title={getLocationName(trip)}
          subtitle={getLocationDetail(trip)}
          actions={isPro && actions}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryNotice query={query} subject="this trip" />
      {isRefused && <SyncBanner />}
      <DraftBanner tripId={trip.id} />
      <TripHero trip={trip} />
      <CatchTimeline trip={trip}>
        {isPro && (
          <Button
            label="Add or edit catches"
            variant="dashed"
            size="small"
            onPress={() => editTrip('catches')}
          />
        )}
      </CatchTimeline>
      {trip.conditions && <TripConditionsCard conditions={trip.conditions} timeZone={trip.timeZone} />}
      {trip.notes !== '' && (
        <Card title="Notes">
          <Text selectable>{trip.notes}</Text>
        </Card>
      )}
      <Card title="Place" accessory={formatPosition(trip)}>
        <LocationPreview lat={trip.lat} lon={trip.lon} />
        {trip.waterId !== null && (
          <Button
            label="Conditions there now"
            icon="waves"
            variant="secondary"
            size="small"
            onPress={() => router.push({ pathname: '/waters/[id]', params: { id: trip.waterId } })}
          />
        )}
      </Card>
    </Screen>
  );
}

function TripHero({ trip }: { trip: Trip }) {
  const { weightUnit } = useSession();
  const { start, timeZone, catches } = trip;
  const weights = getCatchWeights(catches);

  return (
    <HeroCard aria-label="Trip summary">
      <Column gap="xs" align="flex-start">
        <Text variant="title">{formatDate(start, timeZone, 'full')}</Text>
        <Text color="textSecondary">
          {joinDetails(
            `${formatTripHours(trip, timeZone)} ${formatZoneName(start, timeZone)}`,
            formatDuration(getTripDuration(trip)),
          )}
        </Text>
        <SyncBadge recordId={trip.id} />
      </Column>
      <Divider />
      <StatStrip
        variant="plain"
        stats={[
          { label: 'Fish', value: catches.length, color: catches.length > 0 ? 'primary' : 'textMuted' },
          createWeightStat('Best', getBestWeight(catches), weightUnit),
          createWeightStat('Total', weights.length > 0 ? sumWeights(weights) : null, weightUnit),
        ]}
      />
    </HeroCard>
  );
}
