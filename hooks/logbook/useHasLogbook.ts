import { useSession } from '@/hooks/account/useSession';

/** A logbook request from a user who never had Pro would be answered with 403, which opens Upgrade. */
export function useHasLogbook() {
  return useSession().proStatus !== 'none';
}
