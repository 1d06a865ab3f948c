import { createContext, type ReactNode, use } from 'react';
import { useDiscardConfirmation } from '@/hooks/use-discard-guard';
import { ModalFrame, type ModalFrameProps } from './modal-frame';
import { OverlayHost } from './overlay-host';

const IsInsideSheetContext = createContext(false);

interface SheetProps extends ModalFrameProps {
  /** Asks before closing, so that typed text is not lost. */
  hasChanges?: boolean;
}

/** Open while mounted: render it conditionally, so that its state resets each time. */
export function Sheet({ hasChanges = false, onClose, ...frameProps }: SheetProps): ReactNode {
  const confirmDiscard = useDiscardConfirmation();
  const isInsideSheet = use(IsInsideSheetContext);

  async function closeSheet(): Promise<void> {
    if (!hasChanges || (await confirmDiscard())) onClose();
  }
  return (
    <IsInsideSheetContext value>
      <ModalFrame {...frameProps} isStacked={isInsideSheet} onClose={closeSheet} overlay={<OverlayHost />} />
    </IsInsideSheetContext>
  );
}
