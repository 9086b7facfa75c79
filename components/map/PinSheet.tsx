import { SpotSheet } from '@/components/spots/SpotSheet';
import type { Pin } from '@/domain/mapPins';
import { useSpots } from '@/hooks/logbook/useSpots';
import { useLastValue } from '@/hooks/useLastValue';

import { RampSheet } from './RampSheet';
import { TemperatureSheet } from './TemperatureSheet';

/** The sheet of the selected pin; closed while `pin` is null. */
export function PinSheet({ pin, onClose }: { pin: Pin | null; onClose: () => void }) {
  const { spots } = useSpots();
  const lastPin = useLastValue(pin);
  // Read from the list, because the sheet can rename or delete the spot.
  const spot = pin?.kind === 'spot' ? spots?.find(({ id }) => id === pin.spot.id) : undefined;
  return (
    <>
      <SpotSheet isBackdropClear spot={spot ?? null} onClose={onClose} />
      {lastPin?.kind === 'ramp' && <RampSheet ramp={lastPin.ramp} isOpen={pin !== null} onClose={onClose} />}
      {lastPin?.kind === 'temperature' && (
        <TemperatureSheet cell={lastPin.cell} isOpen={pin !== null} onClose={onClose} />
      )}
    </>
  );
}
