import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useActionAfterSheet } from '@/hooks/useActionAfterSheet';

/** Asks before Back, a swipe or the Android back button leaves a screen with unsaved input. */
export function DiscardChangesSheet({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  const close = () => setBlockedAction(null);
  const { closeAndRun, onHidden } = useActionAfterSheet(close);

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      isDestructive
      title="Discard your changes?"
      message="What you entered here isn’t saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        if (blockedAction) closeAndRun(() => navigation.dispatch(blockedAction));
      }}
      onClose={close}
      onHidden={onHidden}
    />
  );
}
