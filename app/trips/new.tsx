import { useLocalSearchParams } from 'expo-router';

import { ProGate } from '@/components/account/ProGate';
import { EditTripScreen } from '@/components/tripLogger/EditTripScreen';
import { NewTripScreen } from '@/components/tripLogger/NewTripScreen';

type Params = Partial<Record<'tripId' | 'step' | 'spotId' | 'waterId', string>>;

export default function TripLoggerRoute() {
  const { tripId, step, spotId, waterId } = useLocalSearchParams<Params>();
  return (
    <ProGate requiresActive>
      {tripId ? (
        <EditTripScreen tripId={tripId} opensCatches={step === 'catches'} />
      ) : (
        <NewTripScreen spotId={spotId} waterId={waterId} />
      )}
    </ProGate>
  );
}
