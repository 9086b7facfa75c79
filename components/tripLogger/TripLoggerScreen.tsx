import { useState } from 'react';

import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useTripDraft } from '@/hooks/tripLogger/useTripDraft';
import type { TripDraft } from '@/services/tripLogger/draftStorage';

import { TripLogger } from './TripLogger';

interface TripLoggerScreenProps {
  /** The trip being edited. */
  tripId?: string;
  /** What the form holds when there is no draft. */
  createDraft: () => TripDraft;
}

export function TripLoggerSkeleton() {
  return (
    <Screen header={<StackHeader variant="close" />}>
      <SkeletonRows />
    </Screen>
  );
}

/** Opens the logger on the stored draft, if there is one. */
export function TripLoggerScreen({ tripId, createDraft }: TripLoggerScreenProps) {
  const storedDraft = useTripDraft(tripId);
  const [restartCount, setRestartCount] = useState(0);

  if (storedDraft === undefined) return <TripLoggerSkeleton />;
  return (
    <TripLogger
      key={restartCount}
      storedDraft={restartCount === 0 ? storedDraft : null}
      createDraft={createDraft}
      onRestart={() => setRestartCount(restartCount + 1)}
    />
  );
}
