import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { formatPosition } from '@/domain/mapCamera';
import { joinDetails } from '@/domain/numbers';
import type { Ramp } from '@/services/api/schema';
import { openDirections } from '@/services/directions';

interface RampSheetProps {
  ramp: Ramp;
  isOpen: boolean;
  onClose: () => void;
}

export function RampSheet({ ramp, isOpen, onClose }: RampSheetProps) {
  const showDirections = () => {
    openDirections(ramp).catch(() => showToast("Couldn't open a maps app.", 'error'));
  };
  return (
    <Sheet
      isOpen={isOpen}
      isBackdropClear
      onClose={onClose}
      title={ramp.name ?? 'Boat ramp'}
      subtitle={joinDetails('Public ramp', ramp.waterName)}
      footer={<Button label="Directions" icon="directions" onPress={showDirections} />}
    >
      <Row>
        <Icon name="map-marker-outline" color="info" />
        <Text selectable isTabular>
          {formatPosition(ramp)}
        </Text>
      </Row>
      <Text variant="caption">From the USGS ramp survey. Check fees, hours and closures before you tow.</Text>
    </Sheet>
  );
}
