import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, use, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/lib/theme';

import { Column } from './Layout';
import { ListCell, RowCount } from './ListCell';
import { rowProps } from './rowOrder';
import { ScrollPadding } from './scrollPadding';
import { useRefreshControl } from './useRefreshControl';

/** A fling redraws every row at once. This is the library's distance on phones, and half of it in a browser. */
const DRAW_DISTANCE = 250;

export interface ListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactNode;
  keyOf: (item: Item) => string;
  /** Tells apart rows of different shapes, such as section heads, so that each kind is recycled alone. */
  typeOf?: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
  /** Called with the rows that have been in view for a moment. */
  onSeen?: (items: Item[]) => void;
  listRef?: Ref<FlashListRef<Item>>;
}

export function List<Item>(props: ListProps<Item>) {
  const {
    items,
    renderItem,
    keyOf,
    typeOf,
    header,
    footer,
    empty,
    onRefresh,
    onEndReached,
    onSeen,
    listRef,
  } = props;
  const padding = use(ScrollPadding);
  const refreshControl = useRefreshControl(onRefresh);
  const rowCount = useRef(0);
  useLayoutEffect(() => {
    rowCount.current = items.length;
  });
  return (
    <RowCount value={rowCount}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={({ item, index }) => (
          <View {...rowProps(index)} style={styles.item}>
            {renderItem(item, index)}
          </View>
        )}
        CellRendererComponent={ListCell}
        ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
        ListFooterComponent={<>{footer}</>}
        ListEmptyComponent={<>{empty}</>}
        drawDistance={DRAW_DISTANCE}
        onEndReached={onEndReached}
        viewabilityConfig={SEEN}
        onViewableItemsChanged={
          onSeen && (({ viewableItems }) => onSeen(viewableItems.map(({ item }) => item)))
        }
        refreshControl={refreshControl}
        maintainVisibleContentPosition={KEEP_AT_TOP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padding}
      />
    </RowCount>
  );
}

const SEEN = { itemVisiblePercentThreshold: 50, minimumViewTime: 300 };

// Rows that arrive above the first one should show, rather than grow the list out of sight.
const KEEP_AT_TOP = { disabled: true };

const styles = StyleSheet.create({
  header: { paddingBottom: space.md },
  item: { paddingBottom: space.sm },
});
