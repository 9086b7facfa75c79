import { useRef } from 'react';

/** Defers an action until a sheet is off screen, because iOS cannot navigate or present from under one. */
export function useActionAfterSheet(onClose: () => void) {
  const pendingAction = useRef<(() => void) | null>(null);
  return {
    closeAndRun: (action: () => void) => {
      pendingAction.current = action;
      onClose();
    },
    /** Pass this to the sheet. */
    onHidden: () => {
      pendingAction.current?.();
      pendingAction.current = null;
    },
  };
}
