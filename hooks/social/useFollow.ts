import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';

import { socialKeys } from './queryKeys';
import { useAnglerList } from './useAnglers';
import { usePendingVariables } from './usePendingVariables';

/** Returns whether the viewer follows an angler, including an unsent change, and the function that sets it. */
export function useFollow(anglerId: string, onError: (error: Error) => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  const followedAnglers = useAnglerList('followed');
  const params = { path: { id: anglerId } };
  const mutation = {
    mutationKey: ['follow', anglerId],
    mutationFn: (shouldFollow: boolean) =>
      shouldFollow
        ? api.PUT('/anglers/{id}/follow', { params })
        : api.DELETE('/anglers/{id}/follow', { params }),
  };

  const { mutate } = useMutation({
    ...mutation,
    scope: { id: anglerId },
    // Returning the promise keeps the mutation pending until the list agrees with it.
    onSuccess: () =>
      Promise.all(
        [socialKeys.followed, socialKeys.feed, socialKeys.profile(anglerId)].map((queryKey) =>
          queryClient.invalidateQueries({ queryKey }),
        ),
      ),
    onError,
  });

  const isListed = followedAnglers.data?.some(({ angler }) => angler.id === anglerId) ?? false;
  const isFollowing = usePendingVariables(mutation) ?? isListed;
  return { isFollowing, setFollowing: mutate };
}
