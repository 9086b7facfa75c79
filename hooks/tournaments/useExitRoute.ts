import { useRouter, type Href } from 'expo-router';
import { useEffect } from 'react';

/**
 * Goes to `href` once it is defined: back to it when it is in the stack, and otherwise in place of this screen.
 * An effect runs after the render that switches off `DiscardChangesSheet`; a mutation callback would run before.
 */
export function useExitRoute(href: (Href & string) | undefined): void {
  const router = useRouter();
  useEffect(() => {
    if (href) router.dismissTo(href);
  }, [router, href]);
}
