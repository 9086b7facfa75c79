import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { QueryFallback, type QueryState } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';

/** A trip that is loading, failed to load or no longer exists. */
export function MissingTripScreen({ isDeleted, query }: { isDeleted: boolean; query: QueryState<unknown> }) {
  return (
    <Screen header={<StackHeader title="Trip" />}>
      {isDeleted ? (
        <EmptyState
          icon="notebook-remove-outline"
          title="This trip isn't in your logbook"
          message="It may have been deleted on another phone."
          action={{ label: 'Open logbook', onPress: () => router.dismissTo('/logbook') }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
