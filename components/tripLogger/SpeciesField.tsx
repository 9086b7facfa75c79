import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { searchSpecies } from '@/domain/speciesSearch';
import type { TripForm } from '@/services/tripLogger/tripFormSchema';

import { SpeciesPickerSheet } from './SpeciesPickerSheet';

const SUGGESTION_COUNT = 2;

/** The likeliest species as chips, and a sheet for the rest. */
export function SpeciesField({ index, recentSpecies }: { index: number; recentSpecies: string[] }) {
  const { field, fieldState } = useController<TripForm, `catches.${number}.species`>({
    name: `catches.${index}.species`,
  });
  const [isOpen, setIsOpen] = useState(false);

  const suggestions = searchSpecies('', recentSpecies)
    .slice(0, SUGGESTION_COUNT)
    .map(({ name }) => name);
  const isSuggested = field.value === '' || suggestions.includes(field.value);
  const names = isSuggested ? suggestions : [field.value, ...suggestions.slice(0, -1)];

  return (
    <Field error={fieldState.error?.message}>
      <Row role="group" aria-label="Species" isWrapping>
        {names.map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={name === field.value}
            onPress={() => field.onChange(name)}
          />
        ))}
        <Chip label="More" aria-label="More species" icon="magnify" onPress={() => setIsOpen(true)} />
      </Row>
      <SpeciesPickerSheet
        isOpen={isOpen}
        recentSpecies={recentSpecies}
        onSelect={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
