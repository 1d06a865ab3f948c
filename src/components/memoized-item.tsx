import { memo, type ReactNode } from 'react';

interface ItemProps<Item> {
  item: Item;
  index: number;
  renderItem: (info: { item: Item; index: number }) => ReactNode;
}

function RenderedItem<Item>({ item, index, renderItem }: ItemProps<Item>): ReactNode {
  return renderItem({ item, index });
}

/** FlatList re-renders every cell whenever it renders. Inside a cell, this skips the row unless its props changed. */
export const MemoizedItem = memo(RenderedItem) as typeof RenderedItem;
