import { getProStatus } from '@/domain/proStatus';
import { useSessionStore } from '@/store/session';

/** Returns the last known account, online or not. `user` is null for a guest. */
export function useSession() {
  const user = useSessionStore((state) => state.user);
  const proStatus = getProStatus(user);

  return {
    user,
    isSignedIn: user !== null,
    proStatus,
    isPro: proStatus === 'active',
    weightUnit: user?.weightUnit ?? 'decimalPounds',
  };
}
