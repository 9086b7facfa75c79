import { useQueryClient } from '@tanstack/react-query';

/** Returns a function that refetches every mounted query, for a screen whose blocks own their queries. */
export function useRefetchAll(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: 'active' });
}
