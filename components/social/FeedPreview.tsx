import { router } from 'expo-router';

import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { joinDetails } from '@/domain/numbers';
import { formatAge } from '@/domain/time';
import { formatWeight } from '@/domain/weight';
import { useSession } from '@/hooks/account/useSession';
import { useFeedPosts } from '@/hooks/social/usePosts';
import { useNow } from '@/hooks/useNow';

/** The newest post of the feed, for Home. Renders nothing without one. */
export function FeedPreview() {
  const { isPro } = useSession();
  return isPro && <LatestPost />;
}

function LatestPost() {
  const { weightUnit } = useSession();
  const now = useNow();
  const post = useFeedPosts().data?.[0];
  if (!post) return null;

  const openFeed = () => router.push('/feed');
  return (
    <>
      <SectionHeader title="From anglers you follow" action={{ label: 'See all', onPress: openFeed }} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon="fish" />}
          title={joinDetails(post.species, post.weightLb !== null && formatWeight(post.weightLb, weightUnit))}
          subtitle={joinDetails(post.angler.displayName, formatAge(post.caughtAt, now))}
          onPress={openFeed}
        />
      </ListGroup>
    </>
  );
}
