import { router } from 'expo-router';

import { IconButton } from '@/components/ui/IconButton';

export function FeedButton() {
  return <IconButton icon="account-group-outline" label="Feed" onPress={() => router.push('/feed')} />;
}
