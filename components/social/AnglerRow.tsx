import { router } from 'expo-router';

import { AnglerAvatar } from '@/components/account/AnglerAvatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { showErrorToast } from '@/components/ui/Toast';
import { useSetBlocked } from '@/hooks/social/useModeration';
import type { ListedAngler } from '@/services/api/schema';

import { getAnglerColor } from './anglerColor';
import { FollowButton } from './FollowButton';

export function AnglerRow({ angler, waterName }: ListedAngler) {
  return (
    <ListRow
      leading={<AnglerAvatar angler={angler} color={getAnglerColor(angler.id)} />}
      title={angler.displayName}
      subtitle={waterName && `Fishes ${waterName}`}
      onPress={() => router.push(`/anglers/${angler.id}`)}
      action={<FollowButton anglerId={angler.id} />}
    />
  );
}

export function BlockedAnglerRow({ angler }: ListedAngler) {
  const setBlocked = useSetBlocked();
  const unblock = () => setBlocked.mutate({ id: angler.id, isBlocked: false }, { onError: showErrorToast });

  return (
    <ListRow
      leading={<AnglerAvatar angler={angler} color="silver" />}
      title={angler.displayName}
      action={
        <Button
          label="Unblock"
          variant="secondary"
          size="small"
          isLoading={setBlocked.isPending}
          onPress={unblock}
        />
      }
    />
  );
}
