import { useLocalSearchParams } from 'expo-router';

import { ProGate } from '@/components/account/ProGate';
import { AnglerScreen } from '@/components/social/AnglerScreen';

export default function AnglerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ProGate>
      <AnglerScreen anglerId={id} />
    </ProGate>
  );
}
