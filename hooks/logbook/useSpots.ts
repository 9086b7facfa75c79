import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useQueuedWrites } from '@/hooks/sync/useQueuedWrites';
import { useWriteQueue } from '@/hooks/sync/useWriteQueue';
import { useApi } from '@/hooks/useApi';
import type { Spot } from '@/services/api/schema';
import { overlaySpots } from '@/services/logbook/overlay';
import { createSpotsQuery } from '@/services/logbook/queries';
import { enqueueSpotDeletion, enqueueSpotEdit, type SpotEdit } from '@/services/logbook/spotWrites';

import { useHasLogbook } from './useHasLogbook';

/** The saved spots with queued writes applied, by name. */
export function useSpots() {
  const query = useQuery({ ...createSpotsQuery(useApi()), enabled: useHasLogbook() });
  const writes = useQueuedWrites();
  const spots = useMemo(() => {
    const overlaidSpots = overlaySpots(query.data ?? [], writes);
    // Spots saved offline are listed even if the server's list has never loaded.
    return query.data || overlaidSpots.length > 0 ? overlaidSpots : undefined;
  }, [query.data, writes]);
  return { spots, query };
}

export function useSaveSpot() {
  const queue = useWriteQueue();
  return useMutation({ mutationFn: (edit: SpotEdit) => enqueueSpotEdit(queue, edit) });
}

export function useDeleteSpot() {
  const queue = useWriteQueue();
  return useMutation({ mutationFn: (spot: Spot) => enqueueSpotDeletion(queue, spot) });
}
