import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

export interface VirtualListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'data'
  | 'keyExtractor'
  | 'getItemType'
  | 'onEndReached'
  | 'onEndReachedThreshold'
  | 'refreshControl'
  | 'keyboardShouldPersistTaps'
  | 'keyboardDismissMode'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'role'
  | 'aria-label'
> {
  /** Every row re-renders when this function's identity changes. */
  renderItem: (info: { item: Item; index: number }) => ReactElement;
}
