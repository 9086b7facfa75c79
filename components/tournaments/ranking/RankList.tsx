import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Column } from '@/components/ui/Layout';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { useBottomInset, useRefreshControl } from '@/components/ui/ScreenFrame';
import { spacing } from '@/constants/theme';

interface RankListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Should return a memoized row, so that an update re-renders only the rows that it changes. */
  renderRow: (item: Item) => ReactElement;
  header: ReactNode;
  headings: ReactNode;
  footer?: ReactNode;
  onRefresh: () => Promise<unknown>;
}

const ROW_TRANSITION = LinearTransition.duration(350);

/** A virtualised table whose rows slide to their new place. FlashList's recycled cells cannot do that. */
export function RankList<Item>({
  items,
  getKey,
  renderRow,
  header,
  headings,
  footer,
  onRefresh,
}: RankListProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = useBottomInset();
  const rowCount = items.length + 1;

  return (
    <Animated.FlatList
      data={items}
      keyExtractor={getKey}
      itemLayoutAnimation={ROW_TRANSITION}
      indicatorStyle="white"
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.xl + bottomInset }}
      ListHeaderComponent={
        <Column>
          {header}
          {items.length > 0 && (
            <ListGroupItem index={0} count={rowCount}>
              {headings}
            </ListGroupItem>
          )}
        </Column>
      }
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      renderItem={({ item, index }) => (
        <ListGroupItem index={index + 1} count={rowCount}>
          {renderRow(item)}
        </ListGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
