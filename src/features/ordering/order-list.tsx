import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { Column } from '@/components/layout';
import { MemoizedItem } from '@/components/memoized-item';
import { SPACING } from '@/constants/theme';
import { OrderRow } from './order-row';

export interface OrderListContent<Item> {
  isEditable: boolean;
  getItemKey: (item: Item) => string;
  getItemName: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  listHeader?: ReactNode;
  placeholder: ReactNode;
}

interface OrderListProps<Item> extends OrderListContent<Item> {
  items: Item[];
  isSaving: boolean;
  onMove: (fromIndex: number, toIndex: number) => void;
  onOpen: (itemKey: string) => void;
  contentStyle: StyleProp<ViewStyle>;
}

/** The virtualized list of `OrderScreen`. */
export function OrderList<Item>({
  items,
  isEditable,
  isSaving,
  getItemKey,
  getItemName,
  renderItem,
  onMove,
  onOpen,
  listHeader,
  placeholder,
  contentStyle,
}: OrderListProps<Item>): ReactNode {
  // The horizontal offset leaves the back swipe to the navigator.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetX([-20, 20]).activeOffsetY([0, 0]));

  function renderRow({ item, index }: { item: Item; index: number }): ReactNode {
    return (
      <OrderRow
        name={getItemName(item)}
        index={index}
        itemCount={items.length}
        isEditable={isEditable}
        onMove={(toIndex) => onMove(index, toIndex)}
        onOpen={() => onOpen(getItemKey(item))}
      >
        {renderItem(item)}
      </OrderRow>
    );
  }

  return (
    <ReorderableList
      data={items}
      keyExtractor={getItemKey}
      panGesture={panGesture}
      dragEnabled={isEditable && !isSaving}
      onReorder={({ from, to }) => onMove(from, to)}
      initialNumToRender={20}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={<Column style={styles.listHeader}>{listHeader}</Column>}
      ListEmptyComponent={<View>{placeholder}</View>}
      renderItem={({ item, index }) => <MemoizedItem item={item} index={index} renderItem={renderRow} />}
    />
  );
}

const styles = StyleSheet.create({ listHeader: { paddingTop: SPACING.sm, paddingBottom: SPACING.md } });
