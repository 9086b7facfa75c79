import { TripQueryScreen } from '@/components/trips/TripQueryScreen';
import { useSession } from '@/hooks/account/useSession';
import { useTrip } from '@/hooks/logbook/useTrips';
import { useTripDraft } from '@/hooks/tripLogger/useTripDraft';
import { LOGGER_STEPS } from '@/hooks/tripLogger/useTripLogger';
import { useLastValue } from '@/hooks/useLastValue';
import { toTripForm } from '@/services/tripLogger/tripForm';

import { TripLoggerScreen } from './TripLoggerScreen';

export function EditTripScreen({ tripId, opensCatches }: { tripId: string; opensCatches: boolean }) {
  const { trip, query } = useTrip(tripId);
  const { weightUnit } = useSession();
  const stepIndex = opensCatches ? LOGGER_STEPS.length - 1 : 0;

  // Changes in progress outlive a deletion on another phone, and saving them can restore the trip.
  const draft = useTripDraft(tripId);
  const editedTrip = useLastValue(trip ?? draft?.original ?? null) ?? trip;

  return (
    <TripQueryScreen trip={editedTrip} query={query}>
      {(original) => (
        <TripLoggerScreen
          tripId={tripId}
          createDraft={() => ({ stepIndex, values: toTripForm(original, weightUnit), original })}
        />
      )}
    </TripQueryScreen>
  );
}
