import { useLocalSearchParams } from 'expo-router';

import { ProGate } from '@/components/account/ProGate';
import { TripScreen } from '@/components/trips/TripScreen';

export default function TripRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ProGate>
      <TripScreen tripId={id} />
    </ProGate>
  );
}
