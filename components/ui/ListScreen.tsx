import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Column } from './Layout';
import { ItemCountContext, ListCell } from './ListCell';
import { ScreenFrame, useBottomInset, useRefreshControl, type ScreenFrameProps } from './ScreenFrame';

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  /** Scrolls with the list, above its first item. */
  listHeader?: ReactNode;
  /** `none` joins `ListGroupItem` rows into one surface. */
  gap?: 'md' | 'none';
  onRefresh?: () => Promise<unknown>;
  hasFooter?: boolean;
}

function ItemGap() {
  return <View style={styles.itemGap} />;
}

/** A virtualised list with the screen margin, for the body of a `ScreenFrame`. */
export function List<Item>({ listHeader, gap = 'md', onRefresh, hasFooter, ...listProps }: ListProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = useBottomInset();
  const itemCountRef = useRef(0);
  useLayoutEffect(() => {
    itemCountRef.current = listProps.data?.length ?? 0;
  });

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        CellRendererComponent={ListCell}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        // By default FlashList keeps its scroll anchor, which hides an item inserted at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        ListHeaderComponent={listHeader ? <Column style={styles.listHeader}>{listHeader}</Column> : null}
        ItemSeparatorComponent={gap === 'md' ? ItemGap : null}
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: spacing.xl + (hasFooter ? 0 : bottomInset),
        }}
        {...listProps}
      />
    </ItemCountContext>
  );
}

/** A screen whose content is one virtualised list. Takes every FlashList prop. */
export function ListScreen<Item>({
  header,
  footer,
  backdrop,
  ...listProps
}: ScreenFrameProps & Omit<ListProps<Item>, 'hasFooter'>) {
  return (
    <ScreenFrame header={header} footer={footer} backdrop={backdrop}>
      <List {...listProps} hasFooter={Boolean(footer)} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: spacing.md },
  itemGap: { height: spacing.md },
});
