import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AnglerAvatar } from '@/components/account/AnglerAvatar';
import { createWeightStat } from '@/components/account/createWeightStat';
import { HeroCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StatStrip } from '@/components/ui/StatStrip';
import { Text } from '@/components/ui/Text';
import { formatDate, getDeviceTimeZone } from '@/domain/time';
import { useSession } from '@/hooks/account/useSession';
import { useAnglerProfile } from '@/hooks/social/useAnglers';
import { useAnglerPosts } from '@/hooks/social/usePosts';
import { useGoBack } from '@/hooks/useGoBack';
import type { AnglerProfile } from '@/services/api/schema';

import { getAnglerColor } from './anglerColor';
import { FollowButton } from './FollowButton';
import { ModerationSheet, type ModerationTarget } from './ModerationSheet';
import { PostList } from './PostList';

export function AnglerScreen({ anglerId }: { anglerId: string }) {
  const { user } = useSession();
  const goBack = useGoBack();
  const profileQuery = useAnglerProfile(anglerId);
  const postsQuery = useAnglerPosts(anglerId);
  const [moderationTarget, setModerationTarget] = useState<ModerationTarget | null>(null);
  const isOwnPage = anglerId === user?.id;

  return (
    <>
      <QueryScreen
        title="Angler"
        query={profileQuery}
        notFound={{
          icon: 'account-off-outline',
          title: "This angler isn't available",
          message: 'The link may be out of date.',
        }}
      >
        {(profile) => (
          <ScreenFrame
            header={
              <StackHeader
                title="Angler"
                actions={
                  !isOwnPage && (
                    <IconButton
                      icon="dots-horizontal"
                      label="Report or block"
                      onPress={() => setModerationTarget({ angler: profile.angler })}
                    />
                  )
                }
              />
            }
          >
            <PostList
              query={postsQuery}
              listHeader={<AnglerHero profile={profile} canFollow={!isOwnPage} />}
              emptyState={
                <EmptyState
                  icon="fish"
                  title="No shared catches"
                  message="Catches show here once they are shared."
                />
              }
              onOpenOptions={setModerationTarget}
            />
          </ScreenFrame>
        )}
      </QueryScreen>
      {/* Outside the query's screen, because a block turns the profile into a 404 while the sheet closes. */}
      <ModerationSheet
        target={moderationTarget}
        onClose={() => setModerationTarget(null)}
        onBlocked={goBack}
      />
    </>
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
        <Column gap="none" style={styles.name}>
          <Text role="heading" variant="figure" align="center">
            {angler.displayName}
          </Text>
          <Text variant="secondary" align="center">
            Joined {formatDate(joinedAt, getDeviceTimeZone(), 'month')}
          </Text>
        </Column>
      </Column>
      <StatStrip
        variant="plain"
        stats={[
          { label: 'Shared fish', value: postCount },
          createWeightStat('Heaviest', heaviestPostLb, weightUnit),
          { label: 'Followers', value: followerCount },
        ]}
      />
      {canFollow && <FollowButton anglerId={angler.id} size="regular" />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ name: { alignSelf: 'stretch' } });
