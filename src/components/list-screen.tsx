import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Column } from './layout';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { VirtualList } from './virtual-list';
import type { VirtualListProps } from './virtual-list-props';

interface ListScreenProps<Item> extends ScreenFrameProps, Pick<VirtualListProps<Item>, 'getItemType' | 'onEndReached'> {
  items: readonly Item[];
  getItemKey: (item: Item) => string;
  /** Rows are recycled or unmounted: keep no per-item state inside a row. */
  renderItem: (item: Item, index: number) => ReactNode;
  itemGap?: keyof typeof SPACING | 'none';
  /** Scrolls above the items. */
  listHeader?: ReactNode;
  /** Scrolls below the items. */
  listFooter?: ReactNode;
  /** Shown while there are no items: the loading, failed or empty state. */
  placeholder?: ReactNode;
  /** A fixed-width column beside the list. Pass it only on a wide screen. */
  aside?: ReactNode;
}

type ItemListProps<Item> = Pick<ListScreenProps<Item>, 'items' | 'getItemKey' | 'renderItem' | 'itemGap'> &
  Omit<VirtualListProps<Item>, 'data' | 'renderItem'> & { columnStyle: ViewStyle };

/** A component of its own, because React Compiler does not memoize `renderItem` inside a render prop. */
function ItemList<Item>({
  items,
  getItemKey,
  renderItem,
  itemGap = 'md',
  columnStyle,
  ...listProps
}: ItemListProps<Item>): ReactNode {
  const itemStyle = [columnStyle, { paddingBottom: itemGap === 'none' ? 0 : SPACING[itemGap] }];
  return (
    <VirtualList
      {...listProps}
      data={items}
      keyExtractor={getItemKey}
      renderItem={({ item, index }) => <View style={itemStyle}>{renderItem(item, index)}</View>}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

/** A screen whose content is one virtualized list. */
export function ListScreen<Item>({
  items,
  getItemKey,
  renderItem,
  getItemType,
  onEndReached,
  itemGap,
  listHeader,
  listFooter,
  placeholder,
  aside,
  ...frameProps
}: ListScreenProps<Item>): ReactNode {
  return (
    <ScreenFrame {...frameProps}>
      {({ columnStyle, scrollingHeader, bottomPadding, refreshControl }) => (
        <View style={[styles.body, !!aside && { maxWidth: columnStyle.maxWidth }]}>
          <ItemList
            items={items}
            getItemKey={getItemKey}
            renderItem={renderItem}
            getItemType={getItemType}
            itemGap={itemGap}
            columnStyle={columnStyle}
            onEndReached={onEndReached}
            refreshControl={refreshControl}
            ListHeaderComponent={
              <>
                {scrollingHeader}
                <Column style={[columnStyle, styles.listHeader, !!listHeader && styles.filledListHeader]}>
                  {listHeader}
                </Column>
              </>
            }
            ListFooterComponent={
              <Column style={[columnStyle, { paddingBottom: bottomPadding }]}>
                {items.length === 0 && placeholder}
                {listFooter}
              </Column>
            }
          />
          {!!aside && (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.aside}
              contentContainerStyle={styles.asideContent}
            >
              {aside}
            </ScrollView>
          )}
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', width: '100%', alignSelf: 'center' },
  listHeader: { paddingTop: SPACING.sm },
  filledListHeader: { paddingBottom: SPACING.md },
  aside: { flexGrow: 0, flexShrink: 0, width: 312, marginLeft: -SPACING.xl },
  asideContent: { gap: SPACING.lg, padding: SPACING.sm, paddingRight: SPACING.xxxl, paddingBottom: SPACING.xxl },
});
