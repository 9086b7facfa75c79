import { router } from 'expo-router';

import { FeedButton } from '@/components/social/FeedButton';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useSession } from '@/hooks/account/useSession';

import { AnglerAvatar } from './AnglerAvatar';

/** The actions of a tab's header. */
export function HeaderButtons() {
  const { user } = useSession();
  const openProfile = () => router.push('/profile');

  return (
    <Row>
      <FeedButton />
      {user ? (
        <Touchable aria-label="Profile" onPress={openProfile}>
          <AnglerAvatar angler={user} />
        </Touchable>
      ) : (
        <IconButton icon="account-outline" label="Profile" onPress={openProfile} />
      )}
    </Row>
  );
}
