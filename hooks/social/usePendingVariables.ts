import { type MutationKey, useMutationState } from '@tanstack/react-query';

/**
 * Returns the variables of the newest unfinished mutation with `mutationKey`. Showing them over the cache
 * makes a change optimistic with nothing to roll back.
 */
export function usePendingVariables<Variables>(mutationKey: MutationKey): Variables | undefined {
  return useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables as Variables,
  }).at(-1);
}
