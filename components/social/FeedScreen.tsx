import { router } from 'expo-router';
import { useState } from 'react';

import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { formatCount } from '@/domain/numbers';
import { useAnglerList } from '@/hooks/social/useAnglers';
import { useFeedPosts } from '@/hooks/social/usePosts';

import { EmptyFeed } from './EmptyFeed';
import { ModerationSheet, type ModerationTarget } from './ModerationSheet';
import { PostList } from './PostList';

export function FeedScreen() {
  const posts = useFeedPosts();
  const followedAnglers = useAnglerList('followed').data;
  const [moderationTarget, setModerationTarget] = useState<ModerationTarget | null>(null);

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
      <PostList query={posts} emptyState={<EmptyFeed />} onOpenOptions={setModerationTarget} />
      <ModerationSheet target={moderationTarget} onClose={() => setModerationTarget(null)} />
    </ScreenFrame>
  );
}
