import { Sheet } from '@/components/ui/Sheet';
import { getLocationName } from '@/domain/tripSummary';
import { useLastValue } from '@/hooks/useLastValue';

import { SpotForm, type SpotLocation } from './SpotForm';

interface SaveSpotSheetProps {
  /** The sheet is open while this is not null. Keep it in state, so that its identity is stable. */
  location: SpotLocation | null;
  onClose: () => void;
}

export function SaveSpotSheet({ location, onClose }: SaveSpotSheetProps) {
  const shownLocation = useLastValue(location);
  return (
    <Sheet
      isOpen={location !== null}
      onClose={onClose}
      title="Save spot"
      subtitle={shownLocation ? getLocationName(shownLocation) : undefined}
    >
      {shownLocation && <SpotForm location={shownLocation} onSaved={onClose} />}
    </Sheet>
  );
}
