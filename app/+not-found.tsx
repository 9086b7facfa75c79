import { useRouter } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundRoute() {
  const router = useRouter();
  return (
    <Screen header={<StackHeader title="Not found" />}>
      <EmptyState
        icon="map-marker-question-outline"
        title="That link leads nowhere"
        message="It may be mistyped, or meant for a newer version of Weighpoint."
        action={{ label: 'Find a water', icon: 'waves', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
