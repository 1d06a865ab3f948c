import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { reorderItems } from 'react-native-reorderable-list';
import { ScreenFrame, type ScreenFrameProps } from '@/components/screen-frame';
import { MoveSheet } from './move-sheet';
import { OrderDraftActions } from './order-draft-actions';
import { OrderList, type OrderListContent } from './order-list';
import type { OrderDraft } from './use-order-draft';

export interface OrderScreenProps<Item> extends Omit<ScreenFrameProps, 'onRefresh'>, OrderListContent<Item> {
  draft: OrderDraft<Item>;
  /** Further fields for the sheet that opens when an item is pressed. */
  renderItemFields?: (item: Item) => ReactNode;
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
  const { items, isSaving, setItems } = draft;
  const openIndex = items.findIndex((item) => getItemKey(item) === openItemKey);
  const openItem = items[openIndex];

  function moveItem(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex || isSaving) return;
    setItems(reorderItems(items, fromIndex, toIndex));
    AccessibilityInfo.announceForAccessibility(
      t('eventEditor.ordering.position', { position: toIndex + 1, total: items.length }),
    );
  }

  return (
    <GestureHandlerRootView>
      <ScreenFrame {...frameProps} footer={draft.hasChanges ? <OrderDraftActions draft={draft} /> : footer}>
        {({ columnStyle, bottomPadding }) => (
          <OrderList
            items={items}
            isEditable={isEditable}
            isSaving={isSaving}
            getItemKey={getItemKey}
            getItemName={getItemName}
            renderItem={renderItem}
            onMove={moveItem}
            onOpen={setOpenItemKey}
            listHeader={listHeader}
            placeholder={placeholder}
            contentStyle={[columnStyle, { paddingBottom: bottomPadding }]}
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
