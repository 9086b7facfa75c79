import { useMutation } from '@tanstack/react-query';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useWriteQueue } from '@/hooks/sync/useWriteQueue';
import { getErrorMessage } from '@/services/api/ApiError';
import type { QueuedWrite } from '@/services/sync/queuedWrite';

interface DiscardWriteSheetProps {
  /** The sheet is open while this is not null. */
  write: QueuedWrite | null;
  onClose: () => void;
}

export function DiscardWriteSheet({ write, onClose }: DiscardWriteSheetProps) {
  const queue = useWriteQueue();
  const discard = useMutation({
    mutationFn: (discardedWrite: QueuedWrite) => queue.discard(discardedWrite),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      isOpen={write !== null}
      isDestructive
      title="Discard this change?"
      message="It exists only on this phone, so you can't get it back."
      confirmLabel="Discard change"
      cancelLabel="Keep it"
      isLoading={discard.isPending}
      error={discard.error ? getErrorMessage(discard.error) : undefined}
      onConfirm={() => {
        if (write) discard.mutate(write);
      }}
      onClose={onClose}
      onHidden={discard.reset}
    />
  );
}
