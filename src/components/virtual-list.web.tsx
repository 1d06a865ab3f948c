import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { MemoizedItem } from './memoized-item';
import type { VirtualListProps } from './virtual-list-props';

/** FlashList recycles its cells out of document order, which Tab and screen readers follow, so the web uses FlatList. */
export function VirtualList<Item>({
  renderItem,
  getItemType: _getItemType,
  ...props
}: VirtualListProps<Item>): ReactNode {
  return (
    <FlatList
      {...props}
      renderItem={({ item, index }) => <MemoizedItem item={item} index={index} renderItem={renderItem} />}
      initialNumToRender={8}
      windowSize={5}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
