import { ProGate } from '@/components/account/ProGate';
import { AnglersScreen } from '@/components/social/AnglersScreen';

export default function AnglersRoute() {
  return (
    <ProGate>
      <AnglersScreen />
    </ProGate>
  );
}
