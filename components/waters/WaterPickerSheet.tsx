import { useState } from 'react';
import { Keyboard } from 'react-native';

import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import type { Water } from '@/services/api/schema';
import { addRecentWater } from '@/store/recentWaters';

import { WaterSearchResults } from './WaterSearchResults';
import { WaterSuggestions } from './WaterSuggestions';

interface WaterPickerSheetProps {
  isOpen: boolean;
  /** Also called after `onSelect`. */
  onClose: () => void;
  onSelect: (water: Water) => void;
}

export function WaterPickerSheet({ isOpen, onClose, onSelect }: WaterPickerSheetProps) {
  const [text, setText] = useState('');
  const searchText = text.trim();

  const selectWater = (water: Water) => {
    Keyboard.dismiss();
    addRecentWater(water);
    onSelect(water);
    onClose();
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onHidden={() => setText('')}
      title="Choose a water"
      isTall
      header={<SearchField placeholder="Search any water" value={text} onChangeText={setText} />}
    >
      {searchText ? (
        <WaterSearchResults text={searchText} onSelect={selectWater} />
      ) : (
        <WaterSuggestions onSelect={selectWater} />
      )}
    </Sheet>
  );
}
