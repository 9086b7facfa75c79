import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { WaterPickerSheet } from '@/components/waters/WaterPickerSheet';
import type { Position } from '@/domain/astronomy';
import { useNearbyWaters } from '@/hooks/waters/useWaters';
import type { Spot } from '@/services/api/schema';

export type WaterReference = Pick<Spot, 'waterId' | 'waterName'>;

interface WaterChoiceProps {
  position: Position;
  value: WaterReference;
  onChange: (water: WaterReference) => void;
}

const NEARBY_COUNT = 3;

/** Names the water of a point. None is preselected: the nearest catalogue point is often a different water. */
export function WaterChoice({ position, value: { waterId, waterName }, onChange }: WaterChoiceProps) {
  const [isOpen, setIsOpen] = useState(false);
  const nearbyWaters = useNearbyWaters(position).data?.slice(0, NEARBY_COUNT) ?? [];
  const isSelectionListed = nearbyWaters.some(({ id }) => id === waterId);
  const options =
    waterId && waterName && !isSelectionListed
      ? [{ id: waterId, name: waterName }, ...nearbyWaters]
      : nearbyWaters;

  return (
    <Field label="Which water is this on?">
      <Row isWrapping>
        {options.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === waterId}
            onPress={() =>
              onChange(id === waterId ? { waterId: null, waterName: null } : { waterId: id, waterName: name })
            }
          />
        ))}
        <Chip label="Search" aria-label="Search for a water" icon="magnify" onPress={() => setIsOpen(true)} />
      </Row>
      <WaterPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={({ id, name }) => onChange({ waterId: id, waterName: name })}
      />
    </Field>
  );
}
