import { AnglerAvatar } from '@/components/account/AnglerAvatar';
import { HeroCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { QueryFallback } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StatStrip } from '@/components/ui/StatStrip';
import { Text } from '@/components/ui/Text';
import { formatInTimeZone, getDeviceTimeZone } from '@/domain/time';
import { formatWeightFigure, getWeightUnitLabel } from '@/domain/weight';
import { useSession } from '@/hooks/account/useSession';
import { useAnglerProfile } from '@/hooks/social/useAnglers';
import { useAnglerPosts } from '@/hooks/social/usePosts';
import { useGoBack } from '@/hooks/useGoBack';
import { ApiError } from '@/services/api/ApiError';
import type { AnglerProfile } from '@/services/api/schema';

import { getAnglerColor } from './anglerColor';
import { FollowButton } from './FollowButton';
import { PostList } from './PostList';
import { useModerationSheet } from './useModerationSheet';

export function AnglerScreen({ anglerId }: { anglerId: string }) {
  const { user } = useSession();
  const goBack = useGoBack();
  const profile = useAnglerProfile(anglerId);
  const posts = useAnglerPosts(anglerId);
  const { openModerationSheet, moderationSheet } = useModerationSheet(goBack);

  // A saved copy must not outlive a block or a deletion.
  if (profile.error instanceof ApiError && profile.error.code === 'notFound') {
    return (
      <Screen header={<StackHeader title="Angler" />}>
        <EmptyState
          icon="account-off-outline"
          title="This angler isn't available"
          action={{ label: 'Go back', onPress: goBack }}
        />
      </Screen>
    );
  }
  if (!profile.data) {
    return (
      <Screen header={<StackHeader title="Angler" />}>
        <QueryFallback query={profile} />
      </Screen>
    );
  }

  const { angler } = profile.data;
  const isOwnPage = angler.id === user?.id;
  const options = !isOwnPage && (
    <IconButton
      icon="dots-horizontal"
      label="Report or block"
      onPress={() => openModerationSheet({ angler })}
    />
  );
  return (
    <ScreenFrame header={<StackHeader title="Angler" actions={options} />}>
      <PostList
        query={posts}
        listHeader={<AnglerHero profile={profile.data} canFollow={!isOwnPage} />}
        emptyState={
          <EmptyState
            icon="fish"
            title="No shared catches"
            message="Catches show here once they are shared."
          />
        }
        onOpenOptions={openModerationSheet}
      />
      {moderationSheet}
    </ScreenFrame>
  );
}

function AnglerHero({ profile, canFollow }: { profile: AnglerProfile; canFollow: boolean }) {
  const { weightUnit } = useSession();
  const { angler, joinedAt, postCount, heaviestPostLb, followerCount } = profile;
  const color = getAnglerColor(angler.id);

  return (
    <HeroCard color={color}>
      <Column gap="sm" align="center">
        <AnglerAvatar angler={angler} size={72} color={color} />
        <Column gap="none">
          <Text role="heading" variant="figure" align="center">
            {angler.displayName}
          </Text>
          <Text variant="secondary" align="center">
            Joined {formatInTimeZone(joinedAt, getDeviceTimeZone(), 'MMMM yyyy')}
          </Text>
        </Column>
      </Column>
      <StatStrip
        variant="plain"
        stats={[
          { label: 'Shared fish', value: postCount },
          {
            label: 'Heaviest',
            value: heaviestPostLb === null ? null : formatWeightFigure(heaviestPostLb, weightUnit),
            unit: getWeightUnitLabel(weightUnit),
          },
          { label: 'Followers', value: followerCount },
        ]}
      />
      {canFollow && <FollowButton anglerId={angler.id} size="regular" />}
    </HeroCard>
  );
}
