import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import type { IconName } from '@/components/ui/Icon';

interface FilterChipProps<Value> {
  title: string;
  icon: IconName;
  /** Names the choice that clears the filter. */
  allLabel: string;
  options: readonly Value[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** Shows a filter's value, and opens a sheet of its options. */
export function FilterChip<Value extends string | number>(props: FilterChipProps<Value>) {
  const { title, icon, allLabel, options, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const getLabel = (option: Value | undefined) => String(option ?? allLabel);

  return (
    <>
      <Chip
        icon={icon}
        label={getLabel(value)}
        aria-label={`${title}: ${getLabel(value)}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <Row isWrapping>
          {[undefined, ...options].map((option) => (
            <Chip
              key={option ?? ''}
              label={getLabel(option)}
              isSelected={option === value}
              onPress={() => {
                setIsOpen(false);
                onChange(option);
              }}
            />
          ))}
        </Row>
      </Sheet>
    </>
  );
}
