import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/constants/theme';

interface ListGroupItemProps {
  children: ReactNode;
  index: number;
  count: number;
}

/** One slice of a group's surface. Use it directly in a virtualised list, with `gap="none"`. */
export function ListGroupItem({ children, index, count }: ListGroupItemProps) {
  return (
    <View style={[styles.item, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {children}
    </View>
  );
}

/** Rows on one rounded surface, with dividers. */
export function ListGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <ListGroupItem index={index} count={rows.length}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
