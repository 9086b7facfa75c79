import { MissingTripScreen } from '@/components/trips/MissingTripScreen';
import { useSession } from '@/hooks/account/useSession';
import { useTrip } from '@/hooks/logbook/useTrips';
import { LOGGER_STEPS } from '@/hooks/tripLogger/useTripLogger';
import { toTripForm } from '@/services/tripLogger/tripForm';

import { TripLoggerScreen } from './TripLoggerScreen';

export function EditTripScreen({ tripId, opensCatches }: { tripId: string; opensCatches: boolean }) {
  const { trip, query } = useTrip(tripId);
  const { weightUnit } = useSession();
  const stepIndex = opensCatches ? LOGGER_STEPS.length - 1 : 0;

  if (!trip) return <MissingTripScreen isDeleted={trip === null} query={query} />;
  return (
    <TripLoggerScreen
      tripId={tripId}
      createDraft={() => ({ stepIndex, values: toTripForm(trip, weightUnit), original: trip })}
    />
  );
}
