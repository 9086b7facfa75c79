import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryScreen } from '@/components/ui/QueryScreen';
import type { QueryState } from '@/components/ui/QueryView';
import type { Trip } from '@/services/api/schema';

interface TripQueryScreenProps {
  /** Null when the trip does not exist, and undefined while that is unknown. */
  trip: Trip | null | undefined;
  query: QueryState<unknown>;
  children: (trip: Trip) => ReactElement;
}

export function TripQueryScreen({ trip, query, children }: TripQueryScreenProps) {
  return (
    <QueryScreen
      title="Trip"
      query={{ ...query, data: trip }}
      notFound={{
        icon: 'notebook-remove-outline',
        title: "This trip isn't in your logbook",
        message: 'It may have been deleted on another phone.',
        action: { label: 'Open logbook', onPress: () => router.dismissTo('/logbook') },
      }}
    >
      {children}
    </QueryScreen>
  );
}
