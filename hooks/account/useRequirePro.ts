import { router } from 'expo-router';

import { useSession } from './useSession';

/** Returns a function that runs `action` while Pro is active, and otherwise opens Upgrade. */
export function useRequirePro() {
  const { isPro } = useSession();

  return (action: () => void) => {
    if (isPro) action();
    else router.push('/upgrade');
  };
}
