import { ProGate } from '@/components/account/ProGate';
import { MapScreen } from '@/components/map/MapScreen';

export default function MapRoute() {
  return (
    <ProGate>
      <MapScreen />
    </ProGate>
  );
}
