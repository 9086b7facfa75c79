import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { searchSpecies } from '@/domain/speciesSearch';
import { TRIP_LIMITS } from '@/services/tripLogger/tripFormSchema';

interface SpeciesPickerSheetProps {
  isOpen: boolean;
  recentSpecies: string[];
  onSelect: (species: string) => void;
  onClose: () => void;
}

const MAX_ROW_COUNT = 30;

export function SpeciesPickerSheet({ isOpen, recentSpecies, onSelect, onClose }: SpeciesPickerSheetProps) {
  const [text, setText] = useState('');
  const typedName = text.trim();
  const matches = searchSpecies(typedName, recentSpecies);
  const isNewName =
    typedName !== '' && !matches.some(({ name }) => name.toLowerCase() === typedName.toLowerCase());

  const selectSpecies = (name: string) => {
    Keyboard.dismiss();
    onSelect(name);
    onClose();
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onHidden={() => setText('')}
      title="Choose a species"
      isTall
      header={
        <SearchField
          placeholder="Species or nickname"
          autoCapitalize="sentences"
          maxLength={TRIP_LIMITS.nameLength}
          value={text}
          onChangeText={setText}
        />
      }
    >
      <ListGroup>
        {matches.slice(0, MAX_ROW_COUNT).map(({ name, alias }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={alias && `Also called ${alias}`}
            trailing={recentSpecies.includes(name) ? <Text variant="caption">Recent</Text> : null}
            onPress={() => selectSpecies(name)}
          />
        ))}
        {isNewName && (
          <ListRow
            title={`Use “${typedName}”`}
            titleColor="primary"
            trailing={<Icon name="plus" color="primary" />}
            onPress={() => selectSpecies(typedName)}
          />
        )}
      </ListGroup>
      {matches.length > MAX_ROW_COUNT && (
        <Text variant="secondary" align="center">
          Type to search {matches.length - MAX_ROW_COUNT} more.
        </Text>
      )}
    </Sheet>
  );
}
