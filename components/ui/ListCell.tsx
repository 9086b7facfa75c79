import { createContext, type RefObject, use } from 'react';
import { View, type ViewProps } from 'react-native';

export const ItemCountContext = createContext<RefObject<number>>({ current: 0 });

/** FlashList throws when a cell's layout event arrives after the list has shrunk below the cell's `index`. */
export function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const itemCountRef = use(ItemCountContext);
  return (
    <View
      {...props}
      onLayout={(event) => {
        if (index < itemCountRef.current) onLayout?.(event);
      }}
    />
  );
}
