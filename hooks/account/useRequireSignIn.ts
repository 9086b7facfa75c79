import { router } from 'expo-router';

import { useSession } from './useSession';

/** Returns a function that runs `action` for a signed-in user, and opens sign-in over the screen for a guest. */
export function useRequireSignIn() {
  const { isSignedIn } = useSession();

  return (action: () => void) => {
    if (isSignedIn) action();
    else router.push('/sign-in');
  };
}
