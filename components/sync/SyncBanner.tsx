import { router } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { formatCount } from '@/domain/numbers';
import { useIsSyncDelayed, useQueuedWrites } from '@/hooks/sync/useQueuedWrites';

const openSyncScreen = () => router.push('/sync');

/** Links to the sync screen while writes are refused or delayed. A write on its way shows nothing. */
export function SyncBanner() {
  const writes = useQueuedWrites();
  const isDelayed = useIsSyncDelayed();
  const refusedCount = writes.filter((write) => write.refusal !== null).length;

  if (refusedCount > 0) {
    return (
      <Banner
        color="danger"
        message={`${formatCount(refusedCount, 'change')} couldn't sync.`}
        action={{ label: 'Review', onPress: openSyncScreen }}
      />
    );
  }
  if (writes.length === 0 || !isDelayed) return null;
  return (
    <Banner
      color="info"
      icon="cloud-upload-outline"
      message={`${formatCount(writes.length, 'change')} saved on this phone.`}
      action={{ label: 'View', onPress: openSyncScreen }}
    />
  );
}
