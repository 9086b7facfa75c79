import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { showErrorToast, showToast } from '@/components/ui/Toast';
import { formatCount } from '@/domain/numbers';
import { useDeleteTrip } from '@/hooks/logbook/useTrips';
import { useDiscardTripDraft } from '@/hooks/tripLogger/useTripDraft';
import { useActionAfterSheet } from '@/hooks/useActionAfterSheet';
import { useGoBack } from '@/hooks/useGoBack';
import type { Trip } from '@/services/api/schema';

export function DeleteTripButton({ trip }: { trip: Trip }) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const { closeAndRun, onHidden } = useActionAfterSheet(close);
  const deleteTrip = useDeleteTrip();
  const discardDraft = useDiscardTripDraft(trip.id);
  const goBack = useGoBack();
  const catchCount = trip.catches.length;

  // Leaves first, so that the screen never shows its own trip as missing. The promise outlives this component.
  const leaveAndDelete = () => {
    goBack();
    deleteTrip.mutateAsync(trip).then(() => {
      discardDraft.mutate();
      showToast('Trip deleted', 'success');
    }, showErrorToast);
  };

  return (
    <>
      <IconButton icon="trash-can-outline" label="Delete trip" onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={close}
        onHidden={onHidden}
        title="Delete this trip?"
        message={
          catchCount > 0
            ? `The trip and its ${formatCount(catchCount, 'catch', 'catches')} will be deleted, photos included. This can't be undone.`
            : "This can't be undone."
        }
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => closeAndRun(leaveAndDelete)}
      />
    </>
  );
}
