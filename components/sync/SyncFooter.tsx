import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { MAX_PINNED_FONT_SCALE } from '@/constants/theme';
import { useSession } from '@/hooks/account/useSession';
import { useIsSyncDelayed } from '@/hooks/sync/useQueuedWrites';
import { useWriteQueue } from '@/hooks/sync/useWriteQueue';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Says why pending writes are waiting, and offers the action that moves them. */
export function SyncFooter() {
  const queue = useWriteQueue();
  const flush = useMutation({ mutationFn: () => queue.flush() });
  const { isSignedIn } = useSession();
  const isOnline = useIsOnline();
  const isDelayed = useIsSyncDelayed();

  if (!isSignedIn) return <Button label="Sign in to sync" onPress={() => router.push('/sign-in')} />;
  return (
    <>
      {isDelayed && (
        <Text role="status" variant="secondary" align="center" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {isOnline
            ? "We can't get through right now, and will keep trying."
            : "You're offline. Syncing starts when you're back in signal."}
        </Text>
      )}
      <Button label="Sync now" icon="sync" isLoading={flush.isPending} onPress={() => flush.mutate()} />
    </>
  );
}
