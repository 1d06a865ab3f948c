import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Column } from './layout';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';

interface ListScreenProps<Item> extends ScreenFrameProps, Pick<FlashListProps<Item>, 'getItemType' | 'onEndReached'> {
  items: readonly Item[];
  getItemKey: (item: Item) => string;
  /** Rows are recycled: keep no per-item state inside a row. */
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

/** A screen whose content is one virtualized list. */
export function ListScreen<Item>({ items, getItemKey, renderItem, getItemType, onEndReached, itemGap = 'md', listHeader, listFooter, placeholder, aside, ...frameProps }: ListScreenProps<Item>): ReactNode {
  const itemStyle = { paddingBottom: itemGap === 'none' ? 0 : SPACING[itemGap] };
  return (
    <ScreenFrame {...frameProps}>
      {({ columnStyle, scrollingHeader, bottomPadding, refreshControl }) => (
        <View style={[styles.body, !!aside && { maxWidth: columnStyle.maxWidth }]}>
          <FlashList
            data={items}
            keyExtractor={getItemKey}
            getItemType={getItemType}
            renderItem={({ item, index }) => <View style={[columnStyle, itemStyle]}>{renderItem(item, index)}</View>}
            onEndReached={onEndReached}
            onEndReachedThreshold={1}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
              <>
                {scrollingHeader}
                <Column style={[columnStyle, styles.listHeader, !!listHeader && styles.filledListHeader]}>{listHeader}</Column>
              </>
            }
            ListFooterComponent={
              <Column style={[columnStyle, { paddingBottom: bottomPadding }]}>
                {items.length === 0 && placeholder}
                {listFooter}
              </Column>
            }
          />
          {!!aside && <ScrollView style={styles.aside} contentContainerStyle={styles.asideContent}>{aside}</ScrollView>}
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
