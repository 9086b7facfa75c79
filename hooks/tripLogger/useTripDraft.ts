import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useSession } from '@/hooks/account/useSession';
import { useAdapters } from '@/services/adapters/AdaptersContext';
import {
  deleteDraft,
  getDraftKey,
  readDraft,
  writeDraft,
  type TripDraft,
} from '@/services/tripLogger/draftStorage';

function useDraftKey(tripId?: string): string {
  return getDraftKey(useSession().user?.id ?? 'guest', tripId);
}

/** The draft on this phone: null when there is none, and undefined while it is being read. */
export function useTripDraft(tripId?: string): TripDraft | null | undefined {
  const key = useDraftKey(tripId);
  const { data, isError } = useQuery({
    queryKey: [key],
    queryFn: () => readDraft(key),
    staleTime: Infinity,
    meta: { isPersisted: false },
  });
  // An unreadable draft must not lock the angler out of the logger.
  return isError ? null : data;
}

/** Stores a draft, or removes it when given null. Writes run in order. */
export function useWriteTripDraft(tripId?: string) {
  const key = useDraftKey(tripId);
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (draft: TripDraft | null) => writeDraft(key, draft),
    onSuccess: (_result, draft) => queryClient.setQueryData([key], draft),
    scope: { id: key },
    // Each keystroke is a mutation that holds a copy of the form.
    gcTime: 0,
  });
}

/** Removes the draft and its photos, after the writes that came before. */
export function useDiscardTripDraft(tripId?: string) {
  const key = useDraftKey(tripId);
  const queryClient = useQueryClient();
  const { fileStorage } = useAdapters();
  return useMutation({
    mutationFn: () => deleteDraft(fileStorage, key),
    onSuccess: () => queryClient.setQueryData([key], null),
    scope: { id: key },
  });
}
