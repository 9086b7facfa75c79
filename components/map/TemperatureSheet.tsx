import { Sheet } from '@/components/ui/Sheet';
import { StatStrip } from '@/components/ui/StatStrip';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/domain/numbers';
import { formatAge } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import type { TemperatureCell } from '@/services/api/schema';

interface TemperatureSheetProps {
  cell: TemperatureCell;
  isOpen: boolean;
  onClose: () => void;
}

export function TemperatureSheet({ cell, isOpen, onClose }: TemperatureSheetProps) {
  const now = useNow();
  return (
    <Sheet
      isOpen={isOpen}
      isBackdropClear
      onClose={onClose}
      title="Water temperature"
      subtitle={`From anglers nearby · latest ${formatAge(cell.latestReadingAt, now)}`}
    >
      <StatStrip
        variant="raised"
        stats={[
          { icon: 'thermometer', label: 'Median', value: formatNumber(cell.waterTempF, 1), unit: '°F' },
          {
            icon: 'account-group-outline',
            label: cell.readingCount === 1 ? 'Reading' : 'Readings',
            value: cell.readingCount,
          },
        ]}
      />
      <Text variant="caption">
        Shared with catches in the past 24 hours, in an area about 3 miles across. The pin is not
        anyone&apos;s exact spot.
      </Text>
    </Sheet>
  );
}
