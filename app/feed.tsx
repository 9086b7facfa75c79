import { ProGate } from '@/components/account/ProGate';
import { FeedScreen } from '@/components/social/FeedScreen';

export default function FeedRoute() {
  return (
    <ProGate>
      <FeedScreen />
    </ProGate>
  );
}
