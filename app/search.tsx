import { useLocalSearchParams } from 'expo-router';

import { SearchScreen } from '@/components/waters/SearchScreen';

export default function SearchRoute() {
  const { near } = useLocalSearchParams<{ near?: string }>();
  return <SearchScreen isNearby={near === 'me'} />;
}
