import { type MutationKey, useMutationState } from '@tanstack/react-query';

interface KeyedMutation<Variables> {
  mutationKey: MutationKey;
  mutationFn: (variables: Variables) => Promise<unknown>;
}

/**
 * Returns the variables of the newest unfinished run of `mutation`. Showing them over the cache makes a change
 * optimistic with nothing to roll back.
 */
export function usePendingVariables<Variables>(mutation: KeyedMutation<Variables>): Variables | undefined {
  return useMutationState({
    filters: { mutationKey: mutation.mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as Variables,
  }).at(-1);
}
