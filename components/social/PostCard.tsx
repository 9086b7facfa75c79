import { router } from 'expo-router';
import { memo } from 'react';

import { AnglerAvatar } from '@/components/account/AnglerAvatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { joinDetails } from '@/domain/numbers';
import { formatAge } from '@/domain/time';
import { useSession } from '@/hooks/account/useSession';
import { useNow } from '@/hooks/useNow';
import type { Post } from '@/services/api/schema';

import { getAnglerColor } from './anglerColor';
import { PostPicture } from './PostPicture';
import { ReactionBar } from './ReactionBar';

interface PostCardProps {
  post: Post;
  onOpenOptions: (post: Post) => void;
}

export const PostCard = memo(function PostCard({ post, onOpenOptions }: PostCardProps) {
  const { user } = useSession();
  const now = useNow();
  const { angler } = post;

  return (
    <Card aria-label={`Catch by ${angler.displayName}`}>
      <ListRow
        isFlush
        leading={<AnglerAvatar angler={angler} color={getAnglerColor(angler.id)} />}
        title={angler.displayName}
        subtitle={joinDetails(post.waterName, formatAge(post.caughtAt, now))}
        onPress={() => router.navigate(`/anglers/${angler.id}`)}
        trailing={null}
        action={
          angler.id !== user?.id && (
            <IconButton
              icon="dots-horizontal"
              variant="plain"
              label={`Options for ${angler.displayName}'s catch`}
              onPress={() => onOpenOptions(post)}
            />
          )
        }
      />
      <PostPicture post={post} />
      <ReactionBar post={post} />
    </Card>
  );
});
