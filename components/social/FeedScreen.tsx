import { router } from 'expo-router';

import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { formatCount } from '@/domain/numbers';
import { useAnglerList } from '@/hooks/social/useAnglers';
import { useFeedPosts } from '@/hooks/social/usePosts';

import { EmptyFeed } from './EmptyFeed';
import { PostList } from './PostList';
import { useModerationSheet } from './useModerationSheet';

export function FeedScreen() {
  const posts = useFeedPosts();
  const followedAnglers = useAnglerList('followed').data;
  const { openModerationSheet, moderationSheet } = useModerationSheet();

  return (
    <ScreenFrame
      header={
        <StackHeader
          title="Feed"
          subtitle={followedAnglers && `Following ${formatCount(followedAnglers.length, 'angler')}`}
          actions={
            <IconButton
              icon="account-search-outline"
              label="Anglers"
              onPress={() => router.push('/anglers')}
            />
          }
        />
      }
    >
      <PostList query={posts} emptyState={<EmptyFeed />} onOpenOptions={openModerationSheet} />
      {moderationSheet}
    </ScreenFrame>
  );
}
