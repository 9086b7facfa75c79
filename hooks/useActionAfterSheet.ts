import { useRef } from 'react';

// `onHidden` precedes the native dismissal. iOS would attach a share sheet to the departing modal, and freeze.
const MODAL_DISMISSAL_DELAY_MS = 100;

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
      if (pendingAction.current) setTimeout(pendingAction.current, MODAL_DISMISSAL_DELAY_MS);
      pendingAction.current = null;
    },
  };
}
