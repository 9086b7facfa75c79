import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { searchSpecies } from '@/domain/speciesSearch';
import type { TripForm } from '@/services/tripLogger/tripFormSchema';

import { SpeciesPickerSheet } from './SpeciesPickerSheet';

const SUGGESTION_COUNT = 5;

/** The likeliest species as chips, and a sheet for the rest. */
export function SpeciesField({ index, recentSpecies }: { index: number; recentSpecies: string[] }) {
  const { field, fieldState } = useController<TripForm, `catches.${number}.species`>({
    name: `catches.${index}.species`,
  });
  const [isOpen, setIsOpen] = useState(false);
  // Shown first, and changed only by the sheet, so that the chips hold still under the thumb.
  const [leadingSpecies, setLeadingSpecies] = useState(field.value);

  const suggestions = searchSpecies('', recentSpecies)
    .slice(0, SUGGESTION_COUNT)
    .map(({ name }) => name);
  const names = [...new Set([leadingSpecies, ...suggestions])].filter(Boolean);

  return (
    <Field error={fieldState.error?.message}>
      <Row role="group" aria-label="Species">
        {/* The key scrolls back to a species that the sheet has put first. */}
        <ScrollView
          key={names[0]}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <Row>
            {names.map((name) => (
              <Chip
                key={name}
                label={name}
                isSelected={name === field.value}
                onPress={() => field.onChange(name)}
              />
            ))}
          </Row>
        </ScrollView>
        <IconButton icon="magnify" label="More species" onPress={() => setIsOpen(true)} />
      </Row>
      <SpeciesPickerSheet
        isOpen={isOpen}
        recentSpecies={recentSpecies}
        onSelect={(species) => {
          setLeadingSpecies(species);
          field.onChange(species);
        }}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
