import { NavigationContext } from 'expo-router/react-navigation';
import { type ReactNode, use, useEffect } from 'react';
import { useDiscardConfirmation } from '@/hooks/use-discard-guard';
import { ModalFrame, type ModalFrameProps } from './modal-frame';
import { OverlayHost } from './overlay-host';
import { SheetContext } from './sheet-context';

interface SheetProps extends ModalFrameProps {
  /** Asks before closing, so that typed text is not lost. */
  hasChanges?: boolean;
}

/** Open while mounted: render it conditionally, so that its state resets each time. */
export function Sheet({ hasChanges = false, onClose, ...frameProps }: SheetProps): ReactNode {
  const confirmDiscard = useDiscardConfirmation();
  const isInsideSheet = use(SheetContext) !== null;
  // Undefined outside a screen, as in the sidebar.
  const navigation = use(NavigationContext);

  // A link or the browser's Back button can leave the screen beneath the sheet. Unsaved changes keep it open.
  useEffect(
    () => (hasChanges ? undefined : navigation?.addListener('blur', () => onClose())),
    [hasChanges, navigation, onClose],
  );

  async function closeSheet(): Promise<void> {
    if (!hasChanges || (await confirmDiscard())) onClose();
  }
  return (
    <SheetContext value={{ title: frameProps.title, subtitle: frameProps.subtitle }}>
      <ModalFrame {...frameProps} isStacked={isInsideSheet} onClose={closeSheet} overlay={<OverlayHost />} />
    </SheetContext>
  );
}
