import { useState } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/ListScreen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { formatCount } from '@/domain/numbers';
import { useWriteQueue } from '@/hooks/sync/useWriteQueue';
import { useGoBack } from '@/hooks/useGoBack';
import { findNextWrite, isBlockedByRefusal, type QueuedWrite } from '@/services/sync/queuedWrite';

import { DiscardWriteSheet } from './DiscardWriteSheet';
import { QueuedWriteCard } from './QueuedWriteCard';
import { SyncFooter } from './SyncFooter';

export function SyncScreen() {
  const { writes, isLoaded } = useStore(useWriteQueue().store);
  const [writeToDiscard, setWriteToDiscard] = useState<QueuedWrite | null>(null);
  const goBack = useGoBack();
  const subtitle =
    writes.length > 0 ? `${formatCount(writes.length, 'change')} saved on this phone` : undefined;
  const refusedFirst = [
    ...writes.filter((write) => write.refusal !== null),
    ...writes.filter((write) => write.refusal === null),
  ];

  return (
    <>
      <ListScreen
        header={<StackHeader title="Sync" subtitle={subtitle} />}
        footer={findNextWrite(writes) && <SyncFooter />}
        data={refusedFirst}
        keyExtractor={(write) => write.id}
        renderItem={({ item }) => (
          <QueuedWriteCard
            write={item}
            isBlocked={isBlockedByRefusal(item, writes)}
            onDiscard={() => setWriteToDiscard(item)}
          />
        )}
        ListEmptyComponent={
          isLoaded ? (
            <EmptyState
              icon="cloud-check-outline"
              title="Everything is synced"
              message="Whatever you save without signal waits here until it's sent."
              action={{ label: 'Done', variant: 'secondary', onPress: goBack }}
            />
          ) : (
            <SkeletonRows count={2} />
          )
        }
      />
      <DiscardWriteSheet write={writeToDiscard} onClose={() => setWriteToDiscard(null)} />
    </>
  );
}
