import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Gesture, GestureHandlerRootView } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { Column } from '@/components/layout';
import { ScreenFrame, type ScreenFrameProps } from '@/components/screen-frame';
import { SPACING } from '@/constants/theme';
import { MoveSheet } from './move-sheet';
import { OrderDraftActions } from './order-draft-actions';
import { OrderRow } from './order-row';
import type { OrderDraft } from './use-order-draft';

export interface OrderScreenProps<Item> extends Omit<ScreenFrameProps, 'onRefresh'> {
  draft: OrderDraft<Item>;
  isEditable: boolean;
  getItemKey: (item: Item) => string;
  getItemName: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Further fields for the sheet that opens when an item is pressed. */
  renderItemFields?: (item: Item) => ReactNode;
  listHeader?: ReactNode;
  placeholder: ReactNode;
}

/** A screen that reorders a list by dragging or through a sheet. `footer` shows while nothing is unsaved. */
export function OrderScreen<Item>({
  draft,
  isEditable,
  getItemKey,
  getItemName,
  renderItem,
  renderItemFields,
  listHeader,
  placeholder,
  footer,
  ...frameProps
}: OrderScreenProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [openItemKey, setOpenItemKey] = useState<string | null>(null);
  // The horizontal offset leaves the back swipe to the navigator.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetX([-20, 20]).activeOffsetY([0, 0]));
  const { items } = draft;
  const openIndex = items.findIndex((item) => getItemKey(item) === openItemKey);
  const openItem = items[openIndex];

  function moveItem(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex || draft.isSaving) return;
    draft.setItems(reorderItems(items, fromIndex, toIndex));
    AccessibilityInfo.announceForAccessibility(
      t('eventEditor.ordering.position', { position: toIndex + 1, total: items.length }),
    );
  }

  return (
    <GestureHandlerRootView>
      <ScreenFrame {...frameProps} footer={draft.hasChanges ? <OrderDraftActions draft={draft} /> : footer}>
        {({ columnStyle, bottomPadding }) => (
          <ReorderableList
            data={items}
            keyExtractor={getItemKey}
            panGesture={panGesture}
            dragEnabled={isEditable && !draft.isSaving}
            onReorder={({ from, to }) => moveItem(from, to)}
            initialNumToRender={20}
            contentContainerStyle={[columnStyle, { paddingBottom: bottomPadding }]}
            ListHeaderComponent={<Column style={styles.listHeader}>{listHeader}</Column>}
            ListEmptyComponent={<View>{placeholder}</View>}
            renderItem={({ item, index }) => (
              <OrderRow
                name={getItemName(item)}
                index={index}
                itemCount={items.length}
                isEditable={isEditable}
                onMove={(toIndex) => moveItem(index, toIndex)}
                onOpen={() => setOpenItemKey(getItemKey(item))}
              >
                {renderItem(item)}
              </OrderRow>
            )}
          />
        )}
      </ScreenFrame>
      {openItem && (
        <MoveSheet
          name={getItemName(openItem)}
          index={openIndex}
          itemCount={items.length}
          onMove={(toIndex) => moveItem(openIndex, toIndex)}
          onClose={() => setOpenItemKey(null)}
        >
          {renderItemFields?.(openItem)}
        </MoveSheet>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ listHeader: { paddingTop: SPACING.sm, paddingBottom: SPACING.md } });
