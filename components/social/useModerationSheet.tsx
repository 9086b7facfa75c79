import { useCallback, useState } from 'react';

import { ModerationSheet, type ModerationTarget } from './ModerationSheet';

/** Returns one sheet for a whole list, and the function that opens it for a post or an angler. */
export function useModerationSheet(onBlocked?: () => void) {
  const [target, setTarget] = useState<ModerationTarget | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  const openModerationSheet = useCallback((nextTarget: ModerationTarget) => {
    setTarget(nextTarget);
    setIsOpen(true);
  }, []);

  const moderationSheet = target && (
    <ModerationSheet
      target={target}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onHidden={() => setTarget(null)}
      onBlocked={onBlocked}
    />
  );
  return { openModerationSheet, moderationSheet };
}
