import { useLocalSearchParams } from 'expo-router';

import { ConditionsScreen } from '@/components/conditions/ConditionsScreen';

export default function ConditionsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ConditionsScreen waterId={id} />;
}
