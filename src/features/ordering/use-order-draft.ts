import { useTranslation } from 'react-i18next';
import { useAction } from '@/features/common/use-action';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useRetainedState } from '@/hooks/use-retained-input';
import { showToast } from '@/lib/toast';

interface Draft<Item> {
  items: Item[];
  /** The version of the saved order when the first change was made. */
  baseVersion: number;
}

export interface OrderDraft<Item> {
  /** The unsaved order if there is one, else the saved order. */
  items: Item[];
  hasChanges: boolean;
  /** The saved order changed after the draft was started. */
  hasConflict: boolean;
  isSaving: boolean;
  setItems: (items: Item[]) => void;
  discardChanges: () => void;
  /** Sends the latest loaded version. When that is not the base version, the user has seen `hasConflict`. */
  saveChanges: () => Promise<void>;
}

interface OrderDraftOptions<Item> {
  savedItems: Item[];
  version: number;
  getItemKey: (item: Item) => string;
  /** Resolves to false when the user declines a confirmation. */
  saveOrder: (items: Item[], version: number) => Promise<boolean>;
  refetch: () => unknown;
}

/** Drops the draft's items that no longer exist, and appends the new ones. */
function reconcileItems<Item>(draftItems: Item[], savedItems: Item[], getItemKey: (item: Item) => string): Item[] {
  const savedKeys = new Set(savedItems.map(getItemKey));
  const draftKeys = new Set(draftItems.map(getItemKey));
  return [
    ...draftItems.filter((item) => savedKeys.has(getItemKey(item))),
    ...savedItems.filter((item) => !draftKeys.has(getItemKey(item))),
  ];
}

/** Holds an unsaved order. It survives a refused save, and guards the screen against closing. */
export function useOrderDraft<Item>({
  savedItems,
  version,
  getItemKey,
  saveOrder,
  refetch,
}: OrderDraftOptions<Item>): OrderDraft<Item> {
  const { t } = useTranslation();
  const [draft, setDraft] = useRetainedState<Draft<Item> | null>('orderDraft', null);
  const items = draft ? reconcileItems(draft.items, savedItems, getItemKey) : savedItems;
  useDiscardGuard(draft !== null);

  async function saveDraft(): Promise<void> {
    if (!(await saveOrder(items, version))) return;
    await refetch();
    setDraft(null);
    showToast({ message: t('eventEditor.ordering.saved') });
  }

  const { run, isRunning } = useAction(saveDraft);

  return {
    items,
    hasChanges: draft !== null,
    hasConflict: draft !== null && draft.baseVersion !== version && !isRunning,
    isSaving: isRunning,
    setItems: (newItems) => setDraft({ items: newItems, baseVersion: draft?.baseVersion ?? version }),
    discardChanges: () => setDraft(null),
    saveChanges: run,
  };
}
