import { useRef } from 'react';
import { Platform } from 'react-native';

// `onHidden` precedes the native dismissal. iOS would attach a share sheet to the departing modal, and freeze.
const IOS_DISMISSAL_DELAY_MS = 100;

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
      const action = pendingAction.current;
      pendingAction.current = null;
      if (action && Platform.OS === 'ios') setTimeout(action, IOS_DISMISSAL_DELAY_MS);
      else action?.();
    },
  };
}
